import {
  createAreaGeometry,
  getGeometryKind,
  getPaths,
  getPolygons,
  isAreaGeometry,
  measureEdge,
  MIN_RING_VERTEX_COUNT,
  type Geometry,
  type GeometryKind,
  type Position,
} from '@standbook/domain';

import type { Sketch, SketchPath } from '../../../store/drawingSlice';
import { closeRing, createPath } from './sketchPath';

export interface SketchMeasurement {
  areaM2: number;
  /** The perimeter of an area or the length of a line. */
  lengthM: number;
  vertexCount: number;
}

export function createSketch(kind: GeometryKind): Sketch {
  return {
    kind,
    paths: [createPath([])],
    activePathIndex: 0,
    undoSteps: [],
    redoSteps: [],
    gapEnds: [],
  };
}

export function createSketchFromGeometry(geometry: Geometry): Sketch {
  const paths = isAreaGeometry(geometry)
    ? getPolygons(geometry).flatMap((rings) =>
        rings.map((ring, index) => createPath(ring.slice(0, -1), index > 0)),
      )
    : getPaths(geometry).map((vertices) => createPath(vertices));
  const sketch = createSketch(getGeometryKind(geometry));
  return { ...sketch, paths, activePathIndex: null };
}

/** Groups the non-empty paths into polygons of closed rings. */
export function getSketchPolygons(paths: SketchPath[]): Position[][][] {
  const polygons: Position[][][] = [];
  for (const { vertices, isHole } of paths) {
    if (vertices.length === 0) continue;
    if (isHole) polygons.at(-1)?.push(closeRing(vertices));
    else polygons.push([closeRing(vertices)]);
  }
  return polygons;
}

/** Returns `null` for a sketch without vertices. The result is not validated. */
export function buildGeometry({
  kind,
  paths,
}: Pick<Sketch, 'kind' | 'paths'>): Geometry | null {
  if (kind === 'area') return createAreaGeometry(getSketchPolygons(paths));

  const lines = paths
    .map((path) => path.vertices)
    .filter((vertices) => vertices.length > 0);
  const [firstLine] = lines;
  if (!firstLine?.[0]) return null;
  if (kind === 'point') return { type: 'Point', coordinates: firstLine[0] };
  return lines.length === 1
    ? { type: 'LineString', coordinates: firstLine }
    : { type: 'MultiLineString', coordinates: lines };
}

/** Adds the closing edges to the running totals; it measures no other edge. */
export function measureSketch({ kind, paths }: Sketch): SketchMeasurement {
  const total = { areaM2: 0, lengthM: 0, vertexCount: 0 };
  for (const path of paths) {
    total.vertexCount += path.vertices.length;
    total.lengthM += path.lengthM;
    const first = path.vertices[0];
    const last = path.vertices.at(-1);
    const isRing =
      kind === 'area' && path.vertices.length >= MIN_RING_VERTEX_COUNT;
    if (!isRing || !first || !last) continue;

    const closingEdge = measureEdge(last, first);
    const areaM2 = Math.abs(path.signedAreaM2 + closingEdge.signedAreaM2);
    total.lengthM += closingEdge.lengthM;
    total.areaM2 += path.isHole ? -areaM2 : areaM2;
  }
  // Subtracting edges from a running total can leave a tiny negative remainder.
  total.lengthM = Math.max(total.lengthM, 0);
  total.areaM2 = Math.max(total.areaM2, 0);
  return total;
}
