import { TERMS } from '@standbook/domain';
import { common } from './common';
import { drawing } from './drawing';
import { errors } from './errors';
import { objects } from './objects';
import { validation } from './validation';

export const en = {
  common,
  drawing,
  errors,
  terms: TERMS.en,
  objects,
  validation,
};
