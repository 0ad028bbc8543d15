import type {
  AnyDocument,
  DocumentChange,
  RevisionEntry,
} from '@standbook/domain';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { upsertRows } from '../database/bulk-insert';
import type { Executor, Transaction } from '../database/database';
import { documents, revisions } from '../database/schema';
import { parseBody, serialiseBody } from './documents.repository';

export async function insertRevisions(
  transaction: Transaction,
  changes: DocumentChange[],
  sequence: number,
): Promise<void> {
  const rows = changes.map(({ baseRev, next }) => ({
    companyId: next.companyId,
    documentId: next.id,
    sequence,
    rev: next.rev,
    baseRev,
    ...serialiseBody(next),
  }));
  await upsertRows(transaction, revisions, rows);
}

/** Like `insertRevisions` for changes that are stored as current, without sending their bodies again. */
export async function copyRevisions(
  transaction: Transaction,
  companyId: string,
  changes: DocumentChange[],
  sequence: number,
): Promise<void> {
  const rev = changes[0]?.next.rev;
  if (!rev) return;
  const ids = sql.param(changes.map(({ next }) => next.id));
  const baseRevs = sql.param(changes.map(({ baseRev }) => baseRev));
  await transaction.execute(sql`
    INSERT INTO ${revisions} (company_id, document_id, sequence, rev, base_rev, size_bytes, body)
    SELECT company_id, id, ${sequence}, ${rev}, elt(field(id, ${ids}), ${baseRevs}), size_bytes, body
    FROM ${documents} FORCE INDEX (PRIMARY)
    WHERE company_id = ${companyId} AND id IN (${ids})`);
}

/** Lists the latest arrival first. */
export function listRevisionEntries(
  executor: Executor,
  companyId: string,
  documentIds: string[],
): Promise<RevisionEntry[]> {
  const { documentId, rev, baseRev, sequence, sizeBytes } = revisions;
  return executor
    .select({ documentId, rev, baseRev, sequence, sizeBytes })
    .from(revisions)
    .where(
      and(eq(revisions.companyId, companyId), inArray(documentId, documentIds)),
    )
    .orderBy(desc(sequence));
}

export async function listRevisionDocuments(
  executor: Executor,
  companyId: string,
  documentId: string,
  revs: string[],
): Promise<AnyDocument[]> {
  const rows = await executor
    .select({ body: revisions.body })
    .from(revisions)
    .where(
      and(
        eq(revisions.companyId, companyId),
        eq(revisions.documentId, documentId),
        inArray(revisions.rev, revs),
      ),
    );
  return rows.map((row) => parseBody(row));
}

/** The one exception to immutable history, for erasing personal data. */
export async function rewriteRevisions(
  transaction: Transaction,
  companyId: string,
  documentId: string,
  rewriteDocument: (document: AnyDocument) => AnyDocument,
): Promise<void> {
  const matchDocument = and(
    eq(revisions.companyId, companyId),
    eq(revisions.documentId, documentId),
  );
  const rows = await transaction.select().from(revisions).where(matchDocument);
  for (const row of rows) {
    await transaction
      .update(revisions)
      .set(serialiseBody(rewriteDocument(parseBody(row))))
      .where(and(matchDocument, eq(revisions.sequence, row.sequence)));
  }
}
