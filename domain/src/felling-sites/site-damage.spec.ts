import { createMemoryReader } from '../changes';
import { buildObject, buildPoint, buildSquare } from '../testing';
import {
  listDamageAssortments,
  listSiteDamage,
  type Calamity,
} from './site-damage';

const site = buildObject({ type: 'fellingSite' });

function buildCalamity(
  overrides: Partial<Pick<Calamity, 'attrs' | 'geometry' | 'archived'>> = {},
): Calamity {
  return buildObject({
    type: 'calamity',
    geometry: buildPoint(11.0005),
    ...overrides,
  }) as Calamity;
}

describe('listSiteDamage', () => {
  it('lists a calamity with the same outline as the site', async () => {
    const calamity = buildCalamity({ geometry: site.geometry });

    expect(await listSiteDamage(createMemoryReader([calamity]), site)).toEqual([
      calamity,
    ]);
  });

  it.each([
    ['half outside', { geometry: buildSquare({ west: 11.0005 }) }],
    ['processed', { attrs: { state: 'processed' as const } }],
    ['game damage', { attrs: { cause: 'gameDamage' as const } }],
    ['archived', { archived: true }],
  ])('leaves out a calamity that is %s', async (_description, overrides) => {
    const reader = createMemoryReader([buildCalamity(overrides)]);

    expect(await listSiteDamage(reader, site)).toEqual([]);
  });
});

describe('listDamageAssortments', () => {
  it('sums the volumes by species', () => {
    const calamities = [
      buildCalamity({ attrs: { species: 'FI', estimatedVolumeM3: 0.1 } }),
      buildCalamity({ attrs: { species: 'BU' } }),
      buildCalamity({ attrs: { species: 'FI', estimatedVolumeM3: 0.2 } }),
    ];

    expect(listDamageAssortments(calamities, 'en')).toEqual([
      { assortment: 'Norway spruce', estimatedVolumeM3: 0.3 },
      { assortment: 'European beech', estimatedVolumeM3: null },
    ]);
  });

  it('keeps a volume without a species', () => {
    const calamity = buildCalamity({ attrs: { estimatedVolumeM3: 40 } });

    expect(listDamageAssortments([calamity], 'de')).toEqual([
      { assortment: 'Schadholz', estimatedVolumeM3: 40 },
    ]);
  });

  it('has no row for a calamity with neither species nor volume', () => {
    expect(listDamageAssortments([buildCalamity()], 'en')).toEqual([]);
  });
});
