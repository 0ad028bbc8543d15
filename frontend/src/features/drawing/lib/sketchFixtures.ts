import type { GeometryKind, Position } from '@standbook/domain';

import type { Sketch } from '../../../store/drawingSlice';
import { addVertex } from './sketchEdits';
import { createSketch } from './sketchGeometry';

/** The position `eastM` and `northM` metres from 11° E, 48° N. */
export function toPosition(eastM: number, northM: number): Position {
  return [11 + eastM / 74_625.4, 48 + northM / 111_190.3];
}

export function toPositions(...offsetsM: Position[]): Position[] {
  return offsetsM.map(([eastM, northM]) => toPosition(eastM, northM));
}

export function buildSquareVertices(
  offsetM: number,
  sizeM: number,
): Position[] {
  const endM = offsetM + sizeM;
  return toPositions(
    [offsetM, offsetM],
    [endM, offsetM],
    [endM, endM],
    [offsetM, endM],
  );
}

export function addVertices(sketch: Sketch, positions: Position[]): Sketch {
  return positions.reduce(addVertex, sketch);
}

export function drawSketch(kind: GeometryKind, positions: Position[]): Sketch {
  return addVertices(createSketch(kind), positions);
}
