import { buildRowSquare } from '../../test/geodata-files';
import { ParentIndex } from './parent-index';

it('lists an area that a feature overhangs on every side', () => {
  const index = new ParentIndex();
  index.addArea('stand', [0.000_001, 0.000_001, 0.000_999, 0.000_999]);

  expect(index.listCandidateIds(buildRowSquare(0))).toEqual(['stand']);
});

it('omits a small area within a large feature', () => {
  const index = new ParentIndex();
  index.addArea('stand', [0.1, 0.1, 0.2, 0.2]);

  expect(index.listCandidateIds(buildRowSquare(0, 1))).toEqual([]);
});
