import {
  arePositionsEqual,
  estimateDistanceM,
  getSegments,
  type Position,
  type Segment,
} from '@standbook/domain';

import type { LocationFix } from '../../../platform/location';
import type { Sketch } from '../../../store/drawingSlice';
import { addVertex, getActivePath } from './sketchEdits';

const MAX_ACCURACY_M = 25;
const MAX_FIX_AGE_MS = 10_000;
const MIN_VERTEX_SPACING_M = 5;

/** A longer step is an outlier or an interruption; the next fix tells which. */
const MAX_STEP_M = 30;

export interface WalkState {
  sketch: Sketch;
  /** A first or distant fix that is added only if the next fix is near it. */
  unconfirmedPosition: Position | null;
}

export function isFixUsable(fix: LocationFix, nowMs: number): boolean {
  return (
    fix.accuracyM !== null &&
    fix.accuracyM <= MAX_ACCURACY_M &&
    nowMs - fix.timestamp <= MAX_FIX_AGE_MS
  );
}

export function recordWalkFix(
  state: WalkState,
  fix: LocationFix,
  nowMs: number,
): WalkState {
  if (!isFixUsable(fix, nowMs)) return state;
  const { sketch, unconfirmedPosition } = state;
  const { position } = fix;
  const lastVertex = getActivePath(sketch)?.vertices.at(-1);

  if (lastVertex && isWithinStep(lastVertex, position)) {
    return {
      sketch: addSpacedVertex(sketch, position),
      unconfirmedPosition: null,
    };
  }
  if (!unconfirmedPosition || !isWithinStep(unconfirmedPosition, position)) {
    return { sketch, unconfirmedPosition: position };
  }

  const gapEnds = lastVertex
    ? [...sketch.gapEnds, unconfirmedPosition]
    : sketch.gapEnds;
  const resumed = addVertex({ ...sketch, gapEnds }, unconfirmedPosition);
  return {
    sketch: addSpacedVertex(resumed, position),
    unconfirmedPosition: null,
  };
}

function isWithinStep(from: Position, to: Position): boolean {
  return estimateDistanceM(from, to) <= MAX_STEP_M;
}

function addSpacedVertex(sketch: Sketch, position: Position): Sketch {
  const lastVertex = getActivePath(sketch)?.vertices.at(-1);
  const isTooClose =
    lastVertex &&
    estimateDistanceM(lastVertex, position) < MIN_VERTEX_SPACING_M;
  return isTooClose ? sketch : addVertex(sketch, position);
}

/** The edges that bridge an interruption. Moving or removing the end vertex clears the mark. */
export function findGapEdges(sketch: Sketch): Segment[] {
  if (sketch.gapEnds.length === 0) return [];
  return sketch.paths.flatMap((path) =>
    getSegments(path.vertices).filter(([, end]) =>
      sketch.gapEnds.some((gapEnd) => arePositionsEqual(gapEnd, end)),
    ),
  );
}
