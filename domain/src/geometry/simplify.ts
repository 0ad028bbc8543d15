import type { Geometry, Position } from './geometry-schema';
import { getSquaredDistance, projectOntoSegment } from './planar';

/** A triangle and its closing position. */
const MIN_RING_LENGTH = 4;

/**
 * Douglas-Peucker simplification, for display only: the result may cross itself.
 * A shell stays at least a triangle; a hole smaller than `toleranceDeg` is dropped.
 */
export function simplifyGeometry(
  geometry: Geometry,
  toleranceDeg: number,
): Geometry {
  switch (geometry.type) {
    case 'Point':
      return geometry;
    case 'LineString':
      return {
        type: 'LineString',
        coordinates: simplifyPath(geometry.coordinates, toleranceDeg),
      };
    case 'MultiLineString':
      return {
        type: 'MultiLineString',
        coordinates: geometry.coordinates.map((line) =>
          simplifyPath(line, toleranceDeg),
        ),
      };
    case 'Polygon':
      return {
        type: 'Polygon',
        coordinates: simplifyPolygon(geometry.coordinates, toleranceDeg),
      };
    case 'MultiPolygon':
      return {
        type: 'MultiPolygon',
        coordinates: geometry.coordinates.map((rings) =>
          simplifyPolygon(rings, toleranceDeg),
        ),
      };
  }
}

function simplifyPolygon(
  rings: Position[][],
  toleranceDeg: number,
): Position[][] {
  return rings.flatMap((ring, ringIndex) => {
    const simplified = simplifyPath(ring, toleranceDeg);
    if (simplified.length >= MIN_RING_LENGTH) return [simplified];
    return ringIndex === 0 ? [reduceToTriangle(ring)] : [];
  });
}

function reduceToTriangle(ring: Position[]): Position[] {
  const lastIndex = ring.length - 1;
  const step = Math.floor(lastIndex / 3);
  const keptIndexes = [0, step, 2 * step, lastIndex];
  return ring.filter((_, index) => keptIndexes.includes(index));
}

function simplifyPath(path: Position[], toleranceDeg: number): Position[] {
  const keptIndexes = new Set([0, path.length - 1]);
  // An explicit stack, because recursion can be as deep as the path is long.
  const ranges: [number, number][] = [[0, path.length - 1]];
  for (let range = ranges.pop(); range; range = ranges.pop()) {
    const index = findFarthestIndex(path, range, toleranceDeg);
    if (index === null) continue;
    keptIndexes.add(index);
    ranges.push([range[0], index], [index, range[1]]);
  }
  return path.filter((_, index) => keptIndexes.has(index));
}

/** The vertex farthest from the chord of the range, if farther than `toleranceDeg`. */
function findFarthestIndex(
  path: Position[],
  [startIndex, endIndex]: [number, number],
  toleranceDeg: number,
): number | null {
  const start = path[startIndex];
  const end = path[endIndex];
  if (!start || !end) return null;

  let farthestIndex: number | null = null;
  let maxSquaredDistance = toleranceDeg * toleranceDeg;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const vertex = path[index] ?? start;
    const nearest = projectOntoSegment(vertex, [start, end], 1);
    const squaredDistance = getSquaredDistance(vertex, nearest);
    if (squaredDistance > maxSquaredDistance) {
      farthestIndex = index;
      maxSquaredDistance = squaredDistance;
    }
  }
  return farthestIndex;
}
