import { arePositionsEqual, getSegments } from './geometry-parts';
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

function createRingEdges(ring: Position[], isShell: boolean): SweepEdge[] {
  const isCounterClockwise = getSignedRingArea(ring) > 0;
  const eastwardDelta = isCounterClockwise === isShell ? 1 : -1;
  return getSegments(ring)
    .filter(([from, to]) => !arePositionsEqual(from, to))
    .map(([from, to]) => {
      const isEastward = comparePositions(from, to) < 0;
      return {
        start: isEastward ? from : to,
        end: isEastward ? to : from,
        windingDelta: isEastward ? eastwardDelta : -eastwardDelta,
        windingAbove: 0,
      };
    });
}

interface SweepEvent {
  vertex: Position;
  startingEdges: SweepEdge[];
}

/** One event per distinct vertex, from west to east. */
function createEvents(polygons: Position[][][]): SweepEvent[] {
  const endpoints = polygons
    .flatMap((rings) =>
      rings.flatMap((ring, index) => createRingEdges(ring, index === 0)),
    )
    .flatMap((edge): SweepEvent[] => [
      { vertex: edge.start, startingEdges: [edge] },
      { vertex: edge.end, startingEdges: [] },
    ])
    .sort((first, second) => comparePositions(first.vertex, second.vertex));

  const events: SweepEvent[] = [];
  for (const endpoint of endpoints) {
    const previous = events[events.length - 1];
    if (previous && arePositionsEqual(previous.vertex, endpoint.vertex)) {
      previous.startingEdges.push(...endpoint.startingEdges);
    } else {
      events.push(endpoint);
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
  const outgoing = incoming
    .filter((edge) => !arePositionsEqual(edge.end, vertex))
    .concat(startingEdges)
    .sort((first, second) => getOrientation(vertex, second.end, first.end));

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
  const windings = new Set(incoming.map((edge) => edge.windingAbove));
  let winding = windingBelow;
  windings.add(winding);
  for (const edge of outgoing) {
    winding += edge.windingDelta;
    edge.windingAbove = winding;
    windings.add(winding);
  }
  // Adjacent sectors differ by exactly 1, so the values are consecutive.
  return windings.size - 1;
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
