import { createTextFile } from './import';

const GRID_SIZE = 6;
const SPECIES_CODES = ['Fi', 'Bu', 'Ei', 'Dgl', 'Bu'];

function getCorner(column: number, row: number): [number, number] {
  return [
    8.4 + column * 0.003 + Math.sin(row * 1.3 + column) * 0.0007,
    48.6 + row * 0.002 + Math.cos(column * 1.7 + row) * 0.0005,
  ];
}

function buildInventoryFeature(index: number): object {
  const column = index % GRID_SIZE;
  const row = Math.floor(index / GRID_SIZE);
  const ring = [
    getCorner(column, row),
    getCorner(column + 1, row),
    getCorner(column + 1, row + 1),
    getCorner(column, row + 1),
    getCorner(column, row),
  ];
  return {
    type: 'Feature',
    geometry: index === 5 ? null : { type: 'Polygon', coordinates: [ring] },
    properties: {
      NAME: `${row + 1} ${'abcdef'.charAt(column)}`,
      TYP: index % 11 === 7 ? 'Wildwiese' : 'Bestand',
      BAUMART: SPECIES_CODES[index % SPECIES_CODES.length],
      ALTER: 20 + ((index * 17) % 120),
      STANDORT: 'mäßig frischer Sandhang',
    },
  };
}

/** 36 features, of which one has no geometry. */
export const INVENTORY_FILE = createTextFile(
  'Inventory 2026.geojson',
  JSON.stringify({
    type: 'FeatureCollection',
    features: Array.from({ length: GRID_SIZE ** 2 }, (_item, index) =>
      buildInventoryFeature(index),
    ),
  }),
);
