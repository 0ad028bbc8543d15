import {
  isEntity,
  type AnyDocument,
  type DocumentOf,
  type DocumentReader,
  type Entity,
  type GeoObject,
  type MemberActor,
} from '@standbook/domain';
import { and, eq, isNull, sql, type Column, type SQL } from 'drizzle-orm';

import type { DatabaseReader } from './localDatabase';
import { documents } from './schema';
import { matchObjectsInBounds } from './spatialGrid';

export const IS_NOT_DELETED = eq(documents.deleted, false);

/** Like `inArray`, but binds one parameter for any number of `values`. */
export function matchAnyOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

export function parseDocument<T extends AnyDocument = AnyDocument>(row: {
  body: string;
}): T {
  return JSON.parse(row.body) as T;
}

/** The caller's `condition` must restrict the rows to the entity of `T`. */
export async function selectDocuments<T extends AnyDocument = AnyDocument>(
  reader: DatabaseReader,
  condition: SQL | undefined,
): Promise<T[]> {
  // `values` skips Drizzle's row mapping, which without a JIT costs more than the query.
  const rows = await reader.values<[string]>(
    reader.select({ body: documents.body }).from(documents).where(condition),
  );
  return rows.map(([body]) => parseDocument<T>({ body }));
}

/** Includes deleted documents, and omits unknown ids. The order is undefined. */
export function getDocuments(
  reader: DatabaseReader,
  ids: readonly string[],
): Promise<AnyDocument[]> {
  return selectDocuments(reader, matchAnyOf(documents.id, ids));
}

/** Returns a deleted document too. */
export async function getDocument<E extends Entity>(
  reader: DatabaseReader,
  entity: E,
  id: string,
): Promise<DocumentOf<E> | null> {
  const [document] = await selectDocuments(reader, eq(documents.id, id));
  return isEntity(document, entity) ? document : null;
}

/** With neither `regionId` nor `ownerIds`, only company-scoped documents match. */
export interface DocumentFilter {
  companyId?: string;
  regionId?: string;
  ownerIds?: readonly string[];
  includeDeleted?: boolean;
}

function matchLocation({ regionId, ownerIds }: DocumentFilter): SQL {
  if (!ownerIds) {
    return regionId
      ? eq(documents.regionId, regionId)
      : isNull(documents.regionId);
  }
  const isOwned = matchAnyOf(documents.ownerId, ownerIds);
  // The unary plus keeps SQLite from preferring the region's index.
  return regionId
    ? sql`${isOwned} AND +${documents.regionId} = ${regionId}`
    : isOwned;
}

export function listDocuments<E extends Entity>(
  reader: DatabaseReader,
  entity: E,
  filter: DocumentFilter = {},
): Promise<DocumentOf<E>[]> {
  return selectDocuments<DocumentOf<E>>(
    reader,
    and(
      matchLocation(filter),
      eq(documents.entity, entity),
      filter.companyId ? eq(documents.companyId, filter.companyId) : undefined,
      filter.includeDeleted ? undefined : IS_NOT_DELETED,
    ),
  );
}

export async function hasObjects(
  reader: DatabaseReader,
  regionId: string,
): Promise<boolean> {
  const rows = await reader
    .select({ id: documents.id })
    .from(documents)
    .where(
      and(
        eq(documents.regionId, regionId),
        eq(documents.entity, 'geoObject'),
        IS_NOT_DELETED,
      ),
    )
    .limit(1);
  return rows.length > 0;
}

/** Returns null unless the device knows `userId` as an active member. */
export async function getMemberActor(
  reader: DatabaseReader,
  companyId: string,
  userId: string,
): Promise<MemberActor | null> {
  const members = await listDocuments(reader, 'member', { companyId });
  const member = members.find(
    (candidate) => candidate.userId === userId && candidate.status === 'active',
  );
  const role = member && (await getDocument(reader, 'role', member.roleId));
  return role ? { kind: 'member', userId, role } : null;
}

export function createDocumentReader(
  reader: DatabaseReader,
  companyId: string,
): DocumentReader {
  return {
    getDocuments: async (ids) =>
      (await getDocuments(reader, ids)).filter(
        (document) => document.companyId === companyId,
      ),
    listByEntity: (entity) => listDocuments(reader, entity, { companyId }),
    listByOwner: (entity, ownerIds) =>
      listDocuments(reader, entity, { companyId, ownerIds }),
    listObjects: ({ regionId, type, bounds }) =>
      selectDocuments<GeoObject>(
        reader,
        and(
          matchObjectsInBounds(regionId, bounds),
          eq(documents.objectType, type),
          IS_NOT_DELETED,
        ),
      ),
    hasObjects: (regionId) => hasObjects(reader, regionId),
  };
}
