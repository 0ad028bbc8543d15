import { defineStyles } from '../../theme';

const MARKER_SIZE = 32;

export const createStyles = defineStyles((theme) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    backgroundColor: theme.map.background,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: theme.map.casing,
    borderRadius: theme.radii.pill,
  },
}));
