import { buildObjectDraft } from '@standbook/domain/src/testing';

import { splitDrafts } from './splitDrafts';

describe('splitDrafts', () => {
  it('splits by UTF-8 bytes before the document count is reached', () => {
    const notes = '€'.repeat(20_000);
    const drafts = Array.from({ length: 300 }, () =>
      buildObjectDraft({ attrs: { notes } }),
    );

    const groups = splitDrafts(drafts);

    expect(groups.flat()).toEqual(drafts);
    expect(groups).toHaveLength(2);
    expect(Buffer.byteLength(JSON.stringify(groups[0]))).toBeLessThan(
      16 * 1024 * 1024,
    );
  });
});
