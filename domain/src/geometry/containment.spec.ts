import { containsGeometry, intersectsBounds } from './containment';
import {
  buildLine,
  buildPoint,
  buildPolygon,
  buildRing,
  buildSquare,
  buildSquareRing,
  toPosition,
} from './geometry-fixtures';
import type { Bounds, Geometry } from './geometry-schema';

const areaWithHole = buildPolygon(
  buildSquareRing(0, 0, 100),
  buildSquareRing(40, 40, 20),
);

describe('containsGeometry', () => {
  it.each<[string, Geometry]>([
    ['a point inside', buildPoint(10, 10)],
    ['a point on the edge', buildPoint(0, 10)],
    ['a point on the edge of a hole', buildPoint(40, 50)],
    ['an area inside', buildSquare(10, 10, 10)],
    ['an area 99.5 % inside', buildSquare(-0.05, 10, 10)],
    ['a line 99.5 % inside', buildLine([-0.05, 10], [9.95, 10])],
    ['a line along the edge', buildLine([0, 10], [0, 20])],
    ['the area itself', areaWithHole],
  ])('is true for %s', (_, geometry) => {
    expect(containsGeometry(areaWithHole, geometry)).toBe(true);
  });

  it.each<[string, Geometry]>([
    ['a point outside', buildPoint(-1, 10)],
    ['a point in a hole', buildPoint(50, 50)],
    ['an area in a hole', buildSquare(45, 45, 5)],
    ['an area 98 % inside', buildSquare(-0.2, 10, 10)],
    ['a surrounding area', buildSquare(-10, -10, 120)],
    ['a line across a hole', buildLine([10, 50], [90, 50])],
    ['a line through the corners of a hole', buildLine([1, 1], [65, 65])],
  ])('is false for %s', (_, geometry) => {
    expect(containsGeometry(areaWithHole, geometry)).toBe(false);
  });
});

describe('intersectsBounds', () => {
  const viewport: Bounds = [...toPosition(45, 45), ...toPosition(55, 55)];

  it.each<[string, Geometry]>([
    ['a point inside', buildPoint(50, 50)],
    ['a line with both ends outside', buildLine([0, 50], [100, 50])],
    ['an area around the bounds', buildSquare(0, 0, 100)],
    ['an area within the bounds', buildSquare(46, 46, 1)],
  ])('is true for %s', (_, geometry) => {
    expect(intersectsBounds(geometry, viewport)).toBe(true);
  });

  it.each<[string, Geometry]>([
    [
      'an area whose bounding box alone overlaps',
      buildPolygon(buildRing([0, 0], [60, 0], [0, 60])),
    ],
    ['an area whose hole holds the bounds', areaWithHole],
  ])('is false for %s', (_, geometry) => {
    expect(intersectsBounds(geometry, viewport)).toBe(false);
  });
});
