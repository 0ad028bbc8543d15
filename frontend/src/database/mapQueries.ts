import {
  createSearchKey,
  findObjectsAtPosition,
  getBoundsAround,
  intersectsBounds,
  type Bounds,
  type GeoObject,
  type Geometry,
  type ObjectType,
  type Position,
} from '@standbook/domain';
import { and, count, desc, sql } from 'drizzle-orm';

import {
  IS_NOT_DELETED,
  matchAnyOf,
  parseDocument,
  selectDocuments,
} from './documentQueries';
import type { DatabaseReader } from './localDatabase';
import {
  matchObjectFilters,
  matchObjectScope,
  matchSearchText,
  type ObjectScope,
} from './objectScope';
import { documents } from './schema';
import { matchObjectsInBounds } from './spatialGrid';

const MAX_SEARCH_RESULT_COUNT = 30;

/** Whole objects whose bounding box intersects `bounds`; at most `limit`, the larger first. */
export function listObjectsInBounds(
  reader: DatabaseReader,
  scope: ObjectScope,
  bounds: Bounds,
  limit?: number,
): Promise<GeoObject[]> {
  const filter = matchObjectFilters(scope);
  return selectDocuments<GeoObject>(
    reader,
    matchObjectsInBounds(scope.regionId, bounds, { filter, limit }),
  );
}

/** The objects under a tap, best first, whether they are drawn or not. */
export async function listObjectsAtPosition(
  reader: DatabaseReader,
  scope: ObjectScope,
  position: Position,
  toleranceM: number,
): Promise<GeoObject[]> {
  const bounds = getBoundsAround(position, toleranceM);
  const candidates = await listObjectsInBounds(reader, scope, bounds);
  return findObjectsAtPosition(candidates, position, toleranceM);
}

/** The objects whose geometry intersects `bounds`, whether they are drawn or not. */
export async function listObjectIdsInView(
  reader: DatabaseReader,
  scope: ObjectScope,
  bounds: Bounds,
): Promise<string[]> {
  const [west, south, east, north] = bounds;
  const filter = matchObjectFilters(scope);
  const rows = await reader
    .select({
      id: documents.id,
      // Only an object that crosses an edge of the view needs the exact test.
      crossingGeometry: sql<string | null>`iif(
        ${documents.minLongitude} >= ${west} AND ${documents.maxLongitude} <= ${east}
          AND ${documents.minLatitude} >= ${south} AND ${documents.maxLatitude} <= ${north},
        NULL, ${documents.body} -> '$.geometry')`,
    })
    .from(documents)
    .where(matchObjectsInBounds(scope.regionId, bounds, { filter }));
  return rows
    .filter(
      ({ crossingGeometry }) =>
        crossingGeometry === null ||
        intersectsBounds(JSON.parse(crossingGeometry) as Geometry, bounds),
    )
    .map(({ id }) => id);
}

/** The first objects whose name contains `text`: an exact match, then natural order. */
export async function searchObjects(
  reader: DatabaseReader,
  scope: ObjectScope,
  text: string,
): Promise<GeoObject[]> {
  const searchKey = createSearchKey(text);
  const rows = await reader
    .select({ body: documents.body })
    .from(documents)
    .where(and(matchObjectScope(scope), matchSearchText(text)))
    .orderBy(
      desc(sql`${documents.searchKey} = ${searchKey}`),
      documents.sortKey,
    )
    .limit(MAX_SEARCH_RESULT_COUNT);
  return rows.map((row) => parseDocument<GeoObject>(row));
}

export interface SelectionTotals {
  count: number;
  archivedCount: number;
  areaHa: number;
  bounds: Bounds;
  /** The most frequent type first. */
  typeCounts: { type: ObjectType; count: number }[];
}

/** Totals any number of objects without loading them. Null when all are deleted or unknown. */
export async function getSelectionTotals(
  reader: DatabaseReader,
  ids: readonly string[],
): Promise<SelectionTotals | null> {
  const groups = await reader
    .select({
      type: sql<ObjectType>`${documents.objectType}`,
      count: count(),
      archivedCount: sql<number>`sum(${documents.archived})`,
      areaHundredths: sql<number>`sum(${documents.areaHundredths})`,
      west: sql<number>`min(${documents.minLongitude})`,
      south: sql<number>`min(${documents.minLatitude})`,
      east: sql<number>`max(${documents.maxLongitude})`,
      north: sql<number>`max(${documents.maxLatitude})`,
    })
    .from(documents)
    .where(and(matchAnyOf(documents.id, ids), IS_NOT_DELETED))
    .groupBy(documents.objectType)
    .orderBy(desc(count()));
  if (groups.length === 0) return null;

  const sumColumn = (
    column: 'count' | 'archivedCount' | 'areaHundredths',
  ): number => groups.reduce((sum, group) => sum + group[column], 0);
  return {
    count: sumColumn('count'),
    archivedCount: sumColumn('archivedCount'),
    areaHa: sumColumn('areaHundredths') / 100,
    bounds: [
      Math.min(...groups.map(({ west }) => west)),
      Math.min(...groups.map(({ south }) => south)),
      Math.max(...groups.map(({ east }) => east)),
      Math.max(...groups.map(({ north }) => north)),
    ],
    typeCounts: groups.map((group) => ({
      type: group.type,
      count: group.count,
    })),
  };
}
