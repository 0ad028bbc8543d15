import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  panel: {
    gap: theme.spacing.md,
    padding: theme.spacing.lg,
    borderTopLeftRadius: theme.radii.sheet,
    borderTopRightRadius: theme.radii.sheet,
    backgroundColor: theme.colors.surface,
    ...theme.floatingShadow,
  },
}));
