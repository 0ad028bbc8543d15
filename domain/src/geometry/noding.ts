import { getPaths, getPolygons, type Segment } from './geometry-parts';
import type { AreaGeometry, Position } from './geometry-schema';
import { getSquaredDistance, projectOntoSegment } from './planar';

/** About 0.1 mm, far above the rounding error of a position snapped to an edge. */
const TOUCH_TOLERANCE_DEG = 1e-9;

/**
 * Splits the edges of `area` at the vertices of `other` that lie on them.
 * Such a vertex is off the edge by a rounding error, and clipping would
 * otherwise leave a spike of zero width there, which is not a valid outline.
 */
export function insertTouchingVertices(
  area: AreaGeometry,
  other: AreaGeometry,
): AreaGeometry {
  const candidates = getPaths(other).flatMap((ring) => ring.slice(1));
  const splitRing = (ring: Position[]): Position[] =>
    ring.flatMap((end, index) => {
      const start = ring[index - 1];
      return start
        ? [...findVerticesOnEdge([start, end], candidates), end]
        : [end];
    });
  return {
    type: 'MultiPolygon',
    coordinates: getPolygons(area).map((rings) => rings.map(splitRing)),
  };
}

/** Ordered from the start of `edge`; its own endpoints are excluded. */
function findVerticesOnEdge(edge: Segment, candidates: Position[]): Position[] {
  const [start, end] = edge;
  const west = Math.min(start[0], end[0]) - TOUCH_TOLERANCE_DEG;
  const east = Math.max(start[0], end[0]) + TOUCH_TOLERANCE_DEG;
  return candidates
    .filter((vertex) => {
      if (vertex[0] < west || vertex[0] > east) return false;
      const nearest = projectOntoSegment(vertex, edge, 1);
      return (
        nearest !== start &&
        nearest !== end &&
        getSquaredDistance(vertex, nearest) <= TOUCH_TOLERANCE_DEG ** 2
      );
    })
    .sort(
      (first, second) =>
        getSquaredDistance(start, first) - getSquaredDistance(start, second),
    );
}
