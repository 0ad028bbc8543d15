import { defineStyles } from '../../../theme';

export const CROSSHAIR_SIZE = 60;

export const createStyles = defineStyles((theme) => ({
  area: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  distance: {
    position: 'absolute',
    top: '50%',
    marginTop: CROSSHAIR_SIZE / 2 + theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.inverseSurface,
  },
}));
