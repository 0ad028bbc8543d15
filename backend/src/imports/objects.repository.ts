import type { Bounds, GeoObject, ObjectType } from '@standbook/domain';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { iteratePagesById } from '../database/pages';
import { documents } from '../database/schema';
import { parseBody } from '../documents/documents.repository';
import type { ImportScopeDto } from './dto/import.dto';

const OBJECT_PAGE_SIZE = 200;
const BOUNDS_PAGE_SIZE = 2000;

// With the index on the entity, MySQL would sort the whole region again for each page.
const ID_ORDER = { forceIndex: 'PRIMARY' };

function matchObjectsAfter(
  { companyId, regionId }: ImportScopeDto,
  types: ObjectType[],
  lastId: string,
): SQL | undefined {
  return and(
    eq(documents.companyId, companyId),
    gt(documents.id, lastId),
    eq(documents.entity, 'geoObject'),
    eq(documents.regionId, regionId),
    inArray(documents.subject, types),
    eq(documents.deleted, false),
  );
}

export async function* iterateObjects(
  executor: Executor,
  scope: ImportScopeDto,
  types: ObjectType[],
): AsyncGenerator<GeoObject> {
  const pages = iteratePagesById((lastId) =>
    executor
      .select({ id: documents.id, body: documents.body })
      .from(documents, ID_ORDER)
      .where(matchObjectsAfter(scope, types, lastId))
      .orderBy(documents.id)
      .limit(OBJECT_PAGE_SIZE),
  );
  for await (const rows of pages) {
    yield* rows.map((row) => parseBody<GeoObject>(row));
  }
}

export async function* iterateObjectBounds(
  executor: Executor,
  scope: ImportScopeDto,
  types: ObjectType[],
): AsyncGenerator<{ id: string; bounds: Bounds }> {
  const { id, west, south, east, north } = documents;
  const pages = iteratePagesById((lastId) =>
    executor
      .select({ id, west, south, east, north })
      .from(documents, ID_ORDER)
      .where(matchObjectsAfter(scope, types, lastId))
      .orderBy(id)
      .limit(BOUNDS_PAGE_SIZE),
  );
  for await (const rows of pages) {
    yield* rows.map((row) => ({
      id: row.id,
      bounds: [row.west, row.south, row.east, row.north] as Bounds,
    }));
  }
}
