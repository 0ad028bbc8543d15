import {
  createChangeSet,
  planWrite,
  type Actor,
  type DocumentChange,
  type DocumentDraft,
  type HistoryReader,
  type WritePlan,
} from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import { verifySignatures } from '../contracts/verify-signatures';
import {
  insertChangeSetResult,
  listChangeSetResults,
} from './change-set-results.repository';
import type { CompanyTransaction } from './company-transaction';
import { allocateSequences } from './counters.repository';
import { createDocumentReader, upsertDocuments } from './documents.repository';
import {
  copyRevisions,
  insertRevisions,
  listRevisionEntries,
} from './revisions.repository';

function createHistoryReader(transaction: CompanyTransaction): HistoryReader {
  return {
    listRevisionLinks: (documentIds) =>
      listRevisionEntries(
        transaction.executor,
        transaction.companyId,
        documentIds,
      ),
    async filterRejected(changeSetIds) {
      const results = await listChangeSetResults(transaction, changeSetIds);
      return results
        .filter(({ error }) => error)
        .map(({ changeSetId }) => changeSetId);
    },
  };
}

async function storePlan(
  transaction: CompanyTransaction,
  plan: WritePlan,
): Promise<void> {
  const { executor, companyId } = transaction;
  // A change set that loses entirely still needs a number, to order its revisions.
  const sequenceCount = Math.max(plan.documents.length, 1);
  const firstSequence = await allocateSequences(
    executor,
    companyId,
    sequenceCount,
  );
  await upsertDocuments(executor, plan.documents, firstSequence);
  const storedDocuments = new Set(plan.documents);
  const isStored = ({ next }: DocumentChange): boolean =>
    storedDocuments.has(next);
  await copyRevisions(
    executor,
    companyId,
    plan.revisions.filter(isStored),
    firstSequence,
  );
  await insertRevisions(
    executor,
    plan.revisions.filter((change) => !isStored(change)),
    firstSequence,
  );
  await insertChangeSetResult(transaction, {
    changeSetId: plan.changeSetId,
    error: null,
  });
}

/**
 * The only write path for documents. Validates `changeSet`, stores it and returns
 * the changes that became current. Throws a `DomainError` if it is rejected.
 */
export async function applyChangeSet(
  transaction: CompanyTransaction,
  actor: Actor,
  changeSet: unknown,
): Promise<DocumentChange[]> {
  const { context, executor, companyId } = transaction;
  const plan = await planWrite(changeSet, {
    companyId,
    actor,
    reader: createDocumentReader(executor, companyId),
    history: createHistoryReader(transaction),
    now: new Date().toISOString(),
    createId: randomUUID,
  });
  await verifySignatures(transaction, plan.revisions);
  await storePlan(transaction, plan);
  for (const listener of context.writeListeners) {
    await listener(transaction, plan.appliedChanges, actor);
  }
  return plan.appliedChanges;
}

/**
 * Writes up to 500 `drafts` on top of their current revisions, as the server
 * itself: rules apply, permissions do not. `userId` is recorded as the author.
 */
export async function writeDocuments(
  transaction: CompanyTransaction,
  drafts: DocumentDraft[],
  userId: string | null = null,
): Promise<DocumentChange[]> {
  const reader = createDocumentReader(
    transaction.executor,
    transaction.companyId,
  );
  const changeSet = await createChangeSet(reader, drafts, {
    id: randomUUID(),
    editedAt: new Date().toISOString(),
  });
  return applyChangeSet(transaction, { kind: 'system', userId }, changeSet);
}
