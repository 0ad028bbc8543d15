import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  prompt: {
    ...theme.floatingShadow,
    maxWidth: 300,
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xl,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  },
  button: { alignSelf: 'stretch' },
}));
