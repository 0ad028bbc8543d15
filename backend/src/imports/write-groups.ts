import {
  checkChangeSet,
  createChangeSet,
  DomainError,
  LIMITS,
  type ChangeSet,
  type DocumentChange,
  type DocumentDraft,
  type DocumentReader,
  type MemberActor,
  type WriteContext,
} from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import { applyChangeSet } from '../documents/apply-change-set';
import {
  runWithSavepoint,
  type CompanyTransaction,
} from '../documents/company-transaction';
import { createDocumentReader } from '../documents/documents.repository';

/** Writes `drafts` as one change set. Throws a `DomainError` if it is rejected. */
export type DraftWriter = (
  drafts: DocumentDraft[],
) => Promise<DocumentChange[]>;

export type GroupResult = DocumentChange[] | DomainError;

function buildChangeSet(
  reader: DocumentReader,
  drafts: DocumentDraft[],
): Promise<ChangeSet> {
  return createChangeSet(reader, drafts, {
    id: randomUUID(),
    editedAt: new Date().toISOString(),
  });
}

export function createMemberWriter(
  transaction: CompanyTransaction,
  actor: MemberActor,
): DraftWriter {
  return (drafts) =>
    runWithSavepoint(transaction, async (savepoint) => {
      const reader = createDocumentReader(
        savepoint.executor,
        savepoint.companyId,
      );
      return applyChangeSet(
        savepoint,
        actor,
        await buildChangeSet(reader, drafts),
      );
    });
}

/** Runs the checks of a write and stores nothing. */
export function createDryRunWriter(context: WriteContext): DraftWriter {
  return async (drafts) =>
    checkChangeSet(await buildChangeSet(context.reader, drafts), context);
}

async function tryWrite(
  drafts: DocumentDraft[],
  write: DraftWriter,
): Promise<GroupResult> {
  try {
    return await write(drafts);
  } catch (error) {
    if (error instanceof DomainError) return error;
    throw error;
  }
}

/**
 * Writes each group of drafts entirely or not at all, in as few change sets as
 * possible. A rejected change set is halved until the offending groups stand alone.
 */
export async function writeGroups(
  groups: DocumentDraft[][],
  write: DraftWriter,
): Promise<GroupResult[]> {
  if (groups.length === 0) return [];
  const drafts = groups.flat();
  if (groups.length === 1) return [await tryWrite(drafts, write)];

  if (drafts.length <= LIMITS.changeSetDocumentCount) {
    const result = await tryWrite(drafts, write);
    if (!(result instanceof DomainError)) {
      const changesById = new Map(
        result.map((change) => [change.next.id, change]),
      );
      return groups.map((group) =>
        group.flatMap(({ id }) => changesById.get(id) ?? []),
      );
    }
  }
  const middleIndex = Math.ceil(groups.length / 2);
  return [
    ...(await writeGroups(groups.slice(0, middleIndex), write)),
    ...(await writeGroups(groups.slice(middleIndex), write)),
  ];
}
