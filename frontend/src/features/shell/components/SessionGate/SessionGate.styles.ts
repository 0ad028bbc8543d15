import { defineStyles } from '../../../../theme';

export const createStyles = defineStyles(() => ({
  container: { flex: 1 },
  // `display: 'none'` would destroy the native views and their state.
  hidden: { opacity: 0, pointerEvents: 'none' },
  overlay: { position: 'absolute', inset: 0 },
}));
