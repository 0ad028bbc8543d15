import { defineStyles } from '../../../theme';

export const createStyles = defineStyles(() => ({
  message: { minHeight: 180 },
}));
