import type {
  AreaGeometry,
  Geometry,
  GeometryKind,
  Position,
} from './geometry-schema';

export type Segment = [start: Position, end: Position];

export function getGeometryKind({
  type,
}: Pick<Geometry, 'type'>): GeometryKind {
  switch (type) {
    case 'Point':
      return 'point';
    case 'LineString':
    case 'MultiLineString':
      return 'line';
    case 'Polygon':
    case 'MultiPolygon':
      return 'area';
  }
}

export function isAreaGeometry(geometry: Geometry): geometry is AreaGeometry {
  return getGeometryKind(geometry) === 'area';
}

/** Each polygon is a list of rings: the shell, then its holes. */
export function getPolygons(area: AreaGeometry): Position[][][] {
  return area.type === 'Polygon' ? [area.coordinates] : area.coordinates;
}

/** Returns a Polygon, a MultiPolygon, or `null` when `polygons` is empty. */
export function createAreaGeometry(
  polygons: Position[][][],
): AreaGeometry | null {
  const [firstPolygon] = polygons;
  if (!firstPolygon) return null;
  return polygons.length === 1
    ? { type: 'Polygon', coordinates: firstPolygon }
    : { type: 'MultiPolygon', coordinates: polygons };
}

/** Every ring or line string of `geometry`; a point is a path of one position. */
export function getPaths(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
  }
}

export function getSegments(path: readonly Position[]): Segment[] {
  const segments: Segment[] = [];
  let previous: Position | undefined;
  for (const position of path) {
    if (previous) segments.push([previous, position]);
    previous = position;
  }
  return segments;
}

/** The position that closes a ring is not counted. */
export function countVertices(geometry: Geometry): number {
  const closingCount = isAreaGeometry(geometry) ? 1 : 0;
  return getPaths(geometry).reduce(
    (count, path) => count + Math.max(path.length - closingCount, 0),
    0,
  );
}

export function arePositionsEqual(first: Position, second: Position): boolean {
  return first[0] === second[0] && first[1] === second[1];
}
