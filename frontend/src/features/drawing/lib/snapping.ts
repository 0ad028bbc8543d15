import {
  estimateDistanceM,
  findNearestPosition,
  getPaths,
  type Geometry,
  type Position,
} from '@standbook/domain';

import { findNearestItem } from './sketchSearch';

const SNAP_RADIUS_POINTS = 16;

/** Keeps a tap on a zoomed-out map from jumping to a distant neighbour. */
const MAX_SNAP_DISTANCE_M = 30;

export function getSnapToleranceM(metersPerPoint: number): number {
  return Math.min(SNAP_RADIUS_POINTS * metersPerPoint, MAX_SNAP_DISTANCE_M);
}

/** The nearest vertex within `toleranceM`, else the nearest position on an edge, else `position`. */
export function snapPosition(
  position: Position,
  neighbours: readonly Geometry[],
  toleranceM: number,
): Position {
  const findNearest = (candidates: Position[]): Position | undefined =>
    findNearestItem(
      candidates,
      (candidate) => estimateDistanceM(position, candidate),
      toleranceM,
    );
  const vertex = findNearest(neighbours.flatMap(getPaths).flat());
  if (vertex) return vertex;

  const edgePositions = neighbours
    .map((neighbour) => findNearestPosition(neighbour, position)?.position)
    .filter((candidate) => candidate !== undefined);
  return findNearest(edgePositions) ?? position;
}
