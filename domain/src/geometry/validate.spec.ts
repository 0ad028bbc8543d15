import fc from 'fast-check';

import {
  buildLine,
  buildPolygon,
  buildRing,
  buildSquare,
  buildSquareRing,
  buildStar,
  toPosition,
} from './geometry-fixtures';
import { getSegments } from './geometry-parts';
import type { Geometry, Position } from './geometry-schema';
import { findCrossingFraction } from './planar';
import { findSelfIntersection, validateGeometry } from './validate';

function buildMultiPolygon(...polygons: Position[][][]): Geometry {
  return { type: 'MultiPolygon', coordinates: polygons };
}

function buildSpikyStar(vertexCount: number): Geometry {
  return buildStar(
    Array.from({ length: vertexCount }, (_, index) => (index % 2 ? 9 : 10)),
  );
}

const shell = buildSquareRing(0, 0, 10);
const closingEdgeCrossing = buildPolygon(
  buildRing([0, 0], [0, 2], [2, 0], [2, 2]),
);
const vertexCrossing = buildPolygon(
  buildRing([0, 0], [1, 1], [3, 3], [3, -1], [1, 1], [0, 2]),
);

describe('validateGeometry', () => {
  it.each<[string, Geometry]>([
    ['a square', buildSquare(0, 0, 1)],
    ['a clockwise ring', buildPolygon([...shell].reverse())],
    ['a hole', buildPolygon(shell, buildSquareRing(2, 2, 2))],
    [
      'a hole that touches the shell at a vertex',
      buildPolygon(shell, buildRing([0, 5], [3, 4], [3, 6])),
    ],
    [
      'a ring that touches itself at a vertex',
      buildPolygon(
        buildRing([0, 0], [4, 0], [3, 2], [5, 2], [4, 0], [8, 0], [4, 8]),
      ),
    ],
    [
      'a repeated vertex',
      buildPolygon(buildRing([0, 0], [1, 0], [1, 0], [1, 1])),
    ],
    [
      'an island in a hole',
      buildMultiPolygon(
        [shell, buildSquareRing(2, 2, 6)],
        [buildSquareRing(4, 4, 1)],
      ),
    ],
    ['a line that crosses itself', buildLine([0, 0], [2, 2], [2, 0], [0, 2])],
    ['50,000 vertices', buildSpikyStar(50_000)],
  ])('accepts %s', (_, geometry) => {
    expect(validateGeometry(geometry)).toBeNull();
  });

  it.each<[string, Geometry]>([
    ['only the closing edge crosses', closingEdgeCrossing],
    ['the ring crosses through a repeated vertex', vertexCrossing],
    [
      'a vertex lies on the edge that the ring crosses',
      buildPolygon(buildRing([0, 0], [4, 0], [4, 2], [2, 0], [1, -2])),
    ],
    [
      'an edge doubles back',
      buildPolygon(buildRing([0, 0], [4, 0], [2, 0], [2, 2])),
    ],
    ['a hole crosses the shell', buildPolygon(shell, buildSquareRing(8, 4, 4))],
    [
      'two polygons overlap',
      buildMultiPolygon([shell], [buildSquareRing(5, 5, 10)]),
    ],
  ])('reports a self-intersection when %s', (_, geometry) => {
    expect(validateGeometry(geometry)).toBe('GEOMETRY_SELF_INTERSECTS');
  });

  it.each<[string, Geometry]>([
    ['an unclosed ring', buildPolygon(shell.slice(0, -1))],
    ['collinear vertices', buildPolygon(buildRing([0, 0], [1, 1], [2, 2]))],
    [
      'a hole outside the shell',
      buildPolygon(shell, buildSquareRing(20, 0, 1)),
    ],
    [
      'a hole inside a hole',
      buildPolygon(shell, buildSquareRing(2, 2, 6), buildSquareRing(4, 4, 1)),
    ],
    [
      'a hole in the shell of another polygon',
      buildMultiPolygon(
        [buildSquareRing(20, 0, 5), buildSquareRing(2, 2, 1)],
        [shell],
      ),
    ],
    [
      'a polygon inside another',
      buildMultiPolygon([shell], [buildSquareRing(2, 2, 1)]),
    ],
  ])('reports an invalid ring for %s', (_, geometry) => {
    expect(validateGeometry(geometry)).toBe('GEOMETRY_INVALID_RING');
  });

  it.each<[string, Geometry]>([
    ['a ring of two vertices', buildPolygon(buildRing([0, 0], [1, 1]))],
    ['a polygon without rings', buildPolygon()],
    ['an empty multi-polygon', buildMultiPolygon()],
    ['a line of one repeated vertex', buildLine([0, 0], [0, 0])],
  ])('reports too few vertices for %s', (_, geometry) => {
    expect(validateGeometry(geometry)).toBe('GEOMETRY_TOO_FEW_VERTICES');
  });

  it('rejects 50,001 vertices', () => {
    expect(validateGeometry(buildSpikyStar(50_001))).toBe(
      'GEOMETRY_TOO_MANY_VERTICES',
    );
  });

  it('rejects every ring in which a pairwise scan finds a crossing', () => {
    const coordinate = fc.integer({ min: 0, max: 6 });
    const points = fc.array(fc.tuple(coordinate, coordinate), {
      minLength: 4,
      maxLength: 9,
    });

    fc.assert(
      fc.property(points, (vertices) => {
        const ring = buildRing(...vertices);
        const edges = getSegments(ring);
        fc.pre(
          edges.some((edge) =>
            edges.some((other) => findCrossingFraction(edge, other) !== null),
          ),
        );

        expect(validateGeometry(buildPolygon(ring))).toBe(
          'GEOMETRY_SELF_INTERSECTS',
        );
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it('accepts every star-shaped ring', () => {
    const radii = fc.array(fc.integer({ min: 1, max: 50 }), { minLength: 3 });

    fc.assert(
      fc.property(radii, (values) => {
        expect(validateGeometry(buildStar(values))).toBeNull();
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});

describe('findSelfIntersection', () => {
  it('locates the crossing of the closing edge', () => {
    expect(findSelfIntersection(closingEdgeCrossing)).toEqual(toPosition(1, 1));
  });

  it('locates a crossing at a vertex', () => {
    expect(findSelfIntersection(vertexCrossing)).toEqual(toPosition(1, 1));
  });

  it('returns null for a simple ring', () => {
    expect(findSelfIntersection(buildSquare(0, 0, 1))).toBeNull();
  });
});
