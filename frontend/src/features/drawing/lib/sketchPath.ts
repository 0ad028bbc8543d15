import { getSegments, measureEdge, type Position } from '@standbook/domain';

import type { SketchPath } from '../../../store/drawingSlice';

export function createPath(vertices: Position[], isHole = false): SketchPath {
  const path = { isHole, vertices, lengthM: 0, signedAreaM2: 0 };
  for (const [from, to] of getSegments(vertices)) {
    const edge = measureEdge(from, to);
    path.lengthM += edge.lengthM;
    path.signedAreaM2 += edge.signedAreaM2;
  }
  return path;
}

export function spliceItems<Item>(
  items: Item[],
  index: number,
  deleteCount: number,
  inserted: Item[],
): Item[] {
  return items
    .slice(0, index)
    .concat(inserted, items.slice(index + deleteCount));
}

/** Measures only the edges that change, so the cost does not grow with the path. */
export function spliceVertices(
  path: SketchPath,
  index: number,
  deleteCount: number,
  inserted: Position[],
): SketchPath {
  const vertices = spliceItems(path.vertices, index, deleteCount, inserted);
  const startIndex = Math.max(index - 1, 0);
  const before = createPath(
    path.vertices.slice(startIndex, index + deleteCount + 1),
  );
  const after = createPath(
    vertices.slice(startIndex, index + inserted.length + 1),
  );
  return {
    isHole: path.isHole,
    vertices,
    lengthM: path.lengthM - before.lengthM + after.lengthM,
    signedAreaM2: path.signedAreaM2 - before.signedAreaM2 + after.signedAreaM2,
  };
}

export function closeRing(vertices: Position[]): Position[] {
  return vertices.concat(vertices.slice(0, 1));
}
