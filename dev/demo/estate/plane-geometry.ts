import { getItem } from '../random';

/** Metres east and north of the estate's centre. */
export type PlanePoint = readonly [x: number, y: number];
/** A convex polygon whose first vertex is not repeated at the end. */
export type Cell = readonly PlanePoint[];
export type Edge = readonly [start: PlanePoint, end: PlanePoint];

export function measureDistance(a: PlanePoint, b: PlanePoint): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}

export function interpolatePoint(
  [start, end]: Edge,
  ratio: number,
): PlanePoint {
  return [
    start[0] + (end[0] - start[0]) * ratio,
    start[1] + (end[1] - start[1]) * ratio,
  ];
}

export function movePoint(
  point: PlanePoint,
  angle: number,
  distance: number,
): PlanePoint {
  return [
    point[0] + Math.cos(angle) * distance,
    point[1] + Math.sin(angle) * distance,
  ];
}

export function getEdges(cell: Cell): Edge[] {
  return cell.map((vertex, index) => [vertex, getItem(cell, index + 1)]);
}

export function measureCellArea(cell: Cell): number {
  const doubledArea = getEdges(cell).reduce(
    (sum, [start, end]) => sum + start[0] * end[1] - end[0] * start[1],
    0,
  );
  return Math.abs(doubledArea) / 2;
}

/** The centroid of the outline, which lies inside a convex cell. */
export function getCellCenter(cell: Cell): PlanePoint {
  let [x, y, perimeter] = [0, 0, 0];
  for (const edge of getEdges(cell)) {
    const length = measureDistance(...edge);
    const midpoint = interpolatePoint(edge, 0.5);
    x += midpoint[0] * length;
    y += midpoint[1] * length;
    perimeter += length;
  }
  return [x / perimeter, y / perimeter];
}

export function measureDistanceToLine(
  [start, end]: Edge,
  point: PlanePoint,
): number {
  return (
    (2 * measureCellArea([start, end, point])) / measureDistance(start, end)
  );
}

/** The coordinate of `point` on the axis that has the direction `angle`. */
export function projectOntoAxis(point: PlanePoint, angle: number): number {
  return point[0] * Math.cos(angle) + point[1] * Math.sin(angle);
}

/** Cuts `cell` across the axis `angle`, at `ratio` of its extent on that axis. */
export function splitCell(
  cell: Cell,
  angle: number,
  ratio: number,
): [Cell, Cell] {
  const coordinates = cell.map((vertex) => projectOntoAxis(vertex, angle));
  const minimum = Math.min(...coordinates);
  const cutCoordinate = minimum + (Math.max(...coordinates) - minimum) * ratio;
  const lower: PlanePoint[] = [];
  const upper: PlanePoint[] = [];
  for (const edge of getEdges(cell)) {
    const startOffset = projectOntoAxis(edge[0], angle) - cutCoordinate;
    const endOffset = projectOntoAxis(edge[1], angle) - cutCoordinate;
    (startOffset < 0 ? lower : upper).push(edge[0]);
    if (startOffset < 0 === endOffset < 0) continue;
    const crossing = interpolatePoint(
      edge,
      startOffset / (startOffset - endOffset),
    );
    lower.push(crossing);
    upper.push(crossing);
  }
  return [lower, upper];
}

/** Returns the item for which `getValue` is smallest. */
export function findMinimum<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item {
  return items.reduce((best, item) =>
    getValue(item) < getValue(best) ? item : best,
  );
}
