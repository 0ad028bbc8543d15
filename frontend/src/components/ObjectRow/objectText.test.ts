import type { DraftOf } from '@standbook/domain';
import { buildObject } from '@standbook/domain/src/testing';
import { createFormatter } from '@standbook/domain';
import { createI18n } from '../../locales/createI18n';
import { describeObject, formatKeyFigure } from './objectText';

type Overrides = Partial<DraftOf<'geoObject'>>;

const format = createFormatter('en');
const context = {
  t: createI18n('en').getFixedT('en', 'objects'),
  format,
  currentYear: 2027,
};

describe('describeObject', () => {
  it.each<[Overrides, string]>([
    [
      {
        type: 'stand',
        attrs: {
          speciesShares: [{ species: 'BU', share: 70 }],
          establishmentYear: 1931,
        },
      },
      'European beech · 96 years',
    ],
    [{ type: 'stand' }, 'Stand'],
    [
      {
        type: 'calamity',
        attrs: { cause: 'barkBeetle', detectionDate: '2027-01-08' },
      },
      'Bark beetle · found 8 Jan',
    ],
    [{ type: 'parcel', attrs: { section: '3' } }, 'Parcel · section 3'],
    [{ type: 'huntingFacility', attrs: { kind: 'other' } }, 'Hunting facility'],
  ])('describes %j as "%s"', (overrides, expected) => {
    expect(describeObject(buildObject(overrides), context)).toBe(expected);
  });
});

describe('formatKeyFigure', () => {
  it.each<[Overrides, string | undefined]>([
    [{ type: 'stand' }, '0.83\u00a0ha'],
    [{ type: 'habitatTree', attrs: { diameterCm: 92 } }, '92\u00a0cm'],
    [{ type: 'boundaryStone' }, undefined],
  ])('formats %j as %s', (overrides, expected) => {
    expect(formatKeyFigure(buildObject(overrides), format)).toBe(expected);
  });
});
