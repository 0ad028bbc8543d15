import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  banner: {
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
    ...theme.floatingShadow,
  },
}));
