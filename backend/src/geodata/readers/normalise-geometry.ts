import {
  geometrySchema,
  getGeometryKind,
  getPaths,
  getPolygons,
  isAreaGeometry,
  type Geometry,
  type SourceFeature,
} from '@standbook/domain';

type NormalisedGeometry = SourceFeature['geometry'];

/** Drops altitudes, and parts without positions. */
function cleanCoordinates(value: unknown): unknown {
  if (!Array.isArray(value)) return value;
  if (!Array.isArray(value[0])) return value.slice(0, 2);
  return value
    .map(cleanCoordinates)
    .filter((part) => !Array.isArray(part) || part.length > 0);
}

/** Returns the simple parts of a GeoJSON geometry, with null for an invalid one. */
function listParts(rawGeometry: unknown): (Geometry | null)[] {
  if (typeof rawGeometry !== 'object' || rawGeometry === null) return [];
  const { type, geometries, ...rest } = rawGeometry as Record<string, unknown>;
  if (Array.isArray(geometries)) return geometries.flatMap(listParts);
  const coordinates = cleanCoordinates(rest.coordinates);
  if (!Array.isArray(coordinates)) return [null];
  if (coordinates.length === 0) return [];
  const candidates =
    type === 'MultiPoint'
      ? coordinates.map((position: unknown) => ({
          type: 'Point',
          coordinates: position,
        }))
      : [{ type, coordinates }];
  return candidates.map(
    (candidate) => geometrySchema.safeParse(candidate).data ?? null,
  );
}

/**
 * Reduces a GeoJSON geometry to the kinds that an object can have. A collection
 * keeps its parts of the highest dimension, and each of several points stands alone.
 */
export function normaliseGeometry(rawGeometry: unknown): NormalisedGeometry[] {
  const parts = listParts(rawGeometry);
  if (parts.length === 0) return ['noGeometry'];
  if (!parts.every((part) => part !== null)) return ['invalidCoordinates'];

  const areas = parts.filter(isAreaGeometry);
  const lines = parts.filter((part) => getGeometryKind(part) === 'line');
  if (areas.length > 1) {
    return [{ type: 'MultiPolygon', coordinates: areas.flatMap(getPolygons) }];
  }
  if (areas.length === 1) return areas;
  if (lines.length > 1) {
    return [{ type: 'MultiLineString', coordinates: lines.flatMap(getPaths) }];
  }
  return lines.length === 1 ? lines : parts;
}
