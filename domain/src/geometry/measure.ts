import { Geodesic } from 'geographiclib-geodesic';

import { getPaths, getSegments, isAreaGeometry } from './geometry-parts';
import type { Geometry, Position } from './geometry-schema';
import { sumRingAreas } from './planar';

export interface GeometryMeasurement {
  /** Rounded to 0.01 ha; 0 for points and lines. */
  areaHa: number;
  /** Rounded to 1 m. All rings of an area, the length of a line, 0 for a point. */
  perimeterM: number;
}

export interface EdgeMeasurement {
  lengthM: number;
  /** The area between the edge and the equator. Its sum over a ring is the ring's signed area. */
  signedAreaM2: number;
}

const SQUARE_METERS_PER_HECTARE_HUNDREDTH = 100;

function solveGeodesic(
  from: Position,
  to: Position,
  outputMask: number,
): ReturnType<typeof Geodesic.WGS84.Inverse> {
  return Geodesic.WGS84.Inverse(from[1], from[0], to[1], to[0], outputMask);
}

/** Measures one geodesic on the WGS 84 ellipsoid. */
export function measureEdge(from: Position, to: Position): EdgeMeasurement {
  const outputMask = Geodesic.DISTANCE | Geodesic.AREA;
  const { s12 = 0, S12 = 0 } = solveGeodesic(from, to, outputMask);
  return { lengthM: s12, signedAreaM2: S12 };
}

export function measureDistanceM(from: Position, to: Position): number {
  return solveGeodesic(from, to, Geodesic.DISTANCE).s12 ?? 0;
}

/** The initial bearing, clockwise from north, from 0 up to 360. */
export function measureBearingDeg(from: Position, to: Position): number {
  const { azi1 = 0 } = solveGeodesic(from, to, Geodesic.AZIMUTH);
  return (azi1 + 360) % 360;
}

function measurePath(path: Position[]): EdgeMeasurement {
  const total = { lengthM: 0, signedAreaM2: 0 };
  for (const [from, to] of getSegments(path)) {
    const edge = measureEdge(from, to);
    total.lengthM += edge.lengthM;
    total.signedAreaM2 += edge.signedAreaM2;
  }
  return total;
}

function measureUnrounded(geometry: Geometry): {
  areaM2: number;
  lengthM: number;
} {
  let lengthM = 0;
  if (!isAreaGeometry(geometry)) {
    for (const path of getPaths(geometry)) lengthM += measurePath(path).lengthM;
    return { areaM2: 0, lengthM };
  }
  const areaM2 = sumRingAreas(geometry, (ring) => {
    const measurement = measurePath(ring);
    lengthM += measurement.lengthM;
    return Math.abs(measurement.signedAreaM2);
  });
  return { areaM2: Math.max(areaM2, 0), lengthM };
}

export function roundToHectares(areaM2: number): number {
  return Math.round(areaM2 / SQUARE_METERS_PER_HECTARE_HUNDREDTH) / 100;
}

/** Unrounded; 0 for points and lines. */
export function measureAreaM2(geometry: Geometry): number {
  return isAreaGeometry(geometry) ? measureUnrounded(geometry).areaM2 : 0;
}

/** Like `measureGeometry`, with the area in whole square metres too. */
export function measureGeometryInDetail(
  geometry: Geometry,
): GeometryMeasurement & { areaM2: number } {
  const { areaM2, lengthM } = measureUnrounded(geometry);
  return {
    areaHa: roundToHectares(areaM2),
    areaM2: Math.round(areaM2),
    perimeterM: Math.round(lengthM),
  };
}

export function measureGeometry(geometry: Geometry): GeometryMeasurement {
  const { areaHa, perimeterM } = measureGeometryInDetail(geometry);
  return { areaHa, perimeterM };
}
