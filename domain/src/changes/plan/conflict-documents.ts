import {
  documentContentSchema,
  type AnyDocument,
  type Conflict,
} from '../../documents';
import type { Lineage } from './lineage';
import type { Resolution } from './resolve-change';

interface ConflictContext {
  now: string;
  createId: () => string;
}

function serialiseContent(document: AnyDocument): string {
  return JSON.stringify(documentContentSchema.parse(document));
}

/** Returns the notice for the loser's author, or null if nobody lost anything. */
export function createConflict(
  { winner, loser }: Resolution,
  { now, createId }: ConflictContext,
): Conflict | null {
  if (
    !loser?.updatedBy ||
    serialiseContent(loser) === serialiseContent(winner)
  ) {
    return null;
  }
  const losingContent = documentContentSchema.parse(loser);
  if (losingContent.entity === 'conflict') {
    return null;
  }
  return {
    id: createId(),
    regionId: null,
    deleted: false,
    entity: 'conflict',
    userId: loser.updatedBy,
    documentId: loser.id,
    losingRev: loser.rev,
    winningRev: winner.rev,
    losingContent,
    companyId: loser.companyId,
    rev: createId(),
    createdBy: null,
    createdAt: now,
    updatedBy: null,
    updatedAt: now,
  };
}

/**
 * A notice is obsolete once its revision lives on in the current one, or in a
 * newer losing revision of the same author, which gets a notice of its own.
 */
export function isConflictObsolete(
  conflict: Conflict,
  { winner, loser }: Resolution,
  lineage: Lineage,
): boolean {
  const successors =
    loser?.updatedBy === conflict.userId ? [winner, loser] : [winner];
  return successors.some(({ id, rev }) =>
    lineage.getAncestry(id, rev).has(conflict.losingRev),
  );
}
