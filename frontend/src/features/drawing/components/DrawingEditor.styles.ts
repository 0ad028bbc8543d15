import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.map.background },
  overlay: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.sizes.maxContentWidth,
    pointerEvents: 'box-none',
  },
}));
