import { arePositionsEqual } from './geometry-parts';
import type { Position } from './geometry-schema';
import {
  findCrossingFraction,
  getOrientation,
  getSignedRingArea,
  interpolatePosition,
} from './planar';

/** An edge directed from west to east. */
interface SweepEdge {
  start: Position;
  end: Position;
  /** The change of the winding number from below the edge to above it. */
  windingDelta: number;
  windingAbove: number;
}

export type RingDefect =
  | { kind: 'crossing'; position: Position }
  /** A hole outside its shell or inside another hole, or a shell inside another. */
  | { kind: 'nesting' };

/**
 * Finds a topology defect with a Shamos-Hoey sweep, in O(n log n) comparisons.
 *
 * With shells counter-clockwise and holes clockwise, a valid area has a winding
 * number of 0 or 1 everywhere. Rings that touch at a vertex keep that property.
 * Rings that cross at a vertex have three different winding numbers around it.
 */
export function findRingDefect(polygons: Position[][][]): RingDefect | null {
  const activeEdges: SweepEdge[] = [];
  let hasNestingDefect = false;

  for (const { vertex, startingEdges } of createEvents(polygons)) {
    const position = advanceSweep(activeEdges, vertex, startingEdges);
    if (position) return { kind: 'crossing', position };
    hasNestingDefect ||= startingEdges.some(
      (edge) => edge.windingAbove < 0 || edge.windingAbove > 1,
    );
  }
  return hasNestingDefect ? { kind: 'nesting' } : null;
}

function comparePositions(first: Position, second: Position): number {
  return first[0] - second[0] || first[1] - second[1];
}

interface SweepEvent {
  vertex: Position;
  startingEdges: SweepEdge[];
}

/** Appends one event for each position of `ring`, with the edges that lead east from it. */
function appendRingEvents(
  events: SweepEvent[],
  ring: Position[],
  isShell: boolean,
): void {
  const isCounterClockwise = getSignedRingArea(ring) > 0;
  const eastwardDelta = isCounterClockwise === isShell ? 1 : -1;
  let previous: SweepEvent | undefined;
  for (const vertex of ring) {
    if (previous && arePositionsEqual(previous.vertex, vertex)) continue;
    const current: SweepEvent = { vertex, startingEdges: [] };
    if (previous) {
      const isEastward = comparePositions(previous.vertex, vertex) < 0;
      const west = isEastward ? previous : current;
      west.startingEdges.push({
        start: west.vertex,
        end: isEastward ? vertex : previous.vertex,
        windingDelta: isEastward ? eastwardDelta : -eastwardDelta,
        windingAbove: 0,
      });
    }
    events.push(current);
    previous = current;
  }
}

/** One event per distinct vertex, from west to east. */
function createEvents(polygons: Position[][][]): SweepEvent[] {
  const ringEvents: SweepEvent[] = [];
  for (const rings of polygons) {
    rings.forEach((ring, index) =>
      appendRingEvents(ringEvents, ring, index === 0),
    );
  }
  ringEvents.sort((first, second) =>
    comparePositions(first.vertex, second.vertex),
  );

  const events: SweepEvent[] = [];
  for (const event of ringEvents) {
    const previous = events[events.length - 1];
    if (previous && arePositionsEqual(previous.vertex, event.vertex)) {
      previous.startingEdges.push(...event.startingEdges);
    } else {
      events.push(event);
    }
  }
  return events;
}

/** Updates `activeEdges` (ordered south to north) at `vertex`; returns a crossing if it finds one. */
function advanceSweep(
  activeEdges: SweepEdge[],
  vertex: Position,
  startingEdges: SweepEdge[],
): Position | null {
  const getSide = (edge: SweepEdge): number =>
    getOrientation(edge.start, edge.end, vertex);
  const lowerIndex = findBoundary(activeEdges, (edge) => getSide(edge) > 0);
  const upperIndex = findBoundary(activeEdges, (edge) => getSide(edge) >= 0);
  const edgeBelow = activeEdges[lowerIndex - 1];
  const edgeAbove = activeEdges[upperIndex];
  const incoming = activeEdges.slice(lowerIndex, upperIndex);
  const outgoing = incoming.filter(
    (edge) => !arePositionsEqual(edge.end, vertex),
  );
  for (const edge of startingEdges) outgoing.push(edge);
  if (outgoing.length > 1) {
    outgoing.sort((first, second) =>
      getOrientation(vertex, second.end, first.end),
    );
  }

  if (hasCollinearPair(vertex, outgoing)) return vertex;
  const windingBelow = edgeBelow?.windingAbove ?? 0;
  if (propagateWinding(windingBelow, incoming, outgoing) > 1) return vertex;

  activeEdges.splice(lowerIndex, incoming.length, ...outgoing);
  if (outgoing.length === 0) return findCrossing(edgeBelow, edgeAbove);
  return (
    findCrossing(edgeBelow, outgoing[0]) ??
    findCrossing(outgoing[outgoing.length - 1], edgeAbove)
  );
}

/** Binary search for the index of the first edge that fails `isBefore`. */
function findBoundary(
  edges: SweepEdge[],
  isBefore: (edge: SweepEdge) => boolean,
): number {
  let low = 0;
  let high = edges.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const edge = edges[middle];
    if (edge && isBefore(edge)) low = middle + 1;
    else high = middle;
  }
  return low;
}

function hasCollinearPair(vertex: Position, sortedEdges: SweepEdge[]): boolean {
  return sortedEdges.some((edge, index) => {
    const next = sortedEdges[index + 1];
    return next && getOrientation(vertex, edge.end, next.end) === 0;
  });
}

/** Sets `windingAbove` on `outgoing`; returns the range of winding numbers around the vertex. */
function propagateWinding(
  windingBelow: number,
  incoming: SweepEdge[],
  outgoing: SweepEdge[],
): number {
  let winding = windingBelow;
  let minimum = winding;
  let maximum = winding;
  // An edge that passes through the vertex is in both lists, so this loop comes first.
  for (const { windingAbove } of incoming) {
    minimum = Math.min(minimum, windingAbove);
    maximum = Math.max(maximum, windingAbove);
  }
  for (const edge of outgoing) {
    winding += edge.windingDelta;
    edge.windingAbove = winding;
    minimum = Math.min(minimum, winding);
    maximum = Math.max(maximum, winding);
  }
  return maximum - minimum;
}

function findCrossing(first?: SweepEdge, second?: SweepEdge): Position | null {
  if (!first || !second) return null;
  const fraction = findCrossingFraction(
    [first.start, first.end],
    [second.start, second.end],
  );
  if (fraction === null) return null;
  return interpolatePosition([first.start, first.end], fraction);
}
