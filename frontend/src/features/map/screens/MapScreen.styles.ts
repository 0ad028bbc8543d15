import { defineStyles } from '../../../theme';

export const createStyles = defineStyles((theme) => ({
  screen: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: theme.map.background,
  },
}));
