import { getPaths } from './geometry-parts';
import type { Bounds, Geometry, Position } from './geometry-schema';
import { projectOntoSegment } from './planar';

// Distances here use a local flat approximation. It is within 1 % of the
// geodesic at the range of a finger, and cheap enough to run on every vertex.
const METERS_PER_DEGREE = 111_195;

export interface NearestPosition {
  position: Position;
  distanceM: number;
}

function getLongitudeScale(position: Position): number {
  return Math.cos((position[1] * Math.PI) / 180);
}

export function estimateDistanceM(from: Position, to: Position): number {
  const deltaX = (to[0] - from[0]) * getLongitudeScale(from);
  const deltaY = to[1] - from[1];
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY) * METERS_PER_DEGREE;
}

export function getBoundsAround(center: Position, radiusM: number): Bounds {
  const latitudeDelta = radiusM / METERS_PER_DEGREE;
  const longitudeDelta = latitudeDelta / getLongitudeScale(center);
  return [
    center[0] - longitudeDelta,
    center[1] - latitudeDelta,
    center[0] + longitudeDelta,
    center[1] + latitudeDelta,
  ];
}

/** The nearest position on the point, line or outline; `null` if it is empty. */
export function findNearestPosition(
  geometry: Geometry,
  target: Position,
): NearestPosition | null {
  const longitudeScale = getLongitudeScale(target);
  let nearest: NearestPosition | null = null;
  for (const path of getPaths(geometry)) {
    let previous: Position | undefined;
    for (const vertex of path) {
      const position = previous
        ? projectOntoSegment(target, [previous, vertex], longitudeScale)
        : vertex;
      const distanceM = estimateDistanceM(target, position);
      if (!nearest || distanceM < nearest.distanceM) {
        nearest = { position, distanceM };
      }
      previous = vertex;
    }
  }
  return nearest;
}
