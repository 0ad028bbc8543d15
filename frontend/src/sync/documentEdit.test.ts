import { buildObject } from '@standbook/domain/src/testing';

import { createFieldUpdate, listConflictingFields } from './documentEdit';

const original = buildObject({ name: '12 a', attrs: { notes: 'Old' } });

describe('createFieldUpdate', () => {
  it('keeps the fields that the form did not change', () => {
    const { update } = createFieldUpdate(original, {
      ...original,
      attrs: { notes: 'New' },
    });

    expect(update({ ...original, name: '12 b' })).toMatchObject({
      name: '12 b',
      attrs: { notes: 'New' },
    });
  });

  it('clears an attribute that the form emptied', () => {
    const { update } = createFieldUpdate(original, { ...original, attrs: {} });

    expect(update(original)).toEqual({ ...original, attrs: {} });
  });
});

describe('listConflictingFields', () => {
  const edited = { ...original, name: 'Mine' };

  it.each([
    [{ name: 'Theirs' }, ['name']],
    [{ name: 'Mine' }, []],
    [{ archived: true }, []],
  ])('after a concurrent change to %j lists %j', (fields, expectedFields) => {
    expect(
      listConflictingFields(original, edited, { ...original, ...fields }),
    ).toEqual(expectedFields);
  });
});
