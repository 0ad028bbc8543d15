import type { DocumentDraft } from '../documents';
import type { ChangeSet } from './change-set';
import type { DocumentReader } from './document-reader';
import { getDocumentsById } from './memory-reader';

/** Bases each of `drafts` on the revision that is current in `reader`. */
export async function createChangeSet(
  reader: DocumentReader,
  drafts: DocumentDraft[],
  header: Omit<ChangeSet, 'changes'>,
): Promise<ChangeSet> {
  const currentById = await getDocumentsById(
    reader,
    drafts.map(({ id }) => id),
  );
  return {
    ...header,
    changes: drafts.map((document) => ({
      baseRev: currentById.get(document.id)?.rev ?? null,
      document,
    })),
  };
}
