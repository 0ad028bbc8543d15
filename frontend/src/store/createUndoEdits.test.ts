import type {
  AnyDocument,
  DocumentChange,
  DocumentDraft,
} from '@standbook/domain';
import { buildObject } from '@standbook/domain/src/testing';

import type { DocumentUpdate } from '../sync';
import { createUndoEdits } from './createUndoEdits';

const stand = buildObject({ name: '12 a' });

function undoChange(
  change: Omit<DocumentChange, 'baseRev'>,
  current: AnyDocument,
): DocumentDraft {
  const [edit] = createUndoEdits([{ ...change, baseRev: null }]);
  return (edit as DocumentUpdate).update(current);
}

describe('createUndoEdits', () => {
  it('deletes a created document', () => {
    expect(undoChange({ previous: null, next: stand }, stand).deleted).toBe(
      true,
    );
  });

  it('restores a deleted document', () => {
    const next = { ...stand, deleted: true };

    expect(undoChange({ previous: stand, next }, next).deleted).toBe(false);
  });

  it('keeps a field that a colleague changed in the meantime', () => {
    const next = { ...stand, archived: true };

    const draft = undoChange(
      { previous: stand, next },
      { ...next, name: '12 b' },
    );

    expect(draft).toMatchObject({ archived: false, name: '12 b' });
  });
});
