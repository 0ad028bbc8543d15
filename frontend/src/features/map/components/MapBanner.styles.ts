import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  banner: {
    ...theme.floatingShadow,
    flexDirection: 'row',
    gap: theme.spacing.sm,
    padding: theme.spacing.md,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  },
  leading: { minHeight: 22, alignSelf: 'flex-start', justifyContent: 'center' },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', paddingTop: theme.spacing.xs },
  dismiss: { margin: -theme.spacing.md },
}));
