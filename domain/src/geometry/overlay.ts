import { difference } from '@turf/difference';
import { intersect } from '@turf/intersect';
import { union } from '@turf/union';

import { doBoundsIntersect, getBounds } from './bounds';
import { createAreaGeometry, getPolygons } from './geometry-parts';
import type { AreaGeometry, Position } from './geometry-schema';
import { measureAreaM2, roundToHectares } from './measure';
import { insertTouchingVertices } from './noding';
import { getSignedRingArea } from './planar';

/** About 0.01 m². Clipping along a shared edge leaves slivers below this size. */
const SLIVER_AREA_SQUARE_DEG = 1e-12;

function clipAreas(
  operation: typeof difference,
  areas: readonly AreaGeometry[],
): AreaGeometry | null {
  const result = operation({
    type: 'FeatureCollection',
    features: areas.map((geometry) => ({
      type: 'Feature',
      properties: {},
      geometry,
    })),
  });
  // Turf types a position as number[], but returns pairs for pairs.
  return result && removeSlivers(result.geometry as AreaGeometry);
}

function removeSlivers(area: AreaGeometry): AreaGeometry | null {
  const hasArea = (ring: Position[]): boolean =>
    Math.abs(getSignedRingArea(ring)) >= SLIVER_AREA_SQUARE_DEG;
  return createAreaGeometry(
    getPolygons(area)
      .map((rings) => rings.filter(hasArea))
      .filter((rings) => rings.length > 0),
  );
}

/** The common part of both areas, or `null` when there is none. */
export function intersectAreas(
  first: AreaGeometry,
  second: AreaGeometry,
): AreaGeometry | null {
  if (!doBoundsIntersect(getBounds(first), getBounds(second))) return null;
  return clipAreas(intersect, [first, second]);
}

/** Rounded to 0.01 ha. */
export function measureOverlapHa(
  first: AreaGeometry,
  second: AreaGeometry,
): number {
  const overlap = intersectAreas(first, second);
  return overlap ? roundToHectares(measureAreaM2(overlap)) : 0;
}

/** `area` without `cutter`, or `null` when nothing remains. */
export function subtractArea(
  area: AreaGeometry,
  cutter: AreaGeometry,
): AreaGeometry | null {
  return clipAreas(difference, [
    insertTouchingVertices(area, cutter),
    insertTouchingVertices(cutter, area),
  ]);
}

/** Returns `null` when `areas` is empty. */
export function uniteAreas(
  areas: readonly AreaGeometry[],
): AreaGeometry | null {
  return areas.length < 2 ? (areas[0] ?? null) : clipAreas(union, areas);
}
