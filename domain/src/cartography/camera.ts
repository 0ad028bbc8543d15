import type { Bounds, Position } from '../geometry';
import {
  fromWorldPoint,
  getMetersPerPoint,
  getWorldSize,
  toWorldPoint,
} from './mercator';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 21;

/** Close enough to tell trees apart, and far enough to keep the surroundings. */
const MAX_FIT_ZOOM = 17;
const FIT_MARGIN_RATIO = 0.12;

export interface MapCamera {
  center: Position;
  /** At zoom 0 the world is 256 points wide; each level doubles that. */
  zoom: number;
}

export interface MapViewport extends MapCamera {
  bounds: Bounds;
  metersPerPoint: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

export function subtractPadding(size: MapSize, padding: MapPadding): MapSize {
  return {
    width: Math.max(size.width - padding.left - padding.right, 1),
    height: Math.max(size.height - padding.top - padding.bottom, 1),
  };
}

/** The centre on screen, which is north of the mean latitude in Europe. */
function getProjectedCenter([west, south, east, north]: Bounds): Position {
  const [left, top] = toWorldPoint([west, north]);
  const [right, bottom] = toWorldPoint([east, south]);
  return fromWorldPoint([(left + right) / 2, (top + bottom) / 2]);
}

/** The camera that shows all of `bounds` in `size`, with a margin. */
export function fitCamera(
  bounds: Bounds,
  size: MapSize,
  maxZoom = MAX_FIT_ZOOM,
): MapCamera {
  const [left, top] = toWorldPoint([bounds[0], bounds[3]]);
  const [right, bottom] = toWorldPoint([bounds[2], bounds[1]]);
  const worldSize =
    Math.min(size.width / (right - left), size.height / (bottom - top)) *
    (1 - 2 * FIT_MARGIN_RATIO);
  const zoom = Math.log2(worldSize / getWorldSize(0));
  return {
    center: getProjectedCenter(bounds),
    zoom: Math.min(Math.max(zoom, 0), maxZoom),
  };
}

export function getViewport(camera: MapCamera, size: MapSize): MapViewport {
  const [x, y] = toWorldPoint(camera.center);
  const halfWidth = size.width / 2 / getWorldSize(camera.zoom);
  const halfHeight = size.height / 2 / getWorldSize(camera.zoom);
  const [west, north] = fromWorldPoint([x - halfWidth, y - halfHeight]);
  const [east, south] = fromWorldPoint([x + halfWidth, y + halfHeight]);
  return {
    center: camera.center,
    zoom: camera.zoom,
    bounds: [west, south, east, north],
    metersPerPoint: getMetersPerPoint(camera.center[1], camera.zoom),
  };
}

/** The viewport that shows exactly `bounds` across `width` points. */
export function getViewportOfBounds(
  bounds: Bounds,
  width: number,
): MapViewport {
  const center = getProjectedCenter(bounds);
  const worldSize = (width * 360) / (bounds[2] - bounds[0]);
  const zoom = Math.log2(worldSize / getWorldSize(0));
  const metersPerPoint = getMetersPerPoint(center[1], zoom);
  return { center, zoom, bounds, metersPerPoint };
}
