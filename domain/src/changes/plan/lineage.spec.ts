import { createLineage } from './lineage';

describe('getAncestry', () => {
  it('follows only the links of the given document', () => {
    const lineage = createLineage([
      { documentId: 'stand', rev: 'b', baseRev: 'a' },
      { documentId: 'marker', rev: 'a', baseRev: 'x' },
    ]);

    expect(lineage.getAncestry('stand', 'b')).toEqual(new Set(['b', 'a']));
  });

  it('ends when the links form a cycle', () => {
    const lineage = createLineage([
      { documentId: 'stand', rev: 'a', baseRev: 'b' },
      { documentId: 'stand', rev: 'b', baseRev: 'a' },
    ]);

    expect(lineage.getAncestry('stand', 'a')).toEqual(new Set(['a', 'b']));
  });
});
