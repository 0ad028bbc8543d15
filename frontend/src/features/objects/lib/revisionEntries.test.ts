import type { GeoObject } from '@standbook/domain';
import { buildObject, createTestId } from '@standbook/domain/src/testing';
import type { Revision } from '../../../api';
import { createRevisionEntries } from './revisionEntries';

const stand = buildObject({ name: '12 a' });
const firstRevision: Revision = {
  rev: stand.rev,
  baseRev: null,
  isCurrent: false,
  isLosing: false,
  document: stand,
};

function buildRevision(base: Revision, fields: Partial<GeoObject>): Revision {
  const document = { ...base.document, ...fields } as GeoObject;
  return { ...base, rev: createTestId(), baseRev: base.rev, document };
}

describe('createRevisionEntries', () => {
  it('compares concurrent edits with their common base', () => {
    const rename = buildRevision(firstRevision, { name: '12 b' });
    const note = buildRevision(firstRevision, { attrs: { notes: 'Steep' } });

    const entries = createRevisionEntries([note, rename, firstRevision]);

    expect(entries.map(({ base }) => base)).toEqual([stand, stand, undefined]);
  });

  it('names the event of each revision', () => {
    const archival = buildRevision(firstRevision, { archived: true });
    const deletion = buildRevision(archival, { deleted: true });
    const restoration = buildRevision(deletion, { deleted: false });

    const entries = createRevisionEntries([
      restoration,
      deletion,
      archival,
      firstRevision,
    ]);

    expect(entries.map(({ event }) => event)).toEqual([
      'restored',
      'deleted',
      'archived',
      'created',
    ]);
  });
});
