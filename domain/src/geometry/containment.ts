import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import {
  doBoundsIntersect,
  doesSegmentIntersectBounds,
  getBounds,
  getBoundsCenter,
} from './bounds';
import {
  getPaths,
  getSegments,
  isAreaGeometry,
  type Segment,
} from './geometry-parts';
import type {
  AreaGeometry,
  Bounds,
  Geometry,
  LineGeometry,
  Position,
} from './geometry-schema';
import { intersectAreas } from './overlay';
import {
  findCrossingFraction,
  getOrientation,
  getPlanarArea,
  interpolatePosition,
} from './planar';
import { estimateDistanceM, findNearestPosition } from './proximity';

const MIN_CONTAINED_RATIO = 0.99;

/** A position that was snapped to an edge is off it by a rounding error. */
const EDGE_TOLERANCE_M = 0.001;

/** A position on an edge is inside; one within a hole is not. */
export function containsPosition(
  area: AreaGeometry,
  position: Position,
): boolean {
  return booleanPointInPolygon(position, area);
}

/** True for a point inside or on the edge, and for a line or area with at least 99 % inside. */
export function containsGeometry(
  area: AreaGeometry,
  geometry: Geometry,
): boolean {
  if (geometry.type === 'Point') {
    return coversPosition(area, geometry.coordinates);
  }
  const bounds = getBounds(geometry);
  const nearbyEdges = findEdgesInBounds(area, bounds);
  if (nearbyEdges.length === 0) {
    return containsPosition(area, getBoundsCenter(bounds));
  }
  return isAreaGeometry(geometry)
    ? containsArea(area, geometry)
    : containsLine(area, geometry, nearbyEdges);
}

/** Tests the geometry itself, not its bounding box. */
export function intersectsBounds(geometry: Geometry, bounds: Bounds): boolean {
  if (!doBoundsIntersect(getBounds(geometry), bounds)) return false;
  if (geometry.type === 'Point') return true;

  const hasEdgeInBounds = getPaths(geometry).some((path) =>
    getSegments(path).some((edge) => doesSegmentIntersectBounds(edge, bounds)),
  );
  if (hasEdgeInBounds) return true;
  return (
    isAreaGeometry(geometry) &&
    containsPosition(geometry, getBoundsCenter(bounds))
  );
}

function coversPosition(area: AreaGeometry, position: Position): boolean {
  if (containsPosition(area, position)) return true;
  const nearest = findNearestPosition(area, position);
  return nearest !== null && nearest.distanceM <= EDGE_TOLERANCE_M;
}

function findEdgesInBounds(area: AreaGeometry, bounds: Bounds): Segment[] {
  return getPaths(area)
    .flatMap(getSegments)
    .filter((edge) => doesSegmentIntersectBounds(edge, bounds));
}

function containsArea(outer: AreaGeometry, inner: AreaGeometry): boolean {
  const requiredArea = getPlanarArea(inner) * MIN_CONTAINED_RATIO;
  // Clipping is slow, and two upper limits of the overlap rule out most neighbours.
  if (getPlanarArea(outer) < requiredArea) return false;
  if (getCommonBoundsArea(outer, inner) < requiredArea) return false;

  const overlap = intersectAreas(outer, inner);
  return overlap !== null && getPlanarArea(overlap) >= requiredArea;
}

function getCommonBoundsArea(first: Geometry, second: Geometry): number {
  const [west, south, east, north] = getBounds(first);
  const other = getBounds(second);
  const width = Math.min(east, other[2]) - Math.max(west, other[0]);
  const height = Math.min(north, other[3]) - Math.max(south, other[1]);
  return Math.max(width, 0) * Math.max(height, 0);
}

function containsLine(
  area: AreaGeometry,
  line: LineGeometry,
  areaEdges: Segment[],
): boolean {
  const pieces = getPaths(line)
    .flatMap(getSegments)
    .flatMap((segment) => splitSegment(segment, areaEdges));
  let totalLengthM = 0;
  let insideLengthM = 0;
  for (const piece of pieces) {
    const lengthM = estimateDistanceM(...piece);
    totalLengthM += lengthM;
    if (coversPosition(area, interpolatePosition(piece, 0.5))) {
      insideLengthM += lengthM;
    }
  }
  return insideLengthM >= totalLengthM * MIN_CONTAINED_RATIO;
}

/** Splits `segment` so that each piece is wholly inside or wholly outside the area of `edges`. */
function splitSegment(segment: Segment, edges: Segment[]): Segment[] {
  const fractions = edges
    .flatMap((edge) => [
      findCrossingFraction(segment, edge),
      findVertexFraction(segment, edge[0]),
    ])
    .filter((fraction) => fraction !== null)
    .sort((first, second) => first - second);
  return getSegments(
    [0, ...fractions, 1].map((fraction) =>
      interpolatePosition(segment, fraction),
    ),
  );
}

/** The fraction along the segment of a `vertex` that lies on it, or `null`. */
function findVertexFraction(
  [start, end]: Segment,
  vertex: Position,
): number | null {
  if (getOrientation(start, end, vertex) !== 0) return null;
  const axis = start[0] === end[0] ? 1 : 0;
  const fraction = (vertex[axis] - start[axis]) / (end[axis] - start[axis]);
  return fraction > 0 && fraction < 1 ? fraction : null;
}
