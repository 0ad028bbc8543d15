import type { Position } from '../geometry';

export const TILE_SIZE = 256;
export const EQUATOR_LENGTH_M = 40_075_016.686;

const MAX_LATITUDE = 85.051129;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** `x` grows to the right and `y` downwards. */
export type PlanePoint = [x: number, y: number];

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Web Mercator, scaled so that the world is the unit square. */
export function toWorldPoint([longitude, latitude]: Position): PlanePoint {
  const clamped = Math.min(Math.max(latitude, -MAX_LATITUDE), MAX_LATITUDE);
  const northing = Math.atanh(Math.sin(clamped * RADIANS_PER_DEGREE));
  return [longitude / 360 + 0.5, 0.5 - northing / (2 * Math.PI)];
}

export function fromWorldPoint([x, y]: PlanePoint): Position {
  const northing = (0.5 - y) * 2 * Math.PI;
  return [(x - 0.5) * 360, Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE];
}

export function getMetersPerPoint(latitude: number, zoom: number): number {
  const parallelLengthM =
    EQUATOR_LENGTH_M * Math.cos(latitude * RADIANS_PER_DEGREE);
  return parallelLengthM / getWorldSize(zoom);
}
