import type { Geometry } from '../geometry';
import { convertFeature, type ImportedObject } from './convert-feature';
import type { ImportMapping } from './import-mapping';
import type { SourceLayer } from './import-source';
import { createLandUseRows, parseLandUses } from './official-land-uses';
import { parseDecimal } from './parse-values';
import { suggestMapping } from './suggest-mapping';

/** 1.23 ha. */
const RING: [number, number][] = [
  [0, 0],
  [0.001, 0],
  [0.001, 0.001],
  [0, 0.001],
  [0, 0],
];
const SQUARE: Geometry = { type: 'Polygon', coordinates: [RING] };

type Row = Record<string, string>;

function buildLayer(rows: Row[], geometry: Geometry): SourceLayer {
  const countIf = (type: Geometry['type']): number =>
    geometry.type === type ? rows.length : 0;
  return {
    name: 'layer',
    featureCount: rows.length,
    geometryCounts: {
      point: countIf('Point'),
      line: countIf('LineString'),
      area: countIf('Polygon'),
    },
    closedLineCount: countIf('LineString'),
    bounds: [0, 0, 1, 1],
    decimalSeparator: '.',
    previewGeometries: [],
    columns: Object.keys(rows[0] ?? {}).map((name) => ({
      name,
      values: rows.map((row) => ({ value: row[name] ?? '', count: 1 })),
      hasMoreValues: false,
      isUnique: true,
    })),
  };
}

/** Converts `rows` with the suggested mapping, changed by `overrides`. */
function convertRows(
  rows: Row[],
  overrides: Partial<ImportMapping> = {},
  geometry: Geometry = SQUARE,
): ReturnType<typeof convertFeature>[] {
  const layer = buildLayer(rows, geometry);
  const mapping = {
    ...suggestMapping(layer, { language: 'en', currentYear: 2027 }),
    ...overrides,
  };
  return rows.map((row, index) =>
    convertFeature(
      { values: Object.values(row), geometry },
      index + 1,
      layer,
      mapping,
    ),
  );
}

function convertRow(
  row: Row,
  overrides?: Partial<ImportMapping>,
  geometry?: Geometry,
): ImportedObject {
  return convertRows([row], overrides, geometry)[0] as ImportedObject;
}

describe('the object type', () => {
  it('follows a column that mixes stands with other land', () => {
    expect(
      convertRows([{ area_type: 'D-STAN' }, { area_type: 'SKŁAD DR' }]),
    ).toMatchObject([
      { type: 'stand' },
      { type: 'otherArea', attrs: { kind: 'timberYard' } },
    ]);
  });

  it('leaves out the values that have none', () => {
    const typesByValue = [{ value: 'Bestand', type: null }];

    expect(convertRows([{ typ: 'Bestand' }], { typesByValue })).toEqual([
      'excluded',
    ]);
  });

  it('is an area for a closed line', () => {
    expect(
      convertRow({}, {}, { type: 'LineString', coordinates: RING }),
    ).toMatchObject({
      type: 'stand',
      geometry: SQUARE,
    });
  });
});

describe('attributes', () => {
  it('translates a Polish species code and its share in tenths', () => {
    expect(convertRow({ species_cd: 'ŚW', part_cd: '7' }).attrs).toEqual({
      speciesShares: [{ species: 'FI', share: 70 }],
    });
  });

  it("prefers the user's meaning of a code", () => {
    const codes = [{ value: 'Ei', term: 'TEI' }];

    const { attrs } = convertRow(
      { ba: 'Ei' },
      { columns: [{ column: 'ba', target: 'speciesShares', codes }] },
    );

    expect(attrs.speciesShares).toEqual([{ species: 'TEI', share: null }]);
  });

  it('counts an age from the year in the file', () => {
    expect(convertRow({ spec_age: '131', a_year: '2022' }).attrs).toEqual({
      establishmentYear: 1891,
    });
  });

  it('counts an age from the chosen reference year', () => {
    expect(convertRow({ Alter: '80' }, { referenceYear: 2020 }).attrs).toEqual({
      establishmentYear: 1940,
    });
  });

  it('keeps an unmapped column as an extra detail', () => {
    expect(convertRow({ soil: 'loam' }).extraDetails).toEqual({ soil: 'loam' });
  });

  it.each([
    ['an unknown code', { Baumart: 'XYZ' }],
    ['a number out of range', { height_m: '900' }],
    ['an ambiguous date', { inv_date: '01/02/2024' }],
  ])('keeps %s as an extra detail and counts it', (_kind, row) => {
    expect(convertRow(row)).toMatchObject({
      extraDetails: row,
      unreadValueCount: 1,
    });
  });

  it("reads Standbook's own export columns", () => {
    const object = convertRow({
      sb_id: '3f0c9a52-6a53-4f0e-9a3b-0d5d0c6f7a11',
      sb_type: 'subArea',
      sb_archive: '1',
      sb_extra: '{"soil":"loam"}',
      spec_mix: 'FI:60|otherBroadleaf',
    });

    expect(object).toMatchObject({
      type: 'subArea',
      archived: true,
      attrs: {
        speciesShares: [
          { species: 'FI', share: 60 },
          { species: 'otherBroadleaf', share: null },
        ],
      },
    });
    expect(object.extraDetails).toEqual({ soil: 'loam' });
  });

  it('does not take row numbers for ids', () => {
    expect(convertRow({ id: '17' }).externalId).toBeNull();
  });
});

describe('names', () => {
  it.each([
    [
      'Berk 2-28/3',
      { gemarkung: 'Berk', flur: '2', zaehler: '28', nenner: '3' },
    ],
    ['12 c', { adr_for: '01-02-1-03-12    -c   -00' }],
    ['Stand 1', { soil: 'loam' }],
  ])('generates %s', (name, row) => {
    expect(convertRow(row).name).toBe(name);
  });

  it('shortens a long one and keeps the full text', () => {
    const name = 'x'.repeat(100);

    expect(convertRow({ name })).toMatchObject({
      name: `${'x'.repeat(79)}…`,
      extraDetails: { name },
    });
  });
});

describe('official land uses', () => {
  function createRows(text: string, outlineHa: number): string[] {
    return createLandUseRows(parseLandUses(text) ?? [], outlineHa).map(
      ({ useType, amount, unit }) => `${useType} ${amount} ${unit}`,
    );
  }

  it('become hectares, with one row for each type', () => {
    expect(
      createRows('Wald / Nadelholz;6000|Wald / Laubholz;3000|Weg;1000', 1),
    ).toEqual(['forest 0.9 ha', 'track 0.1 ha']);
  });

  it("become per cent where their hectares exceed the outline's", () => {
    expect(createRows('Wald;5000|Weg;5000|Moor;5000', 1.49)).toEqual([
      'forest 33.34 pct',
      'track 33.33 pct',
      'bog 33.33 pct',
    ]);
  });

  it('become per cent where one rounds to 0.00 ha', () => {
    expect(createRows('Wald;9980|Weg;20', 1)).toEqual([
      'forest 99.8 pct',
      'track 0.2 pct',
    ]);
  });
});

describe('parseDecimal', () => {
  it.each([
    ['5549510,9', 5_549_510.9],
    ['5.549.510,9', 5_549_510.9],
    ['5,549,510.9', 5_549_510.9],
    ["2'600'000", 2_600_000],
    ['-1.5e3', -1500],
    ['12 ha', null],
  ])('reads %s as %s', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it('does not guess 1.234 in a file with decimal commas', () => {
    expect(parseDecimal('1.234', ',')).toBeNull();
  });
});
