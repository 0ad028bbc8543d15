import fc from 'fast-check';

import {
  measureAreaM2,
  validateGeometry,
  type AreaGeometry,
  type Position,
} from '../geometry';
import {
  buildPolygon,
  buildRing,
  buildSquare,
  buildSquareRing,
  buildStar,
} from '../geometry/geometry-fixtures';
import { getPaths } from '../geometry/geometry-parts';
import { createGeolocationFile } from './geolocation-file';

interface Feature {
  properties: Record<string, string>;
  geometry: Extract<AreaGeometry, { type: 'Polygon' }>;
}

const SITE_WITH_HOLE = buildPolygon(
  buildSquareRing(0, 0, 4),
  buildSquareRing(1, 1, 1),
);

function createFile(geometry: AreaGeometry): string {
  return createGeolocationFile({
    producerName: 'Eichgrund "Forestry"',
    name: 'Winter felling',
    geometry,
  });
}

function listFeatures(geometry: AreaGeometry): Feature[] {
  return (JSON.parse(createFile(geometry)) as { features: Feature[] }).features;
}

function measureAreaErrorHa(geometry: AreaGeometry): number {
  const exportedM2 = listFeatures(geometry).reduce(
    (sum, feature) => sum + measureAreaM2(feature.geometry),
    0,
  );
  return Math.abs(exportedM2 - measureAreaM2(geometry)) / 10_000;
}

describe('createGeolocationFile', () => {
  it('splits a site with a hole into polygons without holes', () => {
    const features = listFeatures(SITE_WITH_HOLE);

    expect(features.map(({ geometry }) => geometry.coordinates.length)).toEqual(
      [1, 1],
    );
  });

  it('keeps the area of a site with a hole within 0.01 ha', () => {
    expect(measureAreaErrorHa(SITE_WITH_HOLE)).toBeLessThan(0.01);
  });

  it('writes every coordinate with six decimals', () => {
    const numbers = createFile(SITE_WITH_HOLE).match(/[\d.]+/g) ?? [];

    expect(new Set(numbers.map((text) => text.split('.')[1]?.length))).toEqual(
      new Set([6]),
    );
  });

  it('writes a closed, anticlockwise ring with longitude first', () => {
    const clockwise = buildPolygon(buildRing([0, 0], [0, 1], [1, 0]));

    expect(createFile(clockwise)).toContain(
      '[[[11.000000,48.000000],[11.000977,48.000000],[11.000000,48.000977],[11.000000,48.000000]]]',
    );
  });

  it('names the producer and the place', () => {
    const [feature] = listFeatures(buildSquare(0, 0, 1));

    expect(feature?.properties).toEqual({
      ProducerName: 'Eichgrund "Forestry"',
      ProductionPlace: 'Winter felling',
    });
  });

  it('drops a vertex that rounding makes a duplicate', () => {
    const [feature] = listFeatures(
      buildPolygon(buildRing([0, 0], [0.0001, 0], [1, 0], [0, 1])),
    );

    expect(feature?.geometry.coordinates[0]).toHaveLength(4);
  });

  it('separates two parts whose neck closes in rounding', () => {
    const neck: Position[] = [
      [1, 0.0001],
      [2, 0.0001],
    ];
    const site = buildPolygon(
      buildRing(
        [0, 0],
        [3, 0],
        [3, 1],
        [2, 1],
        ...neck.reverse(),
        [1, 1],
        [0, 1],
      ),
    );

    expect(
      listFeatures(site).map(({ geometry }) => validateGeometry(geometry)),
    ).toEqual([null, null]);
  });

  it('refuses a site that rounding erases', () => {
    expect(() => createFile(buildSquare(0, 0, 0.0001))).toThrow(
      expect.objectContaining({ code: 'GEOMETRY_TOO_FEW_VERTICES' }) as Error,
    );
  });

  it('gives valid polygons of the same area for any outline with several holes', () => {
    const createRadii = (min: number, max: number): fc.Arbitrary<number[]> =>
      fc.array(fc.double({ min, max, noNaN: true }), {
        minLength: 8,
        maxLength: 30,
      });

    fc.assert(
      fc.property(
        createRadii(2.5, 4),
        createRadii(0.1, 0.5),
        (shellRadii, holeRadii) => {
          const holes = [-1.2, 0, 1.2].map((x) => buildStar(holeRadii, x));
          const site = buildPolygon(
            ...[buildStar(shellRadii), ...holes].flatMap(getPaths),
          );

          for (const { geometry } of listFeatures(site)) {
            expect(geometry.coordinates).toHaveLength(1);
            expect(validateGeometry(geometry)).toBeNull();
          }
          expect(measureAreaErrorHa(site)).toBeLessThan(0.01);
        },
      ),
      { seed: 7, numRuns: 40 },
    );
  });
});
