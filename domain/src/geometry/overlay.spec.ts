import fc from 'fast-check';

import {
  buildPolygon,
  buildRing,
  buildSquare,
  buildStar,
  toPosition,
} from './geometry-fixtures';
import { getPaths, type Segment } from './geometry-parts';
import type { AreaGeometry } from './geometry-schema';
import { measureGeometry } from './measure';
import {
  intersectAreas,
  measureOverlapHa,
  subtractArea,
  uniteAreas,
} from './overlay';
import { getPlanarArea, interpolatePosition } from './planar';
import { validateGeometry } from './validate';

const square = buildSquare(0, 0, 10);

describe('measureOverlapHa', () => {
  it('measures the common part', () => {
    expect(measureOverlapHa(square, buildSquare(8, 8, 10))).toBe(3.16);
  });

  it('is zero for neighbours that share an edge', () => {
    expect(measureOverlapHa(square, buildSquare(10, 0, 10))).toBe(0);
  });
});

describe('subtractArea', () => {
  const radii = fc.array(fc.integer({ min: 2, max: 9 }), { minLength: 3 });
  const starPairs = fc
    .tuple(radii, radii)
    .map(
      ([first, second]) => [buildStar(first), buildStar(second, 1.3)] as const,
    );

  it('leaves a hole for an enclosed area', () => {
    const remainder = subtractArea(square, buildSquare(2, 2, 2));

    expect(remainder && getPaths(remainder)).toHaveLength(2);
  });

  it('returns null when the area is covered', () => {
    expect(subtractArea(buildSquare(2, 2, 2), square)).toBeNull();
  });

  it('returns a valid geometry', () => {
    fc.assert(
      fc.property(starPairs, ([area, cutter]) => {
        const remainder = subtractArea(area, cutter);

        expect(remainder && validateGeometry(remainder)).toBeNull();
      }),
      { seed: 4, numRuns: 50 },
    );
  });

  it('returns a valid geometry when the cutter was snapped to an edge', () => {
    const ring = buildRing([0, 0], [9.1, 3.3], [2.3, 8.7]);
    const edge: Segment = [toPosition(0, 0), toPosition(9.1, 3.3)];

    fc.assert(
      fc.property(fc.integer({ min: 1, max: 700 }), (permille) => {
        const start = interpolatePosition(edge, permille / 1000);
        const end = interpolatePosition(edge, permille / 1000 + 0.2);
        const cutter = buildPolygon([start, end, toPosition(4, 4), start]);

        const remainder = subtractArea(buildPolygon(ring), cutter);

        expect(remainder && validateGeometry(remainder)).toBeNull();
      }),
      { seed: 6, numRuns: 50 },
    );
  });

  it('removes exactly the overlap', () => {
    const getArea = (area: AreaGeometry | null) =>
      area ? getPlanarArea(area) : 0;

    fc.assert(
      fc.property(starPairs, ([area, cutter]) => {
        const remainderArea = getArea(subtractArea(area, cutter));
        const overlapArea = getArea(intersectAreas(area, cutter));

        expect((remainderArea + overlapArea) / getArea(area)).toBeCloseTo(1, 5);
      }),
      { seed: 5, numRuns: 50 },
    );
  });
});

describe('uniteAreas', () => {
  it('counts an overlap once', () => {
    const united = uniteAreas([square, buildSquare(2, 2, 2)]);

    expect(united && measureGeometry(united).areaHa).toBe(79.12);
  });

  it('returns a single area unchanged', () => {
    expect(uniteAreas([square])).toBe(square);
  });

  it('returns null for no areas', () => {
    expect(uniteAreas([])).toBeNull();
  });
});
