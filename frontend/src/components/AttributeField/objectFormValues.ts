import {
  createAttributeInputShape,
  getAttributeInputs,
  isBlankInput,
  nameSchema,
  type GeoObject,
  type ObjectType,
} from '@standbook/domain';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { listChangedFields } from '../../sync';

export function createObjectFormSchema(
  type: ObjectType,
): z.ZodType<FieldValues, FieldValues> {
  return z.object({
    ...createAttributeInputShape(type),
    name: nameSchema,
    activeForest: z.boolean(),
  });
}

export function getObjectFormValues(object: GeoObject): FieldValues {
  return {
    ...getAttributeInputs(object),
    name: object.name,
    activeForest: object.activeForest,
  };
}

/** Returns `object` with the fields that the user changed. A cleared attribute is undefined. */
export function applyObjectFormValues(
  object: GeoObject,
  values: Record<string, unknown>,
): GeoObject {
  const changedEntries = listChangedFields(
    getObjectFormValues(object),
    values,
  ).map(
    (key) =>
      [key, isBlankInput(values[key]) ? undefined : values[key]] as const,
  );
  const {
    name = object.name,
    activeForest = object.activeForest,
    ...attrs
  } = Object.fromEntries(changedEntries);
  return {
    ...object,
    name,
    activeForest,
    attrs: { ...object.attrs, ...attrs },
  } as GeoObject;
}
