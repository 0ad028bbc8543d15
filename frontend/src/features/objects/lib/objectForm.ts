import {
  ATTRIBUTE_SCHEMAS,
  getAttributeValue,
  listAttributeDefinitions,
  nameSchema,
  type AttributeDefinition,
  type AttributeValue,
  type GeoObject,
  type ObjectType,
} from '@standbook/domain';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { listChangedFields } from '../../../sync';

const BLANK_VALUES: Record<AttributeDefinition['kind'], AttributeValue | null> =
  {
    text: '',
    longText: '',
    integer: null,
    decimal: null,
    year: null,
    date: null,
    choice: null,
    boolean: false,
    multipleChoice: [],
    speciesShares: [],
  };

export function createFormSchema(
  type: ObjectType,
): z.ZodType<FieldValues, FieldValues> {
  const attributeShape: Record<string, z.ZodType> =
    ATTRIBUTE_SCHEMAS[type].shape;
  return z.object({
    ...Object.fromEntries(
      Object.entries(attributeShape).map(([key, schema]) => [
        key,
        schema.nullable(),
      ]),
    ),
    name: nameSchema,
    activeForest: z.boolean(),
  });
}

export function getFormValues(object: GeoObject): FieldValues {
  const attributeEntries = listAttributeDefinitions(object.type).map(
    (definition) =>
      [
        definition.key,
        getAttributeValue(object, definition) ?? BLANK_VALUES[definition.kind],
      ] as const,
  );
  return {
    ...Object.fromEntries(attributeEntries),
    name: object.name,
    activeForest: object.activeForest,
  };
}

function isBlank(value: unknown): boolean {
  return (
    value === null ||
    value === '' ||
    (Array.isArray(value) && value.length === 0)
  );
}

/** Returns `object` with the fields that the user changed. A cleared attribute is undefined. */
export function applyFormValues(
  object: GeoObject,
  values: Record<string, unknown>,
): GeoObject {
  const changedEntries = listChangedFields(getFormValues(object), values).map(
    (key) => [key, isBlank(values[key]) ? undefined : values[key]] as const,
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
