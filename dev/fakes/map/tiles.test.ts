import { fillTileUrl, listTiles } from './tiles';

describe('WMS tiles', () => {
  const tiles = listTiles(
    { center: [0, 0], zoom: 1 },
    { width: 200, height: 200 },
  );

  it('covers the view with the four tiles around the origin', () => {
    expect(tiles.map(({ frame }) => [frame.left, frame.top])).toEqual([
      [-156, -156],
      [100, -156],
      [-156, 100],
      [100, 100],
    ]);
  });

  it('requests a tile by its extent in EPSG:3857', () => {
    const urls = tiles.map((tile) =>
      fillTileUrl('BBOX={minX},{minY},{maxX},{maxY}&WIDTH={width}', tile),
    );

    expect(urls[1]).toBe('BBOX=0,0,20037508.343,20037508.343&WIDTH=256');
  });
});
