import {
  splitIntoPages,
  type AnyDocument,
  type Entity,
  type ListedObject,
  type MemberActor,
  type ObjectType,
  type PermissionSubject,
} from '@standbook/domain';
import {
  and,
  count,
  eq,
  inArray,
  isNull,
  or,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/mysql-core';
import type { Executor } from '../database/database';
import { documents } from '../database/schema';
import { matchReadable } from '../documents/documents.repository';
import type { ReportTexts } from './report-texts';

const ROW_PAGE_SIZE = 100;
const TARGET_PAGE_SIZE = 1000;
const SORT_KEY_LENGTH = 160;

const ownerDocuments = alias(documents, 'owner_documents');

const IS_OWNER = and(
  eq(ownerDocuments.companyId, documents.companyId),
  eq(ownerDocuments.id, documents.ownerId),
);

type SheetKey = keyof ReportTexts['sheet'];

export type RowSource = {
  /** The field that orders the rows within one owning object. */
  sortField: string;
} & (
  | { entity: 'geoObject'; subject: ObjectType }
  | { entity: Entity & SheetKey; subject: PermissionSubject }
);

export type RowQuery = RowSource & { companyId: string; regionIds: string[] };

export type Target = Pick<ListedObject, 'name' | 'sortKey' | 'areaHa'>;

/** Objects have no geometry here. */
export interface StoredRow<Document = AnyDocument> {
  document: Document;
  /** The object that `OWNER_FIELD_BY_ENTITY` names. */
  ownerObject: ListedObject | null;
}

function selectWithoutGeometry<Body extends string | null>(
  body: Column,
): SQL<Body> {
  return sql<Body>`cast(json_remove(${body}, '$.geometry') as char)`;
}

/** Truncated, because MySQL sizes its sort buffer by the declared length. */
function selectSortKey(body: Column, field: string): SQL {
  return sql`left(json_unquote(json_extract(${body}, ${`$.${field}`})), ${sql.raw(String(SORT_KEY_LENGTH))})`;
}

function matchRows({
  companyId,
  regionIds,
  entity,
  subject,
}: RowQuery): SQL | undefined {
  // An object outlives its parent; any other row is hidden with its owner.
  const hasVisibleOwner = or(
    isNull(ownerDocuments.id),
    eq(ownerDocuments.deleted, false),
  );
  return and(
    eq(documents.companyId, companyId),
    eq(documents.entity, entity),
    inArray(documents.regionId, regionIds),
    eq(documents.subject, subject),
    eq(documents.deleted, false),
    entity === 'geoObject' ? undefined : hasVisibleOwner,
  );
}

export async function countRows(
  executor: Executor,
  query: RowQuery,
): Promise<number> {
  const [row] = await executor
    .select({ rowCount: count() })
    .from(documents)
    .leftJoin(ownerDocuments, IS_OWNER)
    .where(matchRows(query));
  return row?.rowCount ?? 0;
}

async function listSortedIds(
  executor: Executor,
  query: RowQuery,
): Promise<string[]> {
  const ownerOrder =
    query.entity === 'geoObject'
      ? []
      : [selectSortKey(ownerDocuments.body, 'sortKey'), documents.ownerId];
  const rows = await executor
    .select({ id: documents.id })
    .from(documents)
    .leftJoin(ownerDocuments, IS_OWNER)
    .where(matchRows(query))
    .orderBy(
      ...ownerOrder,
      selectSortKey(documents.body, query.sortField),
      documents.id,
    );
  return rows.map(({ id }) => id);
}

async function getRows(
  executor: Executor,
  companyId: string,
  ids: string[],
): Promise<StoredRow[]> {
  const rows = await executor
    .select({
      id: documents.id,
      body: selectWithoutGeometry<string>(documents.body),
      ownerBody: selectWithoutGeometry<string | null>(ownerDocuments.body),
    })
    .from(documents)
    .leftJoin(ownerDocuments, IS_OWNER)
    .where(and(eq(documents.companyId, companyId), inArray(documents.id, ids)));
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids
    .flatMap((id) => rowsById.get(id) ?? [])
    .map(({ body, ownerBody }) => ({
      document: JSON.parse(body) as AnyDocument,
      ownerObject: ownerBody ? (JSON.parse(ownerBody) as ListedObject) : null,
    }));
}

/** Yields region by region. Holds one region's ids and one page of documents at a time. */
export async function* iterateRowPages(
  executor: Executor,
  query: RowQuery,
): AsyncGenerator<StoredRow[]> {
  for (const regionId of query.regionIds) {
    const ids = await listSortedIds(executor, {
      ...query,
      regionIds: [regionId],
    });
    for (const pageIds of splitIntoPages(ids, ROW_PAGE_SIZE)) {
      yield await getRows(executor, query.companyId, pageIds);
    }
  }
}

/** Omits deleted objects and those that `actor` may not read. */
export async function getReadableTargets(
  executor: Executor,
  { companyId, actor }: { companyId: string; actor: MemberActor },
  ids: string[],
): Promise<Map<string, Target>> {
  const targetsById = new Map<string, Target>();
  for (const pageIds of splitIntoPages(ids, TARGET_PAGE_SIZE)) {
    const rows = await executor
      .select({ body: selectWithoutGeometry<string>(documents.body) })
      .from(documents)
      .where(
        and(
          eq(documents.companyId, companyId),
          inArray(documents.id, pageIds),
          eq(documents.deleted, false),
          matchReadable(actor),
        ),
      );
    for (const row of rows) {
      const { id, name, sortKey, areaHa } = JSON.parse(
        row.body,
      ) as ListedObject;
      targetsById.set(id, { name, sortKey, areaHa });
    }
  }
  return targetsById;
}
