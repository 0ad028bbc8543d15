import {
  checkChangeSet,
  DomainError,
  getDocumentsById,
  LIMITS,
  type DocumentChange,
  type DocumentDraft,
  type DocumentReader,
} from '@standbook/domain';

import {
  changeSets,
  createDocumentReader,
  getMemberActor,
  revisions,
  type Transaction,
} from '../database';
import { linkAttachments } from './attachmentQueue';
import { deleteRejectedChangeSet } from './changeQueue';
import type { DocumentEdit } from './documentEdit';
import { refreshShownDocuments } from './queuedRevisions';
import { addScopesForChanges } from './scopes';
import { countUtf8Bytes, splitDrafts } from './splitDrafts';
import type { SyncContext } from './syncContext';
import type { CommitOptions } from './types';

/** The bytes that a push adds around each document, rounded up. */
const ENVELOPE_BYTES = 300;

interface ChangeSetHeader {
  id: string;
  companyId: string;
  editedAt: string;
}

async function resolveEdits(
  reader: DocumentReader,
  edits: DocumentEdit[],
): Promise<DocumentDraft[]> {
  const currentById = await getDocumentsById(
    reader,
    edits.filter((edit) => 'update' in edit).map(({ id }) => id),
  );
  return edits.map((edit) => {
    if (!('update' in edit)) {
      return edit;
    }
    const current = currentById.get(edit.id);
    if (!current) {
      throw new DomainError('NOT_FOUND', { documentId: edit.id });
    }
    return edit.update(current);
  });
}

async function enqueueChanges(
  transaction: Transaction,
  header: ChangeSetHeader,
  changes: DocumentChange[],
): Promise<void> {
  const rows = changes.map(({ previous, next }) => ({
    changeSetId: header.id,
    documentId: next.id,
    scopeId: next.regionId ?? next.companyId,
    baseRev: previous?.rev ?? null,
    isQueued: true,
    body: JSON.stringify(next),
  }));
  const byteCount = rows.reduce(
    (sum, { body }) => sum + countUtf8Bytes(body) + ENVELOPE_BYTES,
    0,
  );
  if (byteCount > LIMITS.pushBodyBytes) {
    throw new DomainError('PAYLOAD_TOO_LARGE');
  }
  await transaction.insert(changeSets).values({
    ...header,
    status: 'pending',
    documentCount: rows.length,
    byteCount,
  });
  await transaction.insert(revisions).values(rows);
  await refreshShownDocuments(
    transaction,
    rows.map(({ documentId }) => documentId),
  );
  await addScopesForChanges(transaction, changes);
  await linkAttachments(transaction, header.id, changes);
  transaction.markChanged(['syncState']);
}

/** All change sets of a split action are saved in one transaction, or none. */
export function commitChangeSet(
  { database, userId, crypto, clock }: SyncContext,
  companyId: string,
  edits: DocumentEdit[],
  { replacesChangeSetId }: CommitOptions = {},
): Promise<DocumentChange[]> {
  return database.write(async (transaction) => {
    const actor = await getMemberActor(transaction, companyId, userId);
    if (!actor) {
      throw new DomainError('NOT_A_MEMBER');
    }
    if (replacesChangeSetId) {
      await deleteRejectedChangeSet(transaction, replacesChangeSetId);
    }
    const reader = createDocumentReader(transaction, companyId);
    const editedAt = new Date(clock.getTime()).toISOString();
    const allChanges: DocumentChange[] = [];
    for (const drafts of splitDrafts(await resolveEdits(reader, edits))) {
      const id = crypto.createUuid();
      const currentById = await getDocumentsById(
        reader,
        drafts.map((draft) => draft.id),
      );
      const changes = await checkChangeSet(
        {
          id,
          editedAt,
          changes: drafts.map((document) => ({
            baseRev: currentById.get(document.id)?.rev ?? null,
            document,
          })),
        },
        { companyId, actor, reader },
      );
      await enqueueChanges(transaction, { id, companyId, editedAt }, changes);
      allChanges.push(...changes);
    }
    return allChanges;
  });
}
