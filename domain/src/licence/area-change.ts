import { z } from 'zod';
import type { DocumentChange } from '../changes';
import {
  idSchema,
  isEntity,
  timestampSchema,
  type AnyDocument,
  type GeoObject,
} from '../documents';
import { getActiveForestHa, sumDecimals } from '../objects';
import { OBJECT_TYPES } from '../vocabulary';

export const areaChangeSchema = z.object({
  objectId: idSchema,
  regionId: idSchema,
  type: z.enum(OBJECT_TYPES),
  name: z.string(),
  reason: z.enum([
    'added',
    'activated',
    'resized',
    'deactivated',
    'archived',
    'deleted',
  ]),
  createdAt: timestampSchema,
  /** The object's share of the last invoice. */
  invoicedHa: z.number(),
  changeHa: z.number(),
});

export type AreaChange = z.infer<typeof areaChangeSchema>;

function getChangeReason(
  object: GeoObject,
  invoicedHa: number,
  invoiceDate: string,
): AreaChange['reason'] {
  if (object.deleted) return 'deleted';
  if (object.archived) return 'archived';
  if (!object.activeForest) return 'deactivated';
  if (invoicedHa > 0) return 'resized';
  // A timestamp sorts after the ISO date that it starts with.
  return object.createdAt > invoiceDate ? 'added' : 'activated';
}

/** Returns null if `object` counts for exactly `invoicedHa`. */
export function describeAreaChange(
  object: GeoObject,
  invoicedHa: number,
  invoiceDate: string,
): AreaChange | null {
  const changeHa = sumDecimals([getActiveForestHa(object), -invoicedHa]);
  if (changeHa === 0) return null;
  const { id: objectId, regionId, type, name, createdAt } = object;
  const reason = getChangeReason(object, invoicedHa, invoiceDate);
  return {
    objectId,
    regionId,
    type,
    name,
    reason,
    createdAt,
    invoicedHa,
    changeHa,
  };
}

/** Sorts the largest gain or loss first. */
export function compareAreaChanges(a: AreaChange, b: AreaChange): number {
  return (
    Math.abs(b.changeHa) - Math.abs(a.changeHa) ||
    a.objectId.localeCompare(b.objectId)
  );
}

function getCountedHa(document: AnyDocument | null): number {
  return isEntity(document, 'geoObject') ? getActiveForestHa(document) : 0;
}

export function getActiveAreaChangeHa({
  previous,
  next,
}: DocumentChange): number {
  return sumDecimals([getCountedHa(next), -getCountedHa(previous)]);
}
