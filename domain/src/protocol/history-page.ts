import { createLineage, type RevisionLink } from '../changes';
import type { AnyDocument } from '../documents';
import { DomainError } from '../errors';
import { canReadDocument, type MemberActor } from '../permissions';
import { takePage, type PageEntry } from './paging';

const HISTORY_PAGE_SIZE = 50;

export type RevisionEntry = RevisionLink & PageEntry;

/** The history of one document. */
export interface HistorySource {
  getCurrent(): Promise<AnyDocument | null>;
  /** Lists all revisions, the latest arrival first. */
  listEntries(): Promise<RevisionEntry[]>;
  /** Returns the document as it was at each of `revs`, in any order. */
  listDocuments(revs: string[]): Promise<AnyDocument[]>;
}

export interface Revision {
  rev: string;
  baseRev: string | null;
  isCurrent: boolean;
  /** The current revision does not descend from this one. */
  isLosing: boolean;
  document: AnyDocument;
}

export interface HistoryPage {
  revisions: Revision[];
  nextCursor: string | null;
}

export async function readHistoryPage(
  source: HistorySource,
  { actor, cursor }: { actor: MemberActor; cursor?: string },
): Promise<HistoryPage> {
  const current = await source.getCurrent();
  if (!current) {
    throw new DomainError('NOT_FOUND');
  }
  if (!canReadDocument(actor, current)) {
    throw new DomainError('PERMISSION_DENIED', { documentId: current.id });
  }
  const allEntries = await source.listEntries();
  const ancestry = createLineage(allEntries).getAncestry(
    current.id,
    current.rev,
  );
  const { entries, hasMore } = takePage(
    allEntries.filter(({ sequence }) => !cursor || sequence < Number(cursor)),
    HISTORY_PAGE_SIZE,
  );
  const documents = await source.listDocuments(entries.map(({ rev }) => rev));
  return {
    revisions: entries.flatMap(({ rev, baseRev }) =>
      documents
        .filter((document) => document.rev === rev)
        .map((document) => ({
          rev,
          baseRev,
          isCurrent: rev === current.rev,
          isLosing: !ancestry.has(rev),
          document,
        })),
    ),
    nextCursor: hasMore ? String(entries.at(-1)?.sequence) : null,
  };
}
