import { OBJECT_TYPES, type Bounds, type GeoObject } from '@standbook/domain';
import {
  buildObject,
  buildSquare,
  createTestId,
  TEST_REGION_ID,
} from '@standbook/domain/src/testing';

import type { DatabaseReader } from './localDatabase';
import {
  getSelectionTotals,
  listObjectIdsInView,
  listObjectsAtPosition,
  searchObjects,
} from './mapQueries';
import type { ObjectScope } from './objectScope';
import { createTestDatabase } from './testing';

const SCOPE: ObjectScope = {
  regionId: TEST_REGION_ID,
  types: [...OBJECT_TYPES],
  createdBy: [],
  status: 'active',
};
const VIEW: Bounds = [10.999, 47.999, 11.002, 48.002];

async function runQuery<Result>(
  objects: GeoObject[],
  query: (reader: DatabaseReader) => Promise<Result>,
) {
  return (await createTestDatabase(objects)).read(query);
}

function listNames(objects: GeoObject[]) {
  return objects.map(({ name }) => name);
}

describe('listObjectsAtPosition', () => {
  it('lists a point within reach, then the areas from small to large', async () => {
    const objects = [
      buildObject({
        name: 'Parcel',
        type: 'parcel',
        geometry: buildSquare({ sizeDeg: 0.01 }),
      }),
      buildObject({ name: 'Stand' }),
      buildObject({
        name: 'Tree',
        type: 'habitatTree',
        geometry: { type: 'Point', coordinates: [11.0005, 48.0005] },
      }),
      buildObject({
        name: 'Far tree',
        type: 'habitatTree',
        geometry: { type: 'Point', coordinates: [11.0009, 48.0009] },
      }),
    ];

    const hits = await runQuery(objects, (reader) =>
      listObjectsAtPosition(reader, SCOPE, [11.00055, 48.0005], 10),
    );

    expect(listNames(hits)).toEqual(['Tree', 'Stand', 'Parcel']);
  });
});

describe('listObjectIdsInView', () => {
  it('includes an area that surrounds the whole view', async () => {
    const stand = buildObject({
      geometry: buildSquare({ west: 10.9, south: 47.9, sizeDeg: 0.2 }),
    });

    expect(
      await runQuery([stand], (reader) =>
        listObjectIdsInView(reader, SCOPE, VIEW),
      ),
    ).toEqual([stand.id]);
  });

  it('excludes an area whose bounding box alone touches the view', async () => {
    const triangle = buildObject({
      geometry: {
        type: 'Polygon',
        coordinates: [
          [
            [11, 48.02],
            [11.02, 48],
            [11.02, 48.02],
            [11, 48.02],
          ],
        ],
      },
    });

    expect(
      await runQuery([triangle], (reader) =>
        listObjectIdsInView(reader, SCOPE, VIEW),
      ),
    ).toEqual([]);
  });

  it.each<[string, Partial<GeoObject>, Partial<ObjectScope>]>([
    ['deleted', { deleted: true }, {}],
    ['archived', { archived: true }, {}],
    ['active under the archived filter', {}, { status: 'archived' }],
    ['in another region', { regionId: createTestId() }, {}],
    ['of another type', {}, { types: ['parcel'] }],
    ['unreadable like all other types', {}, { types: [] }],
    ['by another author', {}, { createdBy: [createTestId()] }],
  ])('excludes an object that is %s', async (_, fields, scope) => {
    const stand = { ...buildObject(), ...fields } as GeoObject;

    expect(
      await runQuery([stand], (reader) =>
        listObjectIdsInView(reader, { ...SCOPE, ...scope }, VIEW),
      ),
    ).toEqual([]);
  });
});

describe('searchObjects', () => {
  const objects = [
    'Mühlau 10',
    'Mühlau 2',
    'Alte Mühlau',
    'Mühlau',
    '100 % oak',
  ].map((name) => buildObject({ name }));

  it('puts an exact match first and the rest in natural order', async () => {
    const results = await runQuery(objects, (reader) =>
      searchObjects(reader, SCOPE, ' MUHLAU '),
    );

    expect(listNames(results)).toEqual([
      'Mühlau',
      'Alte Mühlau',
      'Mühlau 2',
      'Mühlau 10',
    ]);
  });

  it('treats a percent sign as text', async () => {
    const results = await runQuery(objects, (reader) =>
      searchObjects(reader, SCOPE, '%'),
    );

    expect(listNames(results)).toEqual(['100 % oak']);
  });
});

describe('getSelectionTotals', () => {
  it('counts and sums the objects that are not deleted', async () => {
    const objects = [
      buildObject({ type: 'marker' }),
      buildObject(),
      buildObject(),
      buildObject({ deleted: true }),
    ];

    const totals = await runQuery(objects, (reader) =>
      getSelectionTotals(
        reader,
        objects.map(({ id }) => id),
      ),
    );

    expect(totals).toMatchObject({
      count: 3,
      areaHa: 1.66,
      typeCounts: [
        { type: 'stand', count: 2 },
        { type: 'marker', count: 1 },
      ],
    });
  });
});
