import {
  arePositionsEqual,
  containsPosition,
  MIN_LINE_VERTEX_COUNT,
  MIN_RING_VERTEX_COUNT,
  type Position,
} from '@standbook/domain';

import type { Sketch, SketchPath } from '../../../store/drawingSlice';
import { applyEdit } from './sketchHistory';
import { closeRing, createPath } from './sketchPath';
import { findNearestInsertion, type VertexAddress } from './sketchSearch';

export function getActivePath(sketch: Sketch): SketchPath | undefined {
  return sketch.activePathIndex === null
    ? undefined
    : sketch.paths[sketch.activePathIndex];
}

/** Whether the active path is a hole or a further part, which the user finishes explicitly. */
export function getExtraPathRole(sketch: Sketch): 'hole' | 'part' | null {
  const path = getActivePath(sketch);
  if (!path || sketch.activePathIndex === 0) return null;
  return path.isHole ? 'hole' : 'part';
}

export function hasMinimumVertices(sketch: Sketch, count: number): boolean {
  return (
    count >=
    (sketch.kind === 'area' ? MIN_RING_VERTEX_COUNT : MIN_LINE_VERTEX_COUNT)
  );
}

function replaceVertices(
  sketch: Sketch,
  { pathIndex, vertexIndex }: VertexAddress,
  deleteCount: number,
  inserted: Position[],
): Sketch {
  const vertices = sketch.paths[pathIndex]?.vertices ?? [];
  const removed = vertices.slice(vertexIndex, vertexIndex + deleteCount);
  return applyEdit(sketch, {
    target: 'vertices',
    pathIndex,
    index: vertexIndex,
    removed,
    inserted,
  });
}

export function insertVertex(
  sketch: Sketch,
  address: VertexAddress,
  position: Position,
): Sketch {
  return replaceVertices(sketch, address, 0, [position]);
}

export function moveVertex(
  sketch: Sketch,
  address: VertexAddress,
  position: Position,
): Sketch {
  return replaceVertices(sketch, address, 1, [position]);
}

/** Places the point, extends the active path, or splits the nearest edge. */
export function addVertex(sketch: Sketch, position: Position): Sketch {
  if (sketch.kind === 'point') {
    return moveVertex(sketch, { pathIndex: 0, vertexIndex: 0 }, position);
  }
  const pathIndex = sketch.activePathIndex;
  const path = getActivePath(sketch);
  if (pathIndex === null || !path) {
    return insertVertex(
      sketch,
      findNearestInsertion(sketch, position),
      position,
    );
  }

  const lastVertex = path.vertices.at(-1);
  if (lastVertex && arePositionsEqual(lastVertex, position)) return sketch;
  if (!lastVertex && path.isHole) {
    return placeHole(sketch, pathIndex, position);
  }
  const vertexIndex = path.vertices.length;
  return insertVertex(sketch, { pathIndex, vertexIndex }, position);
}

/** Moves the new hole behind the shell that contains its first vertex. */
function placeHole(
  sketch: Sketch,
  holeIndex: number,
  position: Position,
): Sketch {
  const paths = sketch.paths.filter((_, index) => index !== holeIndex);
  const shellIndex = paths.findIndex(
    ({ isHole, vertices }) =>
      !isHole &&
      hasMinimumVertices(sketch, vertices.length) &&
      containsPosition(
        { type: 'Polygon', coordinates: [closeRing(vertices)] },
        position,
      ),
  );
  const targetIndex = shellIndex === -1 ? holeIndex : shellIndex + 1;
  paths.splice(targetIndex, 0, createPath([position], true));
  return replacePaths(sketch, paths, targetIndex);
}

function replacePaths(
  sketch: Sketch,
  inserted: SketchPath[],
  activePathIndex: number | null,
): Sketch {
  return applyEdit(
    sketch,
    { target: 'paths', index: 0, removed: sketch.paths, inserted },
    activePathIndex,
  );
}

/** A finished hole or part that would fall below its minimum is removed as a whole. */
export function removeVertex(sketch: Sketch, address: VertexAddress): Sketch {
  const path = sketch.paths[address.pathIndex];
  if (!path) return sketch;
  const isActive = address.pathIndex === sketch.activePathIndex;
  const becomesIncomplete =
    !isActive && !hasMinimumVertices(sketch, path.vertices.length - 1);
  return becomesIncomplete && canRemovePath(sketch, address.pathIndex)
    ? removePath(sketch, address.pathIndex)
    : replaceVertices(sketch, address, 1, []);
}

export function canRemovePath(sketch: Sketch, pathIndex: number): boolean {
  const shellCount = sketch.paths.filter((path) => !path.isHole).length;
  return sketch.paths[pathIndex]?.isHole === true || shellCount > 1;
}

/** Removes a hole, or a part together with its holes. */
export function removePath(sketch: Sketch, pathIndex: number): Sketch {
  let endIndex = pathIndex + 1;
  if (!sketch.paths[pathIndex]?.isHole) {
    while (sketch.paths[endIndex]?.isHole) endIndex += 1;
  }
  const removed = sketch.paths.slice(pathIndex, endIndex);
  return applyEdit(
    sketch,
    { target: 'paths', index: pathIndex, removed, inserted: [] },
    null,
  );
}

export function startPath(sketch: Sketch, role: 'hole' | 'part'): Sketch {
  const index = sketch.paths.length;
  const inserted = [createPath([], role === 'hole')];
  return applyEdit(
    sketch,
    { target: 'paths', index, removed: [], inserted },
    index,
  );
}

/** Stops extending the active hole or part, and drops it if it is incomplete. */
export function finishPath(sketch: Sketch): Sketch {
  const path = getActivePath(sketch);
  if (sketch.activePathIndex === null || !path) return sketch;
  if (hasMinimumVertices(sketch, path.vertices.length)) {
    return { ...sketch, activePathIndex: null };
  }
  return canRemovePath(sketch, sketch.activePathIndex)
    ? removePath(sketch, sketch.activePathIndex)
    : sketch;
}

export function clearSketch(sketch: Sketch): Sketch {
  return replacePaths(sketch, [createPath([])], 0);
}
