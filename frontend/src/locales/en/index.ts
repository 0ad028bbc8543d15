import { common } from './common';
import { validation } from './validation';

export const en = {
  common,
  validation,
};
