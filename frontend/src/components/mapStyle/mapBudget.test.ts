import {
  getViewport,
  OBJECT_TYPES,
  type Bounds,
  type GeoObject,
  type Position,
} from '@standbook/domain';
import {
  buildObject,
  buildSquare,
  createTestId,
  TEST_REGION_ID,
} from '@standbook/domain/src/testing';

import {
  createMapContentLoader,
  storeDocuments,
  type LocalDatabase,
} from '../../database';
import { createTestDatabase } from '../../database/testing';
import { lightTheme } from '../../theme/themes';
import {
  buildContentScene,
  buildHighlightScene,
  mergeScenes,
} from './mapScene';

const COLUMN_COUNT = 250;
const ROW_COUNT = 400;
const SPACING_DEG = 0.001;
const CENTER: Position = [11.125, 48.2];
const STAND = buildObject();
const TREE = buildObject({ type: 'habitatTree' });
// Barely larger than the others, and where a scan in grid order arrives last.
const LARGEST_STAND = buildObject({
  geometry: buildSquare({ sizeDeg: 0.0009 }),
});

const TRACK = buildObject({
  type: 'forestTrack',
  geometry: {
    type: 'LineString',
    coordinates: [
      [11, 48],
      [11.01, 48.01],
    ],
  },
});

let database: LocalDatabase;

/** Three in five objects are jagged stands of 20 to 60 vertices; the others are points. */
function buildGridObject(column: number, row: number): GeoObject {
  const [x, y] = [11 + column * SPACING_DEG, 48 + row * SPACING_DEG];
  const id = createTestId();
  if (column % 5 >= 3) {
    return {
      ...TREE,
      id,
      bounds: [x, y, x, y],
      geometry: { type: 'Point', coordinates: [x, y] },
    };
  }
  const vertexCount = 20 + ((column + row) % 41);
  const ring = Array.from({ length: vertexCount + 1 }, (_, index): Position => {
    const angle = (2 * Math.PI * (index % vertexCount)) / vertexCount;
    const radius = (index % vertexCount) % 2 === 0 ? 450 : 300;
    return [
      Math.round(x * 1e6 + radius * Math.cos(angle)) / 1e6,
      Math.round(y * 1e6 + radius * Math.sin(angle)) / 1e6,
    ];
  });
  const bounds: Bounds = [x - 0.00045, y - 0.00045, x + 0.00045, y + 0.00045];
  return {
    ...STAND,
    id,
    bounds,
    areaM2: 3000 + ((column * row) % 1000),
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

function loadContent(zoom: number) {
  const scope = {
    regionId: TEST_REGION_ID,
    types: [...OBJECT_TYPES],
    createdBy: [],
    status: 'active' as const,
  };
  const { bounds } = getViewport(
    { center: CENTER, zoom },
    { width: 600, height: 1050 },
  );
  return database.read((reader) =>
    createMapContentLoader()(reader, { scope, bounds, zoom }),
  );
}

beforeAll(async () => {
  database = await createTestDatabase([LARGEST_STAND, TRACK]);
  await database.write(async (transaction) => {
    for (let row = 0; row < ROW_COUNT; row++) {
      const objects = Array.from({ length: COLUMN_COUNT }, (_, column) =>
        buildGridObject(column, row),
      );
      await storeDocuments(transaction, objects);
    }
  });
}, 180_000);

afterAll(() => database.close());

describe('a region of 100,000 objects', () => {
  it.each([3, 8, 11, 13, 14, 14.5, 15, 16, 17, 18, 21])(
    'stays within the limits of the map at zoom %d with everything selected',
    async (zoom) => {
      const content = await loadContent(zoom);
      const selectedIds = new Set(
        content.pointGroups.map(({ points }) => points[0].id),
      );
      const { polygons, polylines, markers, labels } = mergeScenes([
        buildContentScene(
          content,
          {
            theme: lightTheme,
            isSatellite: false,
            fillOpacity: 1,
            standColoring: 'type',
            currentYear: 2027,
          },
          { selectedIds, hasLabels: true, hasClusters: true },
        ),
        buildHighlightScene(LARGEST_STAND, zoom, lightTheme),
      ]);

      expect(content.shapes.length).toBeGreaterThan(0);
      expect(polygons.length + polylines.length).toBeLessThanOrEqual(1000);
      expect(
        polygons.flatMap(({ rings }) => rings.flat()).length,
      ).toBeLessThanOrEqual(40_000);
      expect(markers.length + labels.length).toBeLessThanOrEqual(200);
    },
  );

  it('shows tracks and the largest area first in the view of the whole region', async () => {
    const { shapes } = await loadContent(10);

    expect(shapes.slice(0, 2).map(({ object }) => object.id)).toEqual([
      TRACK.id,
      LARGEST_STAND.id,
    ]);
  });

  it.each([
    [10, true],
    [14.5, true],
    [17, false],
  ])('at zoom %d reports hidden detail: %s', async (zoom, expected) => {
    expect((await loadContent(zoom)).isDetailHidden).toBe(expected);
  });
});
