import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  button: {
    ...theme.floatingShadow,
    width: theme.sizes.mapControl,
    height: theme.sizes.mapControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.button,
    backgroundColor: theme.colors.surface,
  },
  filled: { backgroundColor: theme.colors.primary },
  large: { width: 64, height: 64, borderRadius: theme.radii.card },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: theme.spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.primary,
  },
}));
