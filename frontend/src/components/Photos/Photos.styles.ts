import { defineStyles } from '../../theme';

const TILE_SIZE = 112;

export const createStyles = defineStyles((theme) => ({
  // The strip scrolls to the card's edges.
  strip: { marginHorizontal: -theme.spacing.lg },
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
}));
