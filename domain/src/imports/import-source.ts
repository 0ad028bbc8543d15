import { z } from 'zod';
import { boundsSchema, geometrySchema, type Geometry } from '../geometry';

export const IMPORT_LIMITS = {
  uploadMb: 100,
  unpackedMb: 500,
  featureCount: 200_000,
  fileCount: 50,
} as const;

export const TEXT_ENCODINGS = [
  'windows-1252',
  'windows-1250',
  'utf-16le',
] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

/** The user's answers to what a file does not state. */
export const readOptionsSchema = z.object({
  epsgCode: z.int().min(1024).max(999_999).optional(),
  encoding: z.enum(TEXT_ENCODINGS).optional(),
});
export type ReadOptions = z.infer<typeof readOptionsSchema>;

export const sourceColumnSchema = z.object({
  name: z.string(),
  /** The first distinct values. An empty cell is no value. */
  values: z.array(z.object({ value: z.string(), count: z.int() })),
  hasMoreValues: z.boolean(),
  /** True if no value was seen twice. */
  isUnique: z.boolean(),
});
export type SourceColumn = z.infer<typeof sourceColumnSchema>;

export const sourceLayerSchema = z.object({
  name: z.string(),
  /** Includes the features without a geometry. */
  featureCount: z.int(),
  geometryCounts: z.object({ point: z.int(), line: z.int(), area: z.int() }),
  closedLineCount: z.int(),
  bounds: boundsSchema,
  decimalSeparator: z.enum(['.', ',']),
  columns: z.array(sourceColumnSchema),
  /** An even sample of the features, simplified. */
  previewGeometries: z.array(geometrySchema),
});
export type SourceLayer = z.infer<typeof sourceLayerSchema>;

/** One feature of a layer, in WGS 84. */
export interface SourceFeature {
  /** In the order of the layer's columns. A missing value is an empty string. */
  values: string[];
  geometry: Geometry | 'noGeometry' | 'invalidCoordinates';
}
