import type { SliceName } from './rootReducer';

/** Saved for each user, and erased with that user's local data. See also `selectDraftCount`. */
export const USER_SLICES: SliceName[] = [
  'drawing',
  'filters',
  'map',
  'support',
  'workspace',
];

/** Saved for the device, whoever is signed in. */
export const DEVICE_SLICES: SliceName[] = ['preferences'];
