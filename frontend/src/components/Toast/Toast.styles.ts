import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  toast: {
    ...theme.floatingShadow,
    maxWidth: '92%',
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radii.button,
    backgroundColor: theme.colors.inverseSurface,
  },
  danger: { backgroundColor: theme.colors.danger },
  message: { flexShrink: 1, paddingVertical: theme.spacing.md },
  action: {
    maxWidth: 112,
    minHeight: theme.sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: theme.spacing.sm,
  },
}));
