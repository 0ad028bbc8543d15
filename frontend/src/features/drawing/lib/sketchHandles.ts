import {
  doBoundsIntersect,
  estimateDistanceM,
  interpolatePosition,
  type MapViewport,
  type Position,
} from '@standbook/domain';

import type { Sketch } from '../../../store/drawingSlice';
import {
  findNearestItem,
  getPathEdges,
  getVertex,
  type VertexAddress,
} from './sketchSearch';

const TOUCH_RADIUS_POINTS = 20;
const MIN_HANDLE_SPACING_POINTS = 16;
const MIN_MIDPOINT_EDGE_POINTS = 64;

/** Native markers are slow. Beyond this count the user zooms in to get handles. */
const MAX_HANDLE_COUNT = 120;

export interface SketchHandle {
  /** A midpoint inserts a vertex at `address`. */
  kind: 'vertex' | 'selectedVertex' | 'midpoint';
  address: VertexAddress;
  position: Position;
}

export function isInViewport(
  position: Position,
  viewport: MapViewport | null,
): boolean {
  return (
    viewport !== null &&
    doBoundsIntersect([...position, ...position], viewport.bounds)
  );
}

/** Skips vertices that would cover the previous handle on the screen. */
function listVertexHandles(
  sketch: Sketch,
  viewport: MapViewport,
): SketchHandle[] {
  const minSpacingM = MIN_HANDLE_SPACING_POINTS * viewport.metersPerPoint;
  const handles: SketchHandle[] = [];
  sketch.paths.forEach((path, pathIndex) => {
    let previous: Position | undefined;
    path.vertices.forEach((position, vertexIndex) => {
      if (handles.length > MAX_HANDLE_COUNT) return;
      if (previous && estimateDistanceM(previous, position) < minSpacingM)
        return;
      previous = position;
      if (!isInViewport(position, viewport)) return;
      handles.push({
        kind: 'vertex',
        address: { pathIndex, vertexIndex },
        position,
      });
    });
  });
  return handles;
}

function listMidpointHandles(
  sketch: Sketch,
  viewport: MapViewport,
): SketchHandle[] {
  const minLengthM = MIN_MIDPOINT_EDGE_POINTS * viewport.metersPerPoint;
  return sketch.paths
    .flatMap((path, pathIndex) =>
      getPathEdges(sketch, path).flatMap((edge, edgeIndex): SketchHandle[] => {
        if (estimateDistanceM(...edge) < minLengthM) return [];
        const address = { pathIndex, vertexIndex: edgeIndex + 1 };
        return [
          {
            kind: 'midpoint',
            address,
            position: interpolatePosition(edge, 0.5),
          },
        ];
      }),
    )
    .filter((handle) => isInViewport(handle.position, viewport));
}

export function listHandles(
  sketch: Sketch,
  viewport: MapViewport,
  selectedAddress: VertexAddress | null,
): SketchHandle[] {
  const selectedPosition =
    selectedAddress && getVertex(sketch, selectedAddress);
  // While a path is being extended, a midpoint would intercept taps meant for it.
  const hasMidpoints = sketch.activePathIndex === null || !!selectedPosition;
  const handles = [
    ...listVertexHandles(sketch, viewport),
    ...(hasMidpoints ? listMidpointHandles(sketch, viewport) : []),
  ];
  const shownHandles = handles.length > MAX_HANDLE_COUNT ? [] : handles;
  if (!selectedAddress || !selectedPosition) return shownHandles;
  return [
    ...shownHandles.filter((handle) => handle.position !== selectedPosition),
    {
      kind: 'selectedVertex',
      address: selectedAddress,
      position: selectedPosition,
    },
  ];
}

export function findTappedHandle(
  handles: SketchHandle[],
  position: Position,
  metersPerPoint: number,
): SketchHandle | undefined {
  return findNearestItem(
    handles,
    (handle) => estimateDistanceM(position, handle.position),
    TOUCH_RADIUS_POINTS * metersPerPoint,
  );
}
