import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  paper: {
    height: 96,
    overflow: 'hidden',
    borderRadius: theme.radii.input,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.paper,
  },
  image: { flex: 1 },
  hash: {
    gap: theme.spacing.xs,
    padding: theme.spacing.md,
    borderRadius: theme.radii.input,
    backgroundColor: theme.colors.surfaceInset,
  },
}));
