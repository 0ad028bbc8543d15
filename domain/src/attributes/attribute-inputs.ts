import type { z } from 'zod';
import { ATTRIBUTE_SCHEMAS, type GeoObjectContent } from '../documents';
import type { ObjectType } from '../vocabulary';
import type { AttributeDefinition } from './attribute-definition';
import {
  getAttributeValue,
  listAttributeDefinitions,
  type AttributeValue,
} from './attribute-values';

/** Attributes as a form holds them, where a missing one has a blank value. */
export type AttributeInputs = Record<string, AttributeValue | null>;

const BLANK_INPUTS: Record<AttributeDefinition['kind'], AttributeValue | null> =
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

export function getAttributeInputs(
  object: Pick<GeoObjectContent, 'type' | 'attrs'>,
): AttributeInputs {
  return Object.fromEntries(
    listAttributeDefinitions(object.type).map((definition) => [
      definition.key,
      getAttributeValue(object, definition) ?? BLANK_INPUTS[definition.kind],
    ]),
  );
}

/** The attribute schemas of `type`, which also accept the null of a blank input. */
export function createAttributeInputShape(
  type: ObjectType,
): Record<string, z.ZodType> {
  const shape: Record<string, z.ZodType> = ATTRIBUTE_SCHEMAS[type].shape;
  return Object.fromEntries(
    Object.entries(shape).map(([key, schema]) => [key, schema.nullable()]),
  );
}

export function isBlankInput(value: unknown): boolean {
  return (
    value === null ||
    value === '' ||
    (Array.isArray(value) && value.length === 0)
  );
}
