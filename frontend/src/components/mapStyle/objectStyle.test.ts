import { buildObject, buildSquare } from '@standbook/domain/src/testing';

import { lightTheme } from '../../theme/themes';
import { buildLegend } from './legend';
import { getShapeStyle, type MapStyleContext } from './objectStyle';
import { getAgeClassIndex } from './standClasses';

const CONTEXT: MapStyleContext = {
  theme: lightTheme,
  isSatellite: false,
  fillOpacity: 1,
  standColoring: 'type',
  currentYear: 2027,
};

describe('getAgeClassIndex', () => {
  it.each([
    [0, 0],
    [20, 0],
    [21, 1],
    [40, 1],
    [96, 4],
  ])('puts %d years at index %d', (age, expected) => {
    expect(getAgeClassIndex({ establishmentYear: 2027 - age }, 2027)).toBe(
      expected,
    );
  });
});

describe('getShapeStyle', () => {
  it('changes only the fill with the opacity', () => {
    const opaque = getShapeStyle(buildObject(), CONTEXT);

    const faint = getShapeStyle(buildObject(), {
      ...CONTEXT,
      fillOpacity: 0.25,
    });

    expect(faint).toEqual({
      ...opaque,
      fillColor: opaque.fillColor.replace(/ff$/, '40'),
    });
  });

  it('draws an enclosed stand above the stand around it', () => {
    const outer = buildObject({ geometry: buildSquare({ sizeDeg: 0.002 }) });

    expect(getShapeStyle(buildObject(), CONTEXT).zIndex).toBeGreaterThan(
      getShapeStyle(outer, CONTEXT).zIndex,
    );
  });

  it.each([
    ['forestRoad', false],
    ['skidTrail', true],
  ] as const)('dashes a %s: %s', (kind, expected) => {
    expect(
      getShapeStyle(
        buildObject({ type: 'forestTrack', attrs: { kind } }),
        CONTEXT,
      ).isDashed,
    ).toBe(expected);
  });
});

describe('buildLegend', () => {
  it('lists the species on the map, unrecorded stands and the other types', () => {
    const shapes = [
      buildObject({ type: 'parcel' }),
      buildObject(),
      buildObject({
        attrs: {
          speciesShares: [
            { species: 'FI', share: 30 },
            { species: 'TEI', share: 70 },
          ],
        },
      }),
    ].map((object) => ({ object, geometry: object.geometry, toleranceDeg: 0 }));

    const legend = buildLegend(
      { shapes, pointGroups: [], labels: [], isDetailHidden: false },
      { ...CONTEXT, standColoring: 'species' },
    );

    expect(legend).toEqual([
      { kind: 'species', group: 'oak' },
      { kind: 'unknown' },
      { kind: 'type', type: 'parcel' },
    ]);
  });
});
