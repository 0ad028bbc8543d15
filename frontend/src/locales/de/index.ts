import { common } from './common';
import { validation } from './validation';

export const de = {
  common,
  validation,
};
