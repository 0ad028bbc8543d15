import { defineStyles } from '../../theme';

export const createStyles = defineStyles(() => ({
  // A web view loads only while it is mounted with a size.
  host: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
}));
