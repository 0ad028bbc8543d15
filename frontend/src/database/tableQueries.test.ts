import type { GeoObject } from '@standbook/domain';
import { OBJECT_TYPES } from '@standbook/domain';
import {
  buildObject,
  buildSquare,
  TEST_REGION_ID,
} from '@standbook/domain/src/testing';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { applyMigrations } from './migrations';
import type { ObjectScope } from './objectScope';
import {
  getTablePage,
  getTableTotals,
  TABLE_SORTS,
  type TableCursor,
  type TableQuery,
  type TableRow,
} from './tableQueries';
import { createSqlJsDriver, createTestDatabase } from './testing';

const scope: ObjectScope = {
  regionId: TEST_REGION_ID,
  types: [...OBJECT_TYPES],
  createdBy: [],
  status: 'active',
};
const defaultQuery: TableQuery = {
  scope,
  searchText: '',
  sort: 'nameAscending',
};

async function listAllRows(
  objects: GeoObject[],
  overrides: Partial<TableQuery> = {},
): Promise<TableRow[]> {
  const database = await createTestDatabase(objects);
  const readRows = async (cursor: TableCursor | null): Promise<TableRow[]> => {
    const page = await database.read((reader) =>
      getTablePage(reader, { ...defaultQuery, ...overrides }, cursor),
    );
    return page.nextCursor
      ? [...page.rows, ...(await readRows(page.nextCursor))]
      : page.rows;
  };
  return readRows(null);
}

async function listNames(
  objects: GeoObject[],
  overrides?: Partial<TableQuery>,
): Promise<string[]> {
  return (await listAllRows(objects, overrides)).map(
    ({ object }) => object.name,
  );
}

function buildStands(...names: string[]): GeoObject[] {
  return names.map((name) => buildObject({ name }));
}

describe('getTablePage', () => {
  it('sorts names in natural order', async () => {
    expect(await listNames(buildStands('10 a', '2 b', '2 a'))).toEqual([
      '2 a',
      '2 b',
      '10 a',
    ]);
  });

  it('sorts the largest area first', async () => {
    const objects = [
      buildObject({ name: 'Small' }),
      buildObject({ name: 'Point', type: 'marker' }),
      buildObject({ name: 'Large', geometry: buildSquare({ sizeDeg: 0.01 }) }),
    ];

    expect(await listNames(objects, { sort: 'areaDescending' })).toEqual([
      'Large',
      'Small',
      'Point',
    ]);
  });

  it.each(TABLE_SORTS)(
    'pages through equal %s values without gaps or repeats',
    async (sort) => {
      const markers = Array.from({ length: 120 }, () =>
        buildObject({ type: 'marker' }),
      );

      const rows = await listAllRows(markers, { sort });

      expect(rows.map(({ object }) => object.id).sort()).toEqual(
        markers.map(({ id }) => id),
      );
    },
  );

  it('searches without regard to case and accents', async () => {
    expect(
      await listNames(buildStands('Mühlau 3', 'Hochwald 1'), {
        searchText: ' MUHL',
      }),
    ).toEqual(['Mühlau 3']);
  });

  it('treats SQL wildcards in the search as text', async () => {
    expect(
      await listNames(buildStands('50 % spruce', 'Hochwald 1'), {
        searchText: '%',
      }),
    ).toEqual(['50 % spruce']);
  });

  it('marks the rows that an inactive other area restricts', async () => {
    const rows = await listAllRows([
      buildObject({ name: 'Hide', type: 'huntingFacility' }),
      buildObject({ name: 'Meadow', type: 'otherArea' }),
      buildObject({ name: 'Stand', geometry: buildSquare({ sizeDeg: 0.01 }) }),
    ]);

    expect(rows.map(({ isRestricted }) => isRestricted)).toEqual([
      true,
      true,
      false,
    ]);
  });
});

describe('getTableTotals', () => {
  it('counts every listed object and sums only active forest', async () => {
    const database = await createTestDatabase([
      buildObject(),
      buildObject({ type: 'otherArea', activeForest: true }),
      buildObject({ type: 'subArea' }),
      buildObject({ deleted: true }),
    ]);

    const totals = await database.read((reader) =>
      getTableTotals(reader, defaultQuery),
    );

    expect(totals).toEqual({ objectCount: 3, activeForestHa: 1.66 });
  });
});

it('omits the objects of a region whose id ends alike', async () => {
  const regionId = `f${TEST_REGION_ID.slice(1)}`;

  expect(await listNames([buildObject({ regionId })])).toEqual([]);
});

it.each([
  ['nameAscending', 'documents_by_name'],
  ['nameDescending', 'documents_by_name'],
  ['areaDescending', 'documents_by_size'],
  ['updatedDescending', 'documents_by_edit_time'],
] as const)('reads a page in the order %s from %s', async (sort, index) => {
  const connection = await createSqlJsDriver().openDatabase('plans');
  await applyMigrations(connection);
  const plans: unknown[] = [];
  const reader = drizzle(async (sql, parameters) => {
    plans.push(
      await connection.executeStatement(
        `EXPLAIN QUERY PLAN ${sql}`,
        parameters,
      ),
    );
    return { rows: [] };
  });

  await getTablePage(
    reader,
    { ...defaultQuery, sort },
    { sortValue: 1, rowId: 1 },
  );

  expect(String(plans[0])).toContain(`SEARCH documents USING INDEX ${index}`);
});
