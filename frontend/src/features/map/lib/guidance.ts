import {
  containsPosition,
  findNearestPosition,
  isAreaGeometry,
  measureBearingDeg,
  measureDistanceM,
  type Geometry,
  type Position,
} from '@standbook/domain';

const DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

/** Closer than this, a bearing is only GPS noise. */
const ARRIVAL_DISTANCE_M = 2;

export type Guidance =
  | { kind: 'inside' | 'arrived' }
  | {
      kind: 'bearing';
      distanceM: number;
      /** Whole degrees clockwise from true north, from 0 to 359. */
      bearingDeg: number;
      direction: (typeof DIRECTIONS)[number];
    };

/** The way from `position` to the nearest part of `geometry`. */
export function getGuidance(position: Position, geometry: Geometry): Guidance {
  if (isAreaGeometry(geometry) && containsPosition(geometry, position)) {
    return { kind: 'inside' };
  }
  const target = findNearestPosition(geometry, position)?.position ?? position;
  const distanceM = measureDistanceM(position, target);
  if (distanceM < ARRIVAL_DISTANCE_M) return { kind: 'arrived' };

  const bearingDeg = Math.round(measureBearingDeg(position, target)) % 360;
  const direction = DIRECTIONS[Math.round(bearingDeg / 45)] ?? 'north';
  return { kind: 'bearing', distanceM, bearingDeg, direction };
}
