import {
  estimateDistanceM,
  findNearestPosition,
  getSegments,
  type Position,
  type Segment,
} from '@standbook/domain';

import type { Sketch, SketchPath } from '../../../store/drawingSlice';
import { closeRing } from './sketchPath';

export interface VertexAddress {
  pathIndex: number;
  vertexIndex: number;
}

export function getVertex(
  sketch: Sketch,
  { pathIndex, vertexIndex }: VertexAddress,
): Position | undefined {
  return sketch.paths[pathIndex]?.vertices[vertexIndex];
}

/** Edge `n` starts at vertex `n`; an area includes its closing edge. */
export function getPathEdges(sketch: Sketch, path: SketchPath): Segment[] {
  return getSegments(
    sketch.kind === 'area' ? closeRing(path.vertices) : path.vertices,
  );
}

/** The first item with the smallest distance, if that is below `toleranceM`. */
export function findNearestItem<Item>(
  items: readonly Item[],
  getDistanceM: (item: Item) => number,
  toleranceM = Infinity,
): Item | undefined {
  let nearestItem: Item | undefined;
  let nearestDistanceM = toleranceM;
  for (const item of items) {
    const distanceM = getDistanceM(item);
    if (distanceM < nearestDistanceM) {
      nearestItem = item;
      nearestDistanceM = distanceM;
    }
  }
  return nearestItem;
}

/** The address at which `position` splits the nearest edge, or extends a line past its end. */
export function findNearestInsertion(
  sketch: Sketch,
  position: Position,
): VertexAddress {
  const candidates = sketch.paths.flatMap((path, pathIndex) => {
    const toCandidate = (
      vertexIndex: number,
      distanceM: number,
    ): { address: VertexAddress; distanceM: number } => ({
      address: { pathIndex, vertexIndex },
      distanceM,
    });
    const edgeCandidates = getPathEdges(sketch, path).map((edge, index) =>
      toCandidate(index + 1, getEdgeDistanceM(edge, position)),
    );
    const first = path.vertices[0];
    const last = path.vertices.at(-1);
    if (sketch.kind === 'area' || !first || !last) return edgeCandidates;
    // The ends come first, so they win the tie with their own edge.
    return [
      toCandidate(path.vertices.length, estimateDistanceM(position, last)),
      toCandidate(0, estimateDistanceM(position, first)),
      ...edgeCandidates,
    ];
  });
  const nearest = findNearestItem(candidates, ({ distanceM }) => distanceM);
  return nearest?.address ?? { pathIndex: 0, vertexIndex: 0 };
}

function getEdgeDistanceM(edge: Segment, position: Position): number {
  const line = { type: 'LineString' as const, coordinates: edge };
  return findNearestPosition(line, position)?.distanceM ?? Infinity;
}
