import { LIMITS } from '../limits';
import {
  hasPermission,
  PERMISSION_SUBJECTS,
  type RoleAccess,
} from '../permissions';
import { takePage, type PageEntry } from './paging';
import { PULL_HEADERS, type SyncPosition } from './sync-requests';

/** The documents of one scope that one member may read, in sequence order. */
export interface PullSource {
  listEntries(afterSequence: number, limit: number): Promise<PageEntry[]>;
  /** Returns the stored JSON texts. */
  listBodies(afterSequence: number, lastSequence: number): Promise<string[]>;
}

export interface PullPage extends SyncPosition {
  /** A JSON array of documents. */
  json: string;
  cursor: string;
  hasMore: boolean;
  isReset: boolean;
}

/** A cursor is valid only in the same database and for the same read permissions. */
function createCursorPrefix(epoch: string, role: RoleAccess): string {
  const fingerprint = PERMISSION_SUBJECTS.map((subject) =>
    hasPermission(role, subject, 'r') ? '1' : '0',
  ).join('');
  return `${epoch}.${fingerprint}.`;
}

/** Returns the cursor's sequence number, or null if the device has to start again. */
function decodeCursor(
  cursor: string,
  prefix: string,
  maxSequence: number,
): number | null {
  const digits = cursor.startsWith(prefix) ? cursor.slice(prefix.length) : '';
  return /^\d+$/.test(digits) && Number(digits) <= maxSequence
    ? Number(digits)
    : null;
}

/**
 * `position` must be read before `source` is. Every write up to its sequence
 * number is then visible, and the last page can move the cursor there.
 */
export async function readPullPage(
  source: PullSource,
  request: { cursor?: string; role: RoleAccess; position: SyncPosition },
): Promise<PullPage> {
  const { cursor, role, position } = request;
  const prefix = createCursorPrefix(position.epoch, role);
  const cursorSequence = cursor
    ? decodeCursor(cursor, prefix, position.sequence)
    : 0;
  const afterSequence = cursorSequence ?? 0;

  const { entries, hasMore: hasMoreEntries } = takePage(
    await source.listEntries(afterSequence, LIMITS.pullPageDocumentCount + 1),
    LIMITS.pullPageDocumentCount,
  );
  const lastSequence = entries.at(-1)?.sequence ?? afterSequence;
  const bodies =
    entries.length > 0
      ? await source.listBodies(afterSequence, lastSequence)
      : [];
  // A document written between both reads has moved behind this page. Without it
  // the page is not the last one, after which a device drops what it was not sent.
  const hasMore = hasMoreEntries || bodies.length < entries.length;
  const nextSequence = hasMore
    ? lastSequence
    : Math.max(lastSequence, position.sequence);
  return {
    ...position,
    json: `[${bodies.join(',')}]`,
    cursor: `${prefix}${nextSequence}`,
    hasMore,
    isReset: cursorSequence === null,
  };
}

export function createPullHeaders(page: PullPage): Record<string, string> {
  return {
    [PULL_HEADERS.cursor]: page.cursor,
    [PULL_HEADERS.hasMore]: String(page.hasMore),
    [PULL_HEADERS.isReset]: String(page.isReset),
    [PULL_HEADERS.epoch]: page.epoch,
    [PULL_HEADERS.sequence]: String(page.sequence),
  };
}
