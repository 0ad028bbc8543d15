import { isContractLocked } from '../../contracts';
import { isEntity, type AnyDocument } from '../../documents';
import type { DocumentChange } from '../change-set';
import type { Lineage } from './lineage';

export interface Resolution {
  change: DocumentChange;
  /** The revision that is current afterwards. */
  winner: AnyDocument;
  /** The revision that was defeated, as opposed to built upon. */
  loser: AnyDocument | null;
}

/** True if somebody else wrote the document since the writer last saw it. */
export function isConcurrent({ baseRev, previous }: DocumentChange): boolean {
  return previous !== null && previous.rev !== baseRev;
}

/**
 * Decides between two concurrent revisions: the later edit wins, whichever
 * arrived first. Contracts are stricter: a signed or void one is never replaced,
 * and a signature replaces any other revision.
 */
function doesIncomingWin(stored: AnyDocument, incoming: AnyDocument): boolean {
  if (isEntity(stored, 'contract') && isContractLocked(stored)) {
    return false;
  }
  if (isEntity(incoming, 'contract') && incoming.status === 'signed') {
    return true;
  }
  if (incoming.updatedAt !== stored.updatedAt) {
    return incoming.updatedAt > stored.updatedAt;
  }
  return incoming.rev > stored.rev;
}

export function resolveChange(
  change: DocumentChange,
  lineage: Lineage,
): Resolution {
  const { previous: stored, next: incoming } = change;
  if (stored === null || !isConcurrent(change)) {
    return { change, winner: incoming, loser: null };
  }
  // After a database restore, devices push again in any order, so a revision
  // can arrive later than one that was made on top of it.
  if (lineage.getAncestry(stored.id, stored.rev).has(incoming.rev)) {
    return { change, winner: stored, loser: null };
  }
  return doesIncomingWin(stored, incoming)
    ? { change, winner: incoming, loser: stored }
    : { change, winner: stored, loser: incoming };
}
