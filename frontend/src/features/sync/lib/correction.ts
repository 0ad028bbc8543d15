import { documentContentSchema, type AnyDocument } from '@standbook/domain';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import {
  applyObjectFormValues,
  createObjectFormSchema,
  getObjectFormValues,
} from '../../../components/AttributeField/objectFormValues';
import type { QueueItem } from '../../../sync';

export interface Correction {
  /** The form values of each document, by its id. */
  documents: Record<string, FieldValues>;
  /** Present only when the documents need another region. */
  regionId?: string;
}

export function isCorrectable({ action, error }: QueueItem): boolean {
  return (
    (action === 'create' || action === 'update') &&
    error?.code !== 'NOT_A_MEMBER'
  );
}

/** A stored document never changes its region, so only a new one can move. */
export function needsRegion({ action, error }: QueueItem): boolean {
  return action === 'create' && error?.code === 'REGION_REMOVED';
}

function mapById<Value>(
  documents: AnyDocument[],
  getValue: (document: AnyDocument) => Value,
): Record<string, Value> {
  return Object.fromEntries(
    documents.map((document) => [document.id, getValue(document)]),
  );
}

export function createCorrectionSchema(
  documents: AnyDocument[],
): z.ZodType<Correction, Correction> {
  const shape = mapById<z.ZodType<FieldValues, FieldValues>>(
    documents,
    (document) =>
      document.entity === 'geoObject'
        ? createObjectFormSchema(document.type)
        : documentContentSchema,
  );
  return z.object({
    documents: z.object(shape),
    regionId: z.string().min(1).optional(),
  });
}

export function getCorrectionValues(
  item: QueueItem,
  documents: AnyDocument[],
): Correction {
  return {
    documents: mapById(documents, (document) =>
      document.entity === 'geoObject'
        ? getObjectFormValues(document)
        : document,
    ),
    ...(needsRegion(item) && { regionId: '' }),
  };
}

function applyValues(
  document: AnyDocument,
  values: FieldValues | undefined,
): AnyDocument {
  if (!values) return document;
  return document.entity === 'geoObject'
    ? applyObjectFormValues(document, values)
    : { ...document, ...values };
}

function moveToRegion(document: AnyDocument, regionId: string): AnyDocument {
  if (document.regionId === null) return document;
  return document.entity === 'geoObject'
    ? { ...document, regionId, parentId: null }
    : { ...document, regionId };
}

export function applyCorrection(
  documents: AnyDocument[],
  { documents: valuesById, regionId }: Correction,
): AnyDocument[] {
  return documents
    .map((document) => applyValues(document, valuesById[document.id]))
    .map((document) =>
      regionId ? moveToRegion(document, regionId) : document,
    );
}
