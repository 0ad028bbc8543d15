import { matchRejectedAttachments, updateAttachments } from './attachmentQueue';
import { deleteRejectedChangeSet, findRejectedEntry } from './changeQueue';
import { commitChangeSet } from './commitChangeSet';
import type { SyncContext } from './syncContext';
import { listChangeSetDocuments } from './syncQueries';

/** Commits a rejected change set's content as a new one, or queues files again. */
export async function retryRejectedItem(
  context: SyncContext,
  id: string,
): Promise<void> {
  const { database } = context;
  const entry = await database.read((reader) => findRejectedEntry(reader, id));
  if (!entry) {
    await database.write((transaction) =>
      updateAttachments(transaction, matchRejectedAttachments(id), {
        status: 'pending',
        error: null,
      }),
    );
    return;
  }
  const documents = await database.read((reader) =>
    listChangeSetDocuments(reader, id),
  );
  await commitChangeSet(context, entry.companyId, documents, {
    replacesChangeSetId: id,
  });
}

export function discardRejectedItem(
  { database }: SyncContext,
  id: string,
): Promise<void> {
  return database.write(async (transaction) => {
    if (await findRejectedEntry(transaction, id)) {
      await deleteRejectedChangeSet(transaction, id);
      return;
    }
    await updateAttachments(transaction, matchRejectedAttachments(id), {
      status: 'unreferenced',
    });
  });
}
