import { parseCadastralKey, type ParcelIdentifier } from './parcel-identifier';
import {
  searchParcels,
  suggestDistricts,
  type ParcelQuery,
} from './parcel-search';

function buildParcel(attrs: ParcelIdentifier = {}): {
  attrs: ParcelIdentifier;
} {
  return { attrs: { district: 'X', number: '12', ...attrs } };
}

function buildQuery(overrides: Partial<ParcelQuery> = {}): ParcelQuery {
  return { district: 'X', number: '12', ...overrides };
}

type Case = [query: Partial<ParcelQuery>, stored: ParcelIdentifier];

describe('searchParcels', () => {
  it('returns only the parcel of the requested district', () => {
    const parcels = [buildParcel(), buildParcel({ district: 'Y' })];

    expect(searchParcels(parcels, buildQuery())).toEqual({
      kind: 'found',
      parcels: [parcels[0]],
    });
  });

  it.each<Case>([
    [{ number: '0012 / 04' }, { number: '12/4' }],
    [{ number: '12/0' }, { number: '12' }],
    [{ number: '123 A' }, { number: '123a' }],
    [{ number: '.180' }, { number: '.180' }],
    [{ district: 'MÜHLBACH' }, { district: 'Mühlbach' }],
    [{ district: ' Mu\u0308hlbach ' }, { district: 'Mühlbach' }],
    [{ district: 'GROSSBACH' }, { district: 'Großbach' }],
    [{ district: '051234' }, { districtCode: '051234' }],
    [{ section: 'Flur 003' }, { section: '3' }],
    [{}, { section: '3' }],
    [
      { district: '', number: '051234003000120004__' },
      { districtCode: '051234', section: '3', number: '12/4' },
    ],
    [
      { district: '091234___00012______', number: '' },
      { districtCode: '091234' },
    ],
  ])('matches query %j to stored %j', (query, stored) => {
    const result = searchParcels([buildParcel(stored)], buildQuery(query));

    expect(result.kind).toBe('found');
  });

  it.each<Case>([
    [{ number: '12' }, { number: '112' }],
    [{ number: '12' }, { number: '120' }],
    [{ number: '12' }, { number: '12/1' }],
    [{ number: '12' }, { number: '12a' }],
    [{ number: '12/1' }, { number: '12/10' }],
    [{ number: '12 4' }, { number: '124' }],
    [{ section: '3' }, { section: '4' }],
    [{ number: '.180' }, { number: '180' }],
    [{ number: '180' }, { number: '.180' }],
    [{ district: 'Neustadt' }, { district: 'Bad Neustadt' }],
    [{ district: 'Muhlbach' }, { district: 'Mühlbach' }],
    [
      { district: '', number: '' },
      { district: '', number: '' },
    ],
    [
      { number: '091234___00012______' },
      { districtCode: '091234', section: '3' },
    ],
  ])('does not match query %j to stored %j', (query, stored) => {
    const result = searchParcels([buildParcel(stored)], buildQuery(query));

    expect(result).toEqual({ kind: 'notFound' });
  });

  it('asks for the section when the number exists in several', () => {
    const parcels = ['10', '3', '4'].map((section) => buildParcel({ section }));

    expect(searchParcels(parcels, buildQuery())).toEqual({
      kind: 'ambiguous',
      field: 'section',
      values: ['3', '4', '10'],
    });
  });

  it('selects the parcel without a section for an empty section', () => {
    const parcels = [buildParcel(), buildParcel({ section: '4' })];

    expect(searchParcels(parcels, buildQuery({ section: '' }))).toEqual({
      kind: 'found',
      parcels: [parcels[0]],
    });
  });

  it('asks for the district when two codes share its name', () => {
    const parcels = ['051234', '095678'].map((districtCode) =>
      buildParcel({ districtCode }),
    );

    expect(searchParcels(parcels, buildQuery())).toEqual({
      kind: 'ambiguous',
      field: 'districtCode',
      values: ['051234', '095678'],
    });
  });
});

describe('parseCadastralKey', () => {
  it('reads zeros in place of underscores as absent parts', () => {
    expect(parseCadastralKey('09123400000012000000')).toEqual({
      districtCode: '091234',
      section: '',
      number: '12',
    });
  });

  it('returns null for 19 characters', () => {
    expect(parseCadastralKey('051234003000120004_')).toBeNull();
  });
});

it('suggests each district once, ignoring accents in the typed text', () => {
  const parcels = ['Mühlbach', 'Berk', 'Altmühl', 'Mühlbach'].map((district) =>
    buildParcel({ district }),
  );

  expect(suggestDistricts(parcels, 'muhl')).toEqual(['Altmühl', 'Mühlbach']);
});
