import {
  DomainError,
  type AnyDocument,
  type DocumentDraft,
} from '@standbook/domain';
import type { AppContext } from '../context';
import type { CompanyTransaction } from '../documents/company-transaction';
import { createDocumentReader } from '../documents/documents.repository';
import { getCompanyAccess } from '../members/memberships.service';
import { runImportTransaction } from './import-transaction';
import {
  listBaseRevisions,
  popBatch,
  updateImport,
  type FeatureWrite,
  type ImportRecord,
} from './imports.repository';
import { createMemberWriter, writeGroups } from './write-groups';

type DocumentsById = Map<string, AnyDocument>;

function indexById(documents: AnyDocument[]): DocumentsById {
  return new Map(documents.map((document) => [document.id, document]));
}

/** Returns null if somebody has edited one of the documents since, so that their work stays. */
function createRevertDrafts(
  write: FeatureWrite,
  currentById: DocumentsById,
  previousById: DocumentsById,
): DocumentDraft[] | null {
  const [object] = write;
  const isNew = object?.baseRev === null;
  if (isNew && currentById.get(object.id)?.deleted) return [];
  if (write.some(({ id, rev }) => currentById.get(id)?.rev !== rev))
    return null;

  // The land uses of a deleted parcel stay, so that restoring it brings them back.
  return (isNew ? [object] : write).flatMap(({ id }) => {
    const current = currentById.get(id);
    return (
      previousById.get(id) ?? (current ? { ...current, deleted: true } : [])
    );
  });
}

/** Returns false once no batch is left. */
async function revertBatch(
  transaction: CompanyTransaction,
  record: ImportRecord,
  userId: string,
): Promise<boolean> {
  const { executor, companyId } = transaction;
  if (record.status !== 'undoing') return false;
  const writes = await popBatch(executor, record.id);
  if (!writes) {
    await updateImport(executor, { ...record, status: 'undone' });
    return false;
  }

  const { actor } = await getCompanyAccess(executor, userId, companyId);
  const revisions = writes.flat();
  const currentById = indexById(
    await createDocumentReader(executor, companyId).getDocuments(
      revisions.map(({ id }) => id),
    ),
  );
  const previousById = indexById(
    await listBaseRevisions(executor, companyId, revisions),
  );
  const groups = writes
    .map((write) => createRevertDrafts(write, currentById, previousById))
    .filter((drafts) => drafts !== null);
  const results = await writeGroups(
    groups.filter((drafts) => drafts.length > 0),
    createMemberWriter(transaction, actor),
  );
  const revertedCount =
    groups.length -
    results.filter((result) => result instanceof DomainError).length;
  await updateImport(executor, {
    ...record,
    revertedCount: record.revertedCount + revertedCount,
    keptCount: record.keptCount + writes.length - revertedCount,
  });
  return true;
}

/** Deletes what the import stored and restores what it updated, newest first. */
export async function undoImport(
  context: AppContext,
  importId: string,
  userId: string,
): Promise<void> {
  let hasMoreBatches = true;
  while (hasMoreBatches) {
    hasMoreBatches = await runImportTransaction(
      context,
      importId,
      (transaction, record) => revertBatch(transaction, record, userId),
    );
  }
}
