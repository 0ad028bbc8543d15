import { z } from 'zod';
import { idSchema } from '../documents';

export const MAX_EXPORT_OBJECT_COUNT = 100_000;

export const EXPORT_FILE_TYPES = {
  geopackage: { extension: 'gpkg', mimeType: 'application/geopackage+sqlite3' },
  shapefile: { extension: 'zip', mimeType: 'application/zip' },
  geojson: { extension: 'geojson', mimeType: 'application/geo+json' },
  kml: { extension: 'kml', mimeType: 'application/vnd.google-earth.kml+xml' },
  gpx: { extension: 'gpx', mimeType: 'application/gpx+xml' },
} as const;

export type ExportFormat = keyof typeof EXPORT_FILE_TYPES;

export const EXPORT_FORMATS = Object.keys(EXPORT_FILE_TYPES) as ExportFormat[];

export const exportRequestSchema = z.object({
  format: z.enum(EXPORT_FORMATS),
  objectIds: z.array(idSchema).min(1).max(MAX_EXPORT_OBJECT_COUNT),
});

export type ExportRequest = z.infer<typeof exportRequestSchema>;
