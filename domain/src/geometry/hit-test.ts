import { containsPosition } from './containment';
import { getGeometryKind, isAreaGeometry } from './geometry-parts';
import type { Geometry, GeometryKind, Position } from './geometry-schema';
import { getPlanarArea } from './planar';
import { findNearestPosition } from './proximity';

const PRIORITY_BY_KIND: Record<GeometryKind, number> = {
  point: 0,
  line: 1,
  area: 2,
};

/**
 * The objects under a tap, best first: points, then lines, within `toleranceM`
 * by distance, then the areas that contain `position`, smallest first.
 */
export function findObjectsAtPosition<T extends { geometry: Geometry }>(
  objects: readonly T[],
  position: Position,
  toleranceM: number,
): T[] {
  return objects
    .flatMap((object) => {
      const score = getHitScore(object.geometry, position, toleranceM);
      const priority = PRIORITY_BY_KIND[getGeometryKind(object.geometry)];
      return score === null ? [] : [{ object, priority, score }];
    })
    .sort(
      (first, second) =>
        first.priority - second.priority || first.score - second.score,
    )
    .map((hit) => hit.object);
}

/** Lower is better among geometries of one kind; `null` is a miss. */
function getHitScore(
  geometry: Geometry,
  position: Position,
  toleranceM: number,
): number | null {
  if (isAreaGeometry(geometry)) {
    return containsPosition(geometry, position)
      ? getPlanarArea(geometry)
      : null;
  }
  const nearest = findNearestPosition(geometry, position);
  return nearest && nearest.distanceM <= toleranceM ? nearest.distanceM : null;
}
