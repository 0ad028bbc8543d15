import {
  nameSchema,
  OBJECT_TYPES,
  OTHER_AREA_KINDS,
  type DraftOf,
  type GeoObject,
  type StandOverlap,
} from '@standbook/domain';
import dayjs from 'dayjs';
import { z } from 'zod';

import { createFieldUpdate, type DocumentEdit } from '../../../sync';
import type { PlacedObject } from './placement';

export const saveFormSchema = z.object({
  type: z.enum(OBJECT_TYPES),
  name: nameSchema,
  otherAreaKind: z.enum(OTHER_AREA_KINDS).nullable(),
  activeForest: z.boolean(),
});

export type SaveFormValues = z.infer<typeof saveFormSchema>;

export function buildNewObject(
  object: PlacedObject,
  { type, name, otherAreaKind }: SaveFormValues,
): DraftOf<'geoObject'> {
  const fields = { ...object, entity: 'geoObject', name } as const;
  switch (type) {
    case 'otherArea':
      return {
        ...fields,
        type,
        attrs: otherAreaKind ? { kind: otherAreaKind } : {},
      };
    case 'calamity':
      return {
        ...fields,
        type,
        attrs: { detectionDate: dayjs().format('YYYY-MM-DD') },
      };
    default:
      return { ...fields, type };
  }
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
