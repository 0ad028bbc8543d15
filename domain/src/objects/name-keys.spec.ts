import { createSearchKey, createSortKey } from './name-keys';

it('sorts numbers in names by value', () => {
  const names = ['Stand 10 a', 'stand 2 b', 'Stand 100', 'Stand 02 a'];

  names.sort((first, second) =>
    createSortKey(first) < createSortKey(second) ? -1 : 1,
  );

  expect(names).toEqual(['Stand 02 a', 'stand 2 b', 'Stand 10 a', 'Stand 100']);
});

it('folds case, accents and spacing for search', () => {
  expect(createSearchKey('  MÜHLAU   3 ')).toBe('muhlau 3');
});
