import { getPaths, type Segment } from './geometry-parts';
import type { Bounds, Geometry, Position } from './geometry-schema';
import { getOrientation } from './planar';

export function getBounds(geometry: Geometry): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const path of getPaths(geometry)) {
    for (const position of path) {
      if (position[0] < bounds[0]) bounds[0] = position[0];
      if (position[1] < bounds[1]) bounds[1] = position[1];
      if (position[0] > bounds[2]) bounds[2] = position[0];
      if (position[1] > bounds[3]) bounds[3] = position[1];
    }
  }
  return bounds;
}

export function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return [
    Math.min(first[0], second[0]),
    Math.min(first[1], second[1]),
    Math.max(first[2], second[2]),
    Math.max(first[3], second[3]),
  ];
}

/** Bounds that only touch intersect. */
export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first[0] <= second[2] &&
    second[0] <= first[2] &&
    first[1] <= second[3] &&
    second[1] <= first[3]
  );
}

export function getBoundsCenter(bounds: Bounds): Position {
  return [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2];
}

export function doesSegmentIntersectBounds(
  [start, end]: Segment,
  bounds: Bounds,
): boolean {
  const segmentBounds: Bounds = [
    Math.min(start[0], end[0]),
    Math.min(start[1], end[1]),
    Math.max(start[0], end[0]),
    Math.max(start[1], end[1]),
  ];
  if (!doBoundsIntersect(segmentBounds, bounds)) return false;

  const [west, south, east, north] = bounds;
  const cornerSides = [
    getOrientation(start, end, [west, south]),
    getOrientation(start, end, [east, south]),
    getOrientation(start, end, [east, north]),
    getOrientation(start, end, [west, north]),
  ];
  return Math.min(...cornerSides) <= 0 && Math.max(...cornerSides) >= 0;
}
