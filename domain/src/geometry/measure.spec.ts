import fc from 'fast-check';

import {
  buildLine,
  buildPoint,
  buildPolygon,
  buildSquare,
  buildSquareRing,
  buildStar,
  toPosition,
} from './geometry-fixtures';
import { getPaths } from './geometry-parts';
import {
  measureAreaM2,
  measureBearingDeg,
  measureDistanceM,
  measureGeometry,
} from './measure';

// Expected figures come from the closed-form area of a WGS 84 quadrangle and
// the ellipsoid's radii of curvature.
describe('measureGeometry', () => {
  it('measures on the ellipsoid at 48° N, where Web Mercator gives 176 ha', () => {
    expect(measureGeometry(buildSquare(0, 0, 10))).toEqual({
      areaHa: 79.12,
      perimeterM: 3629,
    });
  });

  it('subtracts a hole from the area and adds it to the perimeter', () => {
    const area = buildPolygon(
      buildSquareRing(0, 0, 10),
      buildSquareRing(2, 2, 2),
    );

    expect(measureGeometry(area)).toEqual({ areaHa: 75.96, perimeterM: 4355 });
  });

  it('sums the polygons of a multi-polygon', () => {
    const measurement = measureGeometry({
      type: 'MultiPolygon',
      coordinates: [[buildSquareRing(0, 0, 10)], [buildSquareRing(20, 2, 2)]],
    });

    expect(measurement).toEqual({ areaHa: 82.29, perimeterM: 4355 });
  });

  it('reports the length of a line as its perimeter', () => {
    expect(measureGeometry(buildLine([0, 0], [0, 10]))).toEqual({
      areaHa: 0,
      perimeterM: 1086,
    });
  });

  it('reports zero for a point', () => {
    expect(measureGeometry(buildPoint(0, 0))).toEqual({
      areaHa: 0,
      perimeterM: 0,
    });
  });
});

describe('measureAreaM2', () => {
  it('does not depend on the ring direction', () => {
    const radii = fc.array(fc.integer({ min: 1, max: 50 }), { minLength: 3 });

    fc.assert(
      fc.property(radii, (values) => {
        const star = buildStar(values);
        const reversed = buildPolygon(getPaths(star).flat().reverse());

        expect(measureAreaM2(reversed)).toBeCloseTo(measureAreaM2(star), 2);
      }),
      { seed: 3 },
    );
  });
});

describe('measureDistanceM', () => {
  it('measures along the meridian', () => {
    const distanceM = measureDistanceM(toPosition(0, 0), toPosition(0, 10));

    expect(distanceM).toBeCloseTo(1085.844, 2);
  });
});

describe('measureBearingDeg', () => {
  it.each([
    [0, 1, 0],
    [1, 0, 90],
    [0, -1, 180],
    [-1, 0, 270],
  ])('gives the offset (%d, %d) a bearing of %d°', (x, y, expectedDeg) => {
    const bearingDeg = measureBearingDeg(toPosition(0, 0), toPosition(x, y));

    expect(bearingDeg).toBeCloseTo(expectedDeg, 2);
  });
});
