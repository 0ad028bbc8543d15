import { convertRows, rebaseRows, type LandUseRow } from './landUseRows';

const forest: LandUseRow = {
  id: 'a',
  useType: 'forest',
  amount: 60,
  unit: 'pct',
};
const track: LandUseRow = {
  id: 'b',
  useType: 'track',
  amount: 10,
  unit: 'pct',
};

describe('rebaseRows', () => {
  it('keeps an edited amount and appends a row that arrived by sync', () => {
    const edited = { ...forest, amount: 70 };

    expect(rebaseRows([edited], [forest], [forest, track])).toEqual([
      edited,
      track,
    ]);
  });

  it('takes the stored amount of an unedited row', () => {
    const synced = { ...forest, amount: 50 };

    expect(rebaseRows([forest], [forest], [synced])).toEqual([synced]);
  });

  it('keeps a removed row removed', () => {
    expect(rebaseRows([track], [forest, track], [forest, track])).toEqual([
      track,
    ]);
  });

  it('lists an added row once after it is saved', () => {
    expect(rebaseRows([forest, track], [forest], [forest, track])).toEqual([
      forest,
      track,
    ]);
  });
});

it('leaves a blank amount blank when the unit changes', () => {
  const rows = convertRows([forest, { ...track, amount: null }], 'ha', {
    areaHa: 5,
  });

  expect(rows).toEqual([
    { ...forest, amount: 3, unit: 'ha' },
    { ...track, amount: null, unit: 'ha' },
  ]);
});
