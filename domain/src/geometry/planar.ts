import { getPolygons, getSegments, type Segment } from './geometry-parts';
import type { AreaGeometry, Position } from './geometry-schema';

/** Positive when `position` is left of `start` to `end`, zero when collinear. */
export function getOrientation(
  start: Position,
  end: Position,
  position: Position,
): number {
  return (
    (end[0] - start[0]) * (position[1] - start[1]) -
    (end[1] - start[1]) * (position[0] - start[0])
  );
}

/** In square degrees. */
export function getSquaredDistance(from: Position, to: Position): number {
  const deltaX = to[0] - from[0];
  const deltaY = to[1] - from[1];
  return deltaX * deltaX + deltaY * deltaY;
}

export function interpolatePosition(
  [start, end]: Segment,
  fraction: number,
): Position {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
  ];
}

/**
 * The fraction along `segment` at which `other` crosses it, or `null`.
 * Segments that only touch or are collinear do not cross.
 */
export function findCrossingFraction(
  segment: Segment,
  other: Segment,
): number | null {
  const startSide = getOrientation(other[0], other[1], segment[0]);
  const endSide = getOrientation(other[0], other[1], segment[1]);
  if (startSide * endSide >= 0) return null;
  const otherStartSide = getOrientation(segment[0], segment[1], other[0]);
  const otherEndSide = getOrientation(segment[0], segment[1], other[1]);
  if (otherStartSide * otherEndSide >= 0) return null;
  return startSide / (startSide - endSide);
}

/** Signed areas of the triangles from the first vertex to each edge, in square degrees. */
export function getFanAreas(ring: Position[]): number[] {
  const [origin] = ring;
  if (!origin) return [];
  return getSegments(ring).map(
    ([start, end]) => getOrientation(origin, start, end) / 2,
  );
}

/** In square degrees; positive for a counter-clockwise ring. */
export function getSignedRingArea(ring: Position[]): number {
  return getFanAreas(ring).reduce((sum, area) => sum + area, 0);
}

/** In square degrees. Only for comparing areas at the same latitude. */
export function getPlanarArea(area: AreaGeometry): number {
  return sumRingAreas(area, (ring) => Math.abs(getSignedRingArea(ring)));
}

/** Adds the shells and subtracts the holes. */
export function sumRingAreas(
  area: AreaGeometry,
  measureRing: (ring: Position[]) => number,
): number {
  let sum = 0;
  for (const rings of getPolygons(area)) {
    rings.forEach((ring, ringIndex) => {
      sum += ringIndex === 0 ? measureRing(ring) : -measureRing(ring);
    });
  }
  return sum;
}

/**
 * The position on `segment` nearest to `position`. `longitudeScale` is the
 * length of one degree of longitude relative to one degree of latitude.
 */
export function projectOntoSegment(
  position: Position,
  segment: Segment,
  longitudeScale: number,
): Position {
  const [start, end] = segment;
  const deltaX = (end[0] - start[0]) * longitudeScale;
  const deltaY = end[1] - start[1];
  const dotProduct =
    (position[0] - start[0]) * longitudeScale * deltaX +
    (position[1] - start[1]) * deltaY;
  if (dotProduct <= 0) return start;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (dotProduct >= squaredLength) return end;
  return interpolatePosition(segment, dotProduct / squaredLength);
}
