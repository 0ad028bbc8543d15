import { defineStyles } from '../../theme';

const TILE_SIZE = 112;

export const createStyles = defineStyles((theme) => ({
  // The strip scrolls to the edges of its card or sheet.
  strip: { flexGrow: 0, marginHorizontal: -theme.spacing.lg },
  stripContent: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    overflow: 'hidden',
    borderRadius: theme.radii.input,
    backgroundColor: theme.colors.surfaceInset,
  },
  padded: { paddingHorizontal: theme.spacing.sm },
  image: { width: TILE_SIZE, height: TILE_SIZE },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    alignItems: 'flex-end',
    padding: theme.spacing.xs,
  },
  removeIcon: {
    padding: theme.spacing.xs,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.inverseSurface,
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
  },
  cameraButton: { flex: 1 },
}));
