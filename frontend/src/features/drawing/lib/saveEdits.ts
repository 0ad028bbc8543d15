import {
  isBlankInput,
  type DraftOf,
  type GeoObject,
  type StandOverlap,
} from '@standbook/domain';

import { getToday } from '../../../locales/getToday';
import { createFieldUpdate, type DocumentEdit } from '../../../sync';
import type { PlacedObject } from './placement';
import type { SaveFormValues } from './saveForm';

export function buildNewObject(
  object: PlacedObject,
  { name, attrs }: SaveFormValues,
): DraftOf<'geoObject'> {
  const enteredAttributes = Object.entries(attrs).filter(
    ([, value]) => !isBlankInput(value),
  );
  return {
    ...object,
    entity: 'geoObject',
    name,
    attrs: {
      ...(object.type === 'calamity' && { detectionDate: getToday() }),
      ...Object.fromEntries(enteredAttributes),
    },
  } as DraftOf<'geoObject'>;
}

export function buildGeometryUpdate(
  saved: GeoObject,
  { geometry, parentId }: PlacedObject,
): DocumentEdit {
  return createFieldUpdate(saved, { ...saved, geometry, parentId });
}

/** A stand that is covered entirely is left as it is. */
export function buildCutOutUpdates(overlaps: StandOverlap[]): DocumentEdit[] {
  return overlaps.flatMap(({ stand, remainder }) =>
    remainder
      ? [createFieldUpdate(stand, { ...stand, geometry: remainder })]
      : [],
  );
}
