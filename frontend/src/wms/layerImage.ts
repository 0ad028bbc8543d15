import {
  EQUATOR_LENGTH_M,
  fitCamera,
  getViewport,
  intersectsBounds,
  toWorldPoint,
  type Bounds,
  type MapCamera,
  type MapSize,
  type Position,
} from '@standbook/domain';

import type { OfferedLayer } from './readCapabilities';
import { buildTileUrlTemplate, type WmsSource } from './wmsUrls';

const WORLD_BOUNDS: Bounds = [-180, -80, 180, 80];
/** Keeps a preview clear of a scale limit, which servers round differently. */
const ZOOM_MARGIN = 0.5;

function toWebMercator(position: Position): [x: number, y: number] {
  const [x, y] = toWorldPoint(position);
  return [(x - 0.5) * EQUATOR_LENGTH_M, (0.5 - y) * EQUATOR_LENGTH_M];
}

/** The GetMap address of one image of `size` pixels. `bounds` is in degrees. */
export function buildGetMapUrl(
  source: WmsSource,
  [west, south, east, north]: Bounds,
  size: MapSize,
): string {
  const corners = [
    ...toWebMercator([west, south]),
    ...toWebMercator([east, north]),
  ];
  return buildTileUrlTemplate(source)
    .replace(
      '{minX},{minY},{maxX},{maxY}',
      corners.map((value) => value.toFixed(2)).join(),
    )
    .replace('{width}', String(Math.round(size.width)))
    .replace('{height}', String(Math.round(size.height)));
}

export function coversPosition(
  { bounds }: Pick<OfferedLayer, 'bounds'>,
  coordinates: Position,
): boolean {
  return !bounds || intersectsBounds({ type: 'Point', coordinates }, bounds);
}

/** The bounds that `camera` shows if the layer covers them, at a scale that the layer draws. */
export function getPreviewBounds(
  layer: Pick<OfferedLayer, 'bounds' | 'minZoom' | 'maxZoom'>,
  camera: MapCamera | undefined,
  size: MapSize,
): Bounds {
  const { center, zoom } =
    camera && coversPosition(layer, camera.center)
      ? camera
      : fitCamera(layer.bounds ?? WORLD_BOUNDS, size);
  const drawnZoom = Math.min(
    Math.max(zoom, layer.minZoom + ZOOM_MARGIN),
    layer.maxZoom - ZOOM_MARGIN,
  );
  return getViewport({ center, zoom: drawnZoom }, size).bounds;
}
