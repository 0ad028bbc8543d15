import { defineStyles } from '../../../../theme';

export const createStyles = defineStyles((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  },
  avatar: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.input,
    backgroundColor: theme.colors.surfaceInset,
  },
  texts: { flex: 1 },
}));
