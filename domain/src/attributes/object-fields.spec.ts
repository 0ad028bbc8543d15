import { buildObject } from '../testing';
import {
  applyFieldChanges,
  getObjectFields,
  listChangedFieldKeys,
  listConflictingFieldKeys,
} from './object-fields';

describe('applyFieldChanges', () => {
  it('keeps the fields that the changes omit', () => {
    const stand = buildObject({ name: '12 a', attrs: { yieldClass: 'II' } });

    const result = applyFieldChanges(stand, { meanHeightM: 28 });

    expect(result).toEqual({
      ...stand,
      attrs: { yieldClass: 'II', meanHeightM: 28 },
    });
  });

  it('writes the name beside the attributes', () => {
    const result = applyFieldChanges(buildObject(), { name: '14 b' });

    expect([result.name, result.attrs]).toEqual(['14 b', {}]);
  });

  it('removes an attribute whose new value is undefined', () => {
    const stand = buildObject({ attrs: { yieldClass: 'II' } });

    expect(
      applyFieldChanges(stand, { yieldClass: undefined }).attrs,
    ).toStrictEqual({});
  });
});

describe('listChangedFieldKeys', () => {
  it('lists added, changed and removed fields', () => {
    const before = buildObject({ name: '12 a', attrs: { yieldClass: 'II' } });
    const after = buildObject({ name: '12 b', attrs: { meanHeightM: 28 } });

    const keys = listChangedFieldKeys(
      getObjectFields(before),
      getObjectFields(after),
    );

    expect(keys).toEqual(['name', 'meanHeightM', 'yieldClass']);
  });
});

describe('listConflictingFieldKeys', () => {
  const base = buildObject({ name: '12 a' });
  const current = { ...base, name: '12 b' };

  it('reports a field that both sides changed', () => {
    expect(listConflictingFieldKeys({ name: '12 c' }, base, current)).toEqual([
      'name',
    ]);
  });

  it('ignores a field that only the other side changed', () => {
    expect(listConflictingFieldKeys({ notes: 'Steep' }, base, current)).toEqual(
      [],
    );
  });

  it('ignores a field that both sides set to the same value', () => {
    expect(listConflictingFieldKeys({ name: '12 b' }, base, current)).toEqual(
      [],
    );
  });
});
