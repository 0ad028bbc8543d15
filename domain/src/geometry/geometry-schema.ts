import { z } from 'zod';

/** WGS 84 `[longitude, latitude]` in decimal degrees. */
export const positionSchema = z.tuple([
  z.number().min(-180).max(180),
  z.number().min(-90).max(90),
]);

const positionListSchema = z.array(positionSchema);

/** Checks structure only; `validateGeometry` checks vertex counts and topology. */
export const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('LineString'), coordinates: positionListSchema }),
  z.object({
    type: z.literal('MultiLineString'),
    coordinates: z.array(positionListSchema),
  }),
  z.object({
    type: z.literal('Polygon'),
    coordinates: z.array(positionListSchema),
  }),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(z.array(positionListSchema)),
  }),
]);

/** `[minLongitude, minLatitude, maxLongitude, maxLatitude]`. */
export const boundsSchema = z.tuple([
  z.number(),
  z.number(),
  z.number(),
  z.number(),
]);

export type Position = z.infer<typeof positionSchema>;
export type Bounds = z.infer<typeof boundsSchema>;
export type Geometry = z.infer<typeof geometrySchema>;
export type PointGeometry = Extract<Geometry, { type: 'Point' }>;
export type LineGeometry = Extract<
  Geometry,
  { type: 'LineString' | 'MultiLineString' }
>;
export type AreaGeometry = Extract<
  Geometry,
  { type: 'Polygon' | 'MultiPolygon' }
>;
export type GeometryKind = 'point' | 'line' | 'area';
