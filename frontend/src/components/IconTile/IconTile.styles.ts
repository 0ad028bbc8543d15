import { defineStyles } from '../../theme';

export const createStyles = defineStyles(() => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
}));
