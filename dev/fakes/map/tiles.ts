import {
  EQUATOR_LENGTH_M,
  getWorldSize,
  TILE_SIZE,
  toWorldPoint,
  type Bounds,
  type MapCamera,
  type MapSize,
} from '@standbook/domain';

interface Tile {
  /** In EPSG:3857 metres. */
  bounds: Bounds;
  frame: MapSize & { left: number; top: number };
}

/** The tiles of the nearest whole zoom level that cover the view. */
export function listTiles(camera: MapCamera, size: MapSize): Tile[] {
  const tileCount = 2 ** Math.round(camera.zoom);
  const tileLengthM = EQUATOR_LENGTH_M / tileCount;
  const worldSize = getWorldSize(camera.zoom);
  const tileSize = worldSize / tileCount;
  const [centerX, centerY] = toWorldPoint(camera.center);
  const left = centerX * worldSize - size.width / 2;
  const top = centerY * worldSize - size.height / 2;

  const tiles: Tile[] = [];
  for (
    let row = Math.floor(top / tileSize);
    row * tileSize < top + size.height;
    row++
  ) {
    for (
      let column = Math.floor(left / tileSize);
      column * tileSize < left + size.width;
      column++
    ) {
      const minX = column * tileLengthM - EQUATOR_LENGTH_M / 2;
      const maxY = EQUATOR_LENGTH_M / 2 - row * tileLengthM;
      tiles.push({
        bounds: [minX, maxY - tileLengthM, minX + tileLengthM, maxY],
        frame: {
          left: column * tileSize - left,
          top: row * tileSize - top,
          width: tileSize,
          height: tileSize,
        },
      });
    }
  }
  return tiles;
}

export function fillTileUrl(urlTemplate: string, { bounds }: Tile): string {
  const [minX, minY, maxX, maxY] = bounds;
  return urlTemplate
    .replace('{minX}', String(minX))
    .replace('{minY}', String(minY))
    .replace('{maxX}', String(maxX))
    .replace('{maxY}', String(maxY))
    .replace('{width}', String(TILE_SIZE))
    .replace('{height}', String(TILE_SIZE));
}
