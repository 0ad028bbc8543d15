import { defineStyles } from '../../theme';

export const createStyles = defineStyles((theme) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    backgroundColor: theme.map.background,
  },
  icon: { position: 'absolute' },
}));
