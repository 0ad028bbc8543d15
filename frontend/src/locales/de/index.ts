import { TERMS } from '@standbook/domain';
import { common } from './common';
import { drawing } from './drawing';
import { errors } from './errors';
import { objects } from './objects';
import { validation } from './validation';

export const de = {
  common,
  drawing,
  errors,
  terms: TERMS.de,
  objects,
  validation,
};
