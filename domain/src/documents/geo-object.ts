import { z } from 'zod';
import { boundsSchema, geometrySchema } from '../geometry';
import { idSchema, nameSchema, regionScopedShape } from './field-schemas';
import { ATTRIBUTE_SCHEMAS } from './object-attributes';

const baseSchema = z.object({
  ...regionScopedShape,
  entity: z.literal('geoObject'),
  name: nameSchema,
  geometry: geometrySchema,
  /** Editable on other areas; always true for stands and false for other types. */
  activeForest: z.boolean().default(false),
  parentId: idSchema.nullable().default(null),
  archived: z.boolean().default(false),
});

export const geoObjectSchema = z.discriminatedUnion('type', [
  baseSchema.extend({
    type: z.literal('stand'),
    attrs: ATTRIBUTE_SCHEMAS.stand.default({}),
  }),
  baseSchema.extend({
    type: z.literal('subArea'),
    attrs: ATTRIBUTE_SCHEMAS.subArea.default({}),
  }),
  baseSchema.extend({
    type: z.literal('otherArea'),
    attrs: ATTRIBUTE_SCHEMAS.otherArea.default({}),
  }),
  baseSchema.extend({
    type: z.literal('parcel'),
    attrs: ATTRIBUTE_SCHEMAS.parcel.default({}),
  }),
  baseSchema.extend({
    type: z.literal('fellingSite'),
    attrs: ATTRIBUTE_SCHEMAS.fellingSite.default({}),
  }),
  baseSchema.extend({
    type: z.literal('calamity'),
    attrs: ATTRIBUTE_SCHEMAS.calamity.default({}),
  }),
  baseSchema.extend({
    type: z.literal('valuableTimber'),
    attrs: ATTRIBUTE_SCHEMAS.valuableTimber.default({}),
  }),
  baseSchema.extend({
    type: z.literal('habitatTree'),
    attrs: ATTRIBUTE_SCHEMAS.habitatTree.default({}),
  }),
  baseSchema.extend({
    type: z.literal('boundaryStone'),
    attrs: ATTRIBUTE_SCHEMAS.boundaryStone.default({}),
  }),
  baseSchema.extend({
    type: z.literal('huntingFacility'),
    attrs: ATTRIBUTE_SCHEMAS.huntingFacility.default({}),
  }),
  baseSchema.extend({
    type: z.literal('marker'),
    attrs: ATTRIBUTE_SCHEMAS.marker.default({}),
  }),
  baseSchema.extend({
    type: z.literal('forestTrack'),
    attrs: ATTRIBUTE_SCHEMAS.forestTrack.default({}),
  }),
]);

/**
 * Recomputed on every write. They travel in the document so that a device can
 * index a pulled page without parsing it in JavaScript.
 */
export const derivedObjectFieldsSchema = z.object({
  areaHa: z.number(),
  areaM2: z.number(),
  /** The length, for a line. */
  perimeterM: z.number(),
  bounds: boundsSchema,
  searchKey: z.string(),
  sortKey: z.string(),
});

export type GeoObjectContent = z.output<typeof geoObjectSchema>;
export type DerivedObjectFields = z.infer<typeof derivedObjectFieldsSchema>;
