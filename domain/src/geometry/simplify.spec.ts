import {
  buildLine,
  buildPolygon,
  buildSquare,
  buildSquareRing,
} from './geometry-fixtures';
import { countVertices } from './geometry-parts';
import { simplifyGeometry } from './simplify';

const ONE_GRID_UNIT_DEG = 1 / 1024;

describe('simplifyGeometry', () => {
  it('drops only the vertices within the tolerance', () => {
    const line = buildLine([0, 0], [5, 0.5], [10, 0], [10, 10]);

    expect(simplifyGeometry(line, ONE_GRID_UNIT_DEG)).toEqual(
      buildLine([0, 0], [10, 0], [10, 10]),
    );
  });

  it('keeps a triangle of a shell smaller than the tolerance', () => {
    const square = buildSquare(0, 0, 0.1);

    expect(countVertices(simplifyGeometry(square, ONE_GRID_UNIT_DEG))).toBe(3);
  });

  it('drops a hole smaller than the tolerance', () => {
    const area = buildPolygon(
      buildSquareRing(0, 0, 10),
      buildSquareRing(2, 2, 0.1),
    );

    expect(simplifyGeometry(area, ONE_GRID_UNIT_DEG)).toEqual(
      buildSquare(0, 0, 10),
    );
  });
});
