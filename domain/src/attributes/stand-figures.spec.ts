import { getMainSpecies, getStandAge } from './stand-figures';

describe('getMainSpecies', () => {
  it('returns the species with the largest share', () => {
    const species = getMainSpecies({
      speciesShares: [
        { species: 'FI', share: null },
        { species: 'WTA', share: 30 },
        { species: 'BU', share: 60 },
      ],
    });

    expect(species).toBe('BU');
  });
});

describe('getStandAge', () => {
  it('counts the years since establishment', () => {
    expect(getStandAge({ establishmentYear: 1931 }, 2027)).toBe(96);
  });

  it('returns null without an establishment year', () => {
    expect(getStandAge({}, 2027)).toBeNull();
  });
});
