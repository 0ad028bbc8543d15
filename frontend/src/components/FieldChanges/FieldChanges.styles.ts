import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  change: {
    paddingVertical: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radii.tile,
    backgroundColor: theme.colors.surfaceInset,
  },
}));
