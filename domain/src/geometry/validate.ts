import {
  arePositionsEqual,
  countVertices,
  getPaths,
  getPolygons,
  getSegments,
  isAreaGeometry,
} from './geometry-parts';
import type { AreaGeometry, Geometry, Position } from './geometry-schema';
import { getFanAreas } from './planar';
import { findRingDefect, type RingDefect } from './ring-sweep';

export const MAX_VERTEX_COUNT = 50_000;
export const MIN_RING_VERTEX_COUNT = 3;
export const MIN_LINE_VERTEX_COUNT = 2;

/** About 1 cm². Rounding leaves less than this between collinear vertices. */
const DEGENERATE_RING_AREA_SQUARE_DEG = 1e-14;

export type GeometryErrorCode =
  | 'GEOMETRY_TOO_FEW_VERTICES'
  | 'GEOMETRY_TOO_MANY_VERTICES'
  | 'GEOMETRY_SELF_INTERSECTS'
  | 'GEOMETRY_INVALID_RING';

/** Rings may touch at a vertex but not cross or share an edge. Lines may cross themselves. */
export function validateGeometry(geometry: Geometry): GeometryErrorCode | null {
  if (geometry.type === 'Point') return null;
  if (countVertices(geometry) > MAX_VERTEX_COUNT) {
    return 'GEOMETRY_TOO_MANY_VERTICES';
  }
  if (isAreaGeometry(geometry)) return validateArea(geometry);

  const lines = getPaths(geometry);
  const hasEnoughVertices =
    lines.length > 0 &&
    lines.every((line) => countDistinctVertices(line) >= MIN_LINE_VERTEX_COUNT);
  return hasEnoughVertices ? null : 'GEOMETRY_TOO_FEW_VERTICES';
}

/** A position at which the outline of an area crosses or overlaps itself. */
export function findSelfIntersection(geometry: Geometry): Position | null {
  if (!isAreaGeometry(geometry)) return null;
  const defect = findAreaDefect(geometry);
  return defect?.kind === 'crossing' ? defect.position : null;
}

function validateArea(area: AreaGeometry): GeometryErrorCode | null {
  const polygons = getPolygons(area);
  const rings = getPaths(area);
  if (
    polygons.length === 0 ||
    polygons.some((polygon) => polygon.length === 0) ||
    rings.some((ring) => countDistinctVertices(ring) < MIN_RING_VERTEX_COUNT)
  ) {
    return 'GEOMETRY_TOO_FEW_VERTICES';
  }
  if (rings.some((ring) => !isClosed(ring) || isDegenerate(ring))) {
    return 'GEOMETRY_INVALID_RING';
  }

  const defect = findAreaDefect(area);
  if (!defect) return null;
  return defect.kind === 'crossing'
    ? 'GEOMETRY_SELF_INTERSECTS'
    : 'GEOMETRY_INVALID_RING';
}

function findAreaDefect(area: AreaGeometry): RingDefect | null {
  const polygons = getPolygons(area);
  const defect = findRingDefect(polygons);
  if (defect || polygons.length === 1) return defect;

  // The joint sweep accepts a hole that lies in the shell of another polygon.
  const hasMisplacedHole = polygons.some(
    (rings) => rings.length > 1 && findRingDefect([rings]) !== null,
  );
  return hasMisplacedHole ? { kind: 'nesting' } : null;
}

function isClosed(path: Position[]): boolean {
  const first = path[0];
  const last = path[path.length - 1];
  return !!first && !!last && arePositionsEqual(first, last);
}

/** Consecutive duplicates and the position that closes a ring count once. */
function countDistinctVertices(path: Position[]): number {
  const edgeCount = getSegments(path).filter(
    ([start, end]) => !arePositionsEqual(start, end),
  ).length;
  return isClosed(path) ? edgeCount : edgeCount + 1;
}

/** Sums unsigned areas, because the lobes of a ring that crosses itself can cancel out. */
function isDegenerate(ring: Position[]): boolean {
  const area = getFanAreas(ring).reduce((sum, fan) => sum + Math.abs(fan), 0);
  return area < DEGENERATE_RING_AREA_SQUARE_DEG;
}
