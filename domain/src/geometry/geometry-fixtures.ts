import type { AreaGeometry, Geometry, Position } from './geometry-schema';

/** One grid unit is 1/1024 degree (about 73 m by 109 m), which is exact in binary. */
export function toPosition(x: number, y: number): Position {
  return [11 + x / 1024, 48 + y / 1024];
}

/** Builds a closed ring from grid coordinates. */
export function buildRing(...points: Position[]): Position[] {
  return [...points, ...points.slice(0, 1)].map(([x, y]) => toPosition(x, y));
}

export function buildSquareRing(
  x: number,
  y: number,
  size: number,
): Position[] {
  return buildRing([x, y], [x + size, y], [x + size, y + size], [x, y + size]);
}

export function buildPolygon(...rings: Position[][]): AreaGeometry {
  return { type: 'Polygon', coordinates: rings };
}

export function buildSquare(x: number, y: number, size: number): AreaGeometry {
  return buildPolygon(buildSquareRing(x, y, size));
}

export function buildLine(...points: Position[]): Geometry {
  const coordinates = points.map(([x, y]) => toPosition(x, y));
  return { type: 'LineString', coordinates };
}

export function buildPoint(x: number, y: number): Geometry {
  return { type: 'Point', coordinates: toPosition(x, y) };
}

/** A ring with one vertex per radius at equal angles, which never crosses itself. */
export function buildStar(radii: number[], centerX = 0): AreaGeometry {
  const points = radii.map((radius, index): Position => {
    const angle = (2 * Math.PI * index) / radii.length;
    return [centerX + radius * Math.cos(angle), radius * Math.sin(angle)];
  });
  const ring = points.map(([x, y]) => toPosition(x, y));
  return buildPolygon([...ring, ...ring.slice(0, 1)]);
}
