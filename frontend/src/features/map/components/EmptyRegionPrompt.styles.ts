import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  prompt: {
    ...theme.floatingShadow,
    maxWidth: 300,
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xl,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
    // The prompt covers the middle of the map, where users start to pan.
    pointerEvents: 'box-none',
  },
  message: {
    alignItems: 'center',
    gap: theme.spacing.md,
    pointerEvents: 'none',
  },
}));
