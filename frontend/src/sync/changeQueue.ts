import {
  DomainError,
  LIMITS,
  type AnyDocument,
  type ChangeSet,
  type Violation,
} from '@standbook/domain';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';

import {
  changeSets,
  matchAnyOf,
  parseDocument,
  revisions,
  type DatabaseReader,
  type Transaction,
} from '../database';
import { unlinkAttachments } from './attachmentQueue';
import { matchChangeSetStatus, setRevisionsQueued } from './queuedRevisions';

/** Small enough to get through on a weak signal. A larger change set goes alone. */
const BATCH_BYTES = 512 * 1024;
const BATCH_CHANGE_SET_COUNT = 100;

export type QueueEntry = typeof changeSets.$inferSelect;

export function toViolation({ code, details }: DomainError): Violation {
  return { ...details, code };
}

/** Returns the oldest change sets that match `condition` and fit one push. */
export async function listNextBatch(
  reader: DatabaseReader,
  condition: SQL | undefined,
): Promise<QueueEntry[]> {
  const entries = await reader
    .select()
    .from(changeSets)
    .where(condition)
    .orderBy(changeSets.position)
    .limit(BATCH_CHANGE_SET_COUNT);
  let byteCount = 0;
  let documentCount = 0;
  return entries.filter((entry, index) => {
    byteCount += entry.byteCount;
    documentCount += entry.documentCount;
    return (
      index === 0 ||
      (byteCount <= BATCH_BYTES &&
        documentCount <= LIMITS.changeSetDocumentCount)
    );
  });
}

export type StoredChangeSet = Omit<ChangeSet, 'changes'> & {
  changes: { baseRev: string | null; document: AnyDocument }[];
};

export async function loadChangeSets(
  reader: DatabaseReader,
  entries: QueueEntry[],
): Promise<StoredChangeSet[]> {
  const changeSetById = new Map<string, StoredChangeSet>(
    entries.map(({ id, editedAt }) => [id, { id, editedAt, changes: [] }]),
  );
  const rows = await reader
    .select()
    .from(revisions)
    .where(matchAnyOf(revisions.changeSetId, [...changeSetById.keys()]))
    .orderBy(revisions.position);
  for (const row of rows) {
    changeSetById
      .get(row.changeSetId)
      ?.changes.push({ baseRev: row.baseRev, document: parseDocument(row) });
  }
  return [...changeSetById.values()];
}

/** The revisions stay queued until a later pull of their scope has ended. */
export async function markChangeSetsApplied(
  transaction: Transaction,
  changeSetIds: string[],
  appliedAt: number,
): Promise<void> {
  await transaction
    .update(changeSets)
    .set({ status: 'applied', appliedAt, isReplay: false, error: null })
    .where(matchAnyOf(changeSets.id, changeSetIds));
  transaction.markChanged(['syncState']);
}

export async function markChangeSetsRejected(
  transaction: Transaction,
  changeSetIds: string[],
  error: Violation,
): Promise<void> {
  await transaction
    .update(changeSets)
    .set({ status: 'rejected', error })
    .where(matchAnyOf(changeSets.id, changeSetIds));
  await setRevisionsQueued(
    transaction,
    matchAnyOf(revisions.changeSetId, changeSetIds),
    false,
  );
  transaction.markChanged(['syncState']);
}

/**
 * For a change set that the server has no record of: it could not reject the
 * change sets built on top of it, which repeat its content.
 */
export async function rejectWithDependents(
  transaction: Transaction,
  changeSetIds: string[],
  error: Violation,
): Promise<void> {
  await markChangeSetsRejected(transaction, changeSetIds, error);
  // Another device's replay cannot resolve this rejection.
  await transaction
    .update(changeSets)
    .set({ isReplay: false })
    .where(matchAnyOf(changeSets.id, changeSetIds));
  const dependents = await transaction
    .selectDistinct({ id: revisions.changeSetId })
    .from(revisions)
    .where(
      and(
        matchAnyOf(revisions.baseRev, changeSetIds),
        matchChangeSetStatus('pending'),
      ),
    );
  if (dependents.length > 0) {
    await rejectWithDependents(
      transaction,
      dependents.map(({ id }) => id),
      { code: 'BASE_REVISION_REJECTED' },
    );
  }
}

export async function findRejectedEntry(
  reader: DatabaseReader,
  id: string,
): Promise<QueueEntry | null> {
  const [entry] = await reader
    .select()
    .from(changeSets)
    .where(and(eq(changeSets.id, id), eq(changeSets.status, 'rejected')));
  return entry ?? null;
}

export async function deleteRejectedChangeSet(
  transaction: Transaction,
  id: string,
): Promise<void> {
  if (!(await findRejectedEntry(transaction, id))) {
    throw new DomainError('NOT_FOUND', { changeSetId: id });
  }
  await transaction.delete(changeSets).where(eq(changeSets.id, id));
  await unlinkAttachments(transaction, id);
  transaction.markChanged(['syncState']);
}

/** Deletes the confirmed change sets that were applied before `cutoffTime`. */
export async function pruneChangeSets(
  transaction: Transaction,
  cutoffTime: number,
): Promise<void> {
  await transaction
    .delete(changeSets)
    .where(
      and(
        eq(changeSets.status, 'applied'),
        lt(changeSets.appliedAt, cutoffTime),
        sql`${changeSets.id} NOT IN (SELECT change_set_id FROM revisions WHERE is_queued = 1)`,
      ),
    );
}
