import type { DocumentChange } from '@standbook/domain';

import { createFieldUpdate, type DocumentEdit } from '../sync';

/** Reverts only the fields that `changes` set, and deletes what they created. */
export function createUndoEdits(changes: DocumentChange[]): DocumentEdit[] {
  return changes.map(({ previous, next }) =>
    createFieldUpdate(next, previous ?? { ...next, deleted: true }),
  );
}
