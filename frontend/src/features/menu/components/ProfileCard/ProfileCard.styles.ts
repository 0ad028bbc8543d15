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
  texts: { flex: 1 },
}));
