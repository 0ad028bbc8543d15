import {
  landUseSchema,
  nameSchema,
  percentSchema,
  type AnyDocument,
} from '@standbook/domain';
import { z } from 'zod';
import type { QueueItem } from '../../../sync';

/** The fields that can cause a rejection which the user is able to resolve. */
export const correctionSchema = z
  .object({
    name: nameSchema,
    amount: landUseSchema.shape.amount,
    share: percentSchema,
    regionId: z.string().min(1),
  })
  .partial();

export type Correction = z.infer<typeof correctionSchema>;

/** Returns the current values of the fields that can be corrected in `item`. */
export function getCorrectableValues({
  document,
  action,
  error,
}: QueueItem): Correction {
  if (
    !document ||
    action === 'delete' ||
    action === 'upload' ||
    error?.code === 'NOT_A_MEMBER'
  )
    return {};

  return {
    ...('name' in document && { name: document.name }),
    ...(document.entity === 'landUse' && { amount: document.amount }),
    ...((document.entity === 'owner' || document.entity === 'plantingPlan') && {
      share: document.share,
    }),
    // A stored document never changes its region, so only a new object can move.
    ...(document.entity === 'geoObject' &&
      action === 'create' &&
      error?.code === 'REGION_REMOVED' && { regionId: '' }),
  };
}

function moveToRegion(document: AnyDocument, regionId: string): AnyDocument {
  if (document.regionId === null) return document;
  return document.entity === 'geoObject'
    ? { ...document, regionId, parentId: null }
    : { ...document, regionId };
}

/** Applies the fields to the first of `documents`, and the region to all of them. */
export function applyCorrection(
  documents: AnyDocument[],
  { regionId, ...fields }: Correction,
): AnyDocument[] {
  return documents
    .map((document, index) =>
      index === 0 ? { ...document, ...fields } : document,
    )
    .map((document) =>
      regionId ? moveToRegion(document, regionId) : document,
    );
}
