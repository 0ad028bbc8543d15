import type { GeoObject, ListedObject } from '@standbook/domain';
import { and, asc, count, desc, eq, sql, type SQL } from 'drizzle-orm';

import { parseDocument } from './documentQueries';
import type { DatabaseReader } from './localDatabase';
import {
  matchObjectScope,
  matchSearchText,
  type ObjectScope,
} from './objectScope';
import { findRestrictions } from './restrictionQueries';
import { documents } from './schema';

const TABLE_PAGE_SIZE = 50;

/** Breaks ties. Every index contains it. */
const ROW_ID = sql<number>`${documents}.rowid`;

const ORDERINGS = {
  nameAscending: { column: documents.sortKey, isDescending: false },
  nameDescending: { column: documents.sortKey, isDescending: true },
  areaDescending: { column: documents.areaM2, isDescending: true },
  updatedDescending: { column: documents.updatedAt, isDescending: true },
};

export type TableSort = keyof typeof ORDERINGS;

export const TABLE_SORTS = Object.keys(ORDERINGS) as TableSort[];

export interface TableFilter {
  scope: ObjectScope;
  searchText: string;
}

export interface TableQuery extends TableFilter {
  sort: TableSort;
}

/** The sort value and row id of the last row of the previous page. */
export interface TableCursor {
  sortValue: string | number | null;
  rowId: number;
}

export interface TableRow {
  object: ListedObject;
  isRestricted: boolean;
}

export interface TablePage {
  rows: TableRow[];
  nextCursor: TableCursor | null;
}

export interface TableTotals {
  objectCount: number;
  activeForestHa: number;
}

function matchTableFilter({ scope, searchText }: TableFilter): SQL | undefined {
  return and(matchObjectScope(scope), matchSearchText(searchText));
}

function matchRowsAfter(
  sort: TableSort,
  { sortValue, rowId }: TableCursor,
): SQL {
  const { column, isDescending } = ORDERINGS[sort];
  return sql`(${column}, ${ROW_ID}) ${sql.raw(isDescending ? '<' : '>')} (${sortValue}, ${rowId})`;
}

function omitGeometry({
  geometry: _geometry,
  ...object
}: GeoObject): ListedObject {
  return object;
}

export async function getTablePage(
  reader: DatabaseReader,
  query: TableQuery,
  cursor: TableCursor | null,
): Promise<TablePage> {
  const { column, isDescending } = ORDERINGS[query.sort];
  const direction = isDescending ? desc : asc;
  const records = await reader
    .select({
      body: documents.body,
      cursor: { sortValue: column, rowId: ROW_ID },
    })
    .from(documents)
    .where(
      and(
        matchTableFilter(query),
        // Lets SQLite use the edit time index.
        column === documents.updatedAt
          ? eq(documents.regionId, query.scope.regionId)
          : undefined,
        cursor ? matchRowsAfter(query.sort, cursor) : undefined,
      ),
    )
    .orderBy(direction(column), direction(ROW_ID))
    .limit(TABLE_PAGE_SIZE);
  const objects = records.map((record) => parseDocument<GeoObject>(record));
  const restrictions = await findRestrictions(reader, objects);
  return {
    rows: objects.map((object) => ({
      object: omitGeometry(object),
      isRestricted: object.id in restrictions,
    })),
    nextCursor: records[TABLE_PAGE_SIZE - 1]?.cursor ?? null,
  };
}

export async function getTableTotals(
  reader: DatabaseReader,
  filter: TableFilter,
): Promise<TableTotals> {
  const [totals] = await reader
    .select({
      objectCount: count(),
      activeHundredths: sql<number>`total(${documents.areaHundredths}) FILTER (
        WHERE ${documents.activeForest} AND NOT ${documents.archived} AND NOT ${documents.deleted})`,
    })
    .from(documents)
    .where(matchTableFilter(filter));
  return {
    objectCount: totals?.objectCount ?? 0,
    activeForestHa: (totals?.activeHundredths ?? 0) / 100,
  };
}

export async function listTableIds(
  reader: DatabaseReader,
  filter: TableFilter,
): Promise<string[]> {
  const rows = await reader
    .select({ id: documents.id })
    .from(documents)
    .where(matchTableFilter(filter));
  return rows.map(({ id }) => id);
}
