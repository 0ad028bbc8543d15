import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  list: {
    flex: 1,
    overflow: 'hidden',
    marginBottom: theme.spacing.sm,
    borderRadius: theme.radii.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  total: {
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  row: { paddingLeft: theme.spacing.lg, paddingRight: theme.spacing.md },
}));
