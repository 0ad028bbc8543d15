import {
  getActiveForestHa,
  getOwnerId,
  getPermissionSubject,
  isEntity,
  listReadableSubjects,
  toHundredths,
  type AnyDocument,
  type DocumentOf,
  type DocumentReader,
  type Entity,
  type MemberActor,
} from '@standbook/domain';
import { and, eq, gte, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';
import { upsertRows } from '../database/bulk-insert';
import type { Executor, Transaction } from '../database/database';
import { documents } from '../database/schema';

type DocumentRow = typeof documents.$inferInsert;

export function parseBody<Document extends AnyDocument = AnyDocument>({
  body,
}: {
  body: string;
}): Document {
  return JSON.parse(body) as Document;
}

export function serialiseBody(document: AnyDocument): {
  body: string;
  sizeBytes: number;
} {
  const body = JSON.stringify(document);
  return { body, sizeBytes: Buffer.byteLength(body) };
}

function toDocumentRow(document: AnyDocument, sequence: number): DocumentRow {
  const object = isEntity(document, 'geoObject') ? document : null;
  const conflict = isEntity(document, 'conflict') ? document : null;
  const [west, south, east, north] = object?.bounds ?? [];
  return {
    companyId: document.companyId,
    id: document.id,
    sequence,
    entity: document.entity,
    regionId: document.regionId,
    ownerId: getOwnerId(document),
    subject: getPermissionSubject(conflict?.losingContent ?? document),
    recipientId: conflict?.userId,
    deleted: document.deleted,
    west,
    south,
    east,
    north,
    activeForestHundredths: object
      ? toHundredths(getActiveForestHa(object))
      : 0,
    ...serialiseBody(document),
  };
}

/** The SQL form of `canReadDocument`. */
export function matchReadable({ userId, role }: MemberActor): SQL | undefined {
  return and(
    or(
      isNull(documents.subject),
      inArray(documents.subject, listReadableSubjects(role)),
    ),
    or(isNull(documents.recipientId), eq(documents.recipientId, userId)),
  );
}

/** Only `applyChangeSet` calls this. */
export async function upsertDocuments(
  transaction: Transaction,
  newDocuments: AnyDocument[],
  firstSequence: number,
): Promise<void> {
  const rows = newDocuments.map((document, index) =>
    toDocumentRow(document, firstSequence + index),
  );
  await upsertRows(transaction, documents, rows);
}

async function selectDocuments<Document extends AnyDocument>(
  executor: Executor,
  companyId: string,
  ...conditions: SQL[]
): Promise<Document[]> {
  const rows = await executor
    .select({ body: documents.body })
    .from(documents)
    .where(and(eq(documents.companyId, companyId), ...conditions));
  return rows.map((row) => parseBody<Document>(row));
}

/** Also finds a deleted document. */
export async function findDocument(
  executor: Executor,
  companyId: string,
  id: string,
): Promise<AnyDocument | null> {
  const [document] = await selectDocuments(
    executor,
    companyId,
    eq(documents.id, id),
  );
  return document ?? null;
}

/** Includes the dismissed conflicts. */
export function listAllConflicts(
  executor: Executor,
  companyId: string,
): Promise<DocumentOf<'conflict'>[]> {
  return selectDocuments(executor, companyId, eq(documents.entity, 'conflict'));
}

function matchExisting(entity: Entity): SQL[] {
  return [eq(documents.entity, entity), eq(documents.deleted, false)];
}

export function createDocumentReader(
  executor: Executor,
  companyId: string,
): DocumentReader {
  function listExisting<E extends Entity>(
    entity: E,
    ...conditions: SQL[]
  ): Promise<DocumentOf<E>[]> {
    return selectDocuments(
      executor,
      companyId,
      ...matchExisting(entity),
      ...conditions,
    );
  }

  return {
    getDocuments: (ids) =>
      selectDocuments(executor, companyId, inArray(documents.id, ids)),
    listByEntity: (entity) => listExisting(entity),
    listByOwner: (entity, ownerIds) =>
      listExisting(entity, inArray(documents.ownerId, ownerIds)),
    listObjects: ({ regionId, type, bounds: [west, south, east, north] }) =>
      listExisting(
        'geoObject',
        eq(documents.regionId, regionId),
        eq(documents.subject, type),
        lte(documents.west, east),
        gte(documents.east, west),
        lte(documents.south, north),
        gte(documents.north, south),
      ),
    async hasObjects(regionId) {
      const rows = await executor
        .select({ id: documents.id })
        .from(documents)
        .where(
          and(
            eq(documents.companyId, companyId),
            eq(documents.regionId, regionId),
            ...matchExisting('geoObject'),
          ),
        )
        .limit(1);
      return rows.length > 0;
    },
  };
}
