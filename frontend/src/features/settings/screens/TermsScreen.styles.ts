import { defineStyles } from '../../../theme';

export const createStyles = defineStyles(() => ({
  conditions: { minHeight: 320 },
}));
