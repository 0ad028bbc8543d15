import { MIN_RING_VERTEX_COUNT, type Position } from '@standbook/domain';

import type {
  MapIconName,
  MapMarker,
  MapPolygon,
  MapPolyline,
} from '../../../platform/mapView';
import type { Sketch } from '../../../store/drawingSlice';
import { applyOpacity, type MapColors } from '../../../theme';
import { getActivePath } from './sketchEdits';
import { getSketchPolygons } from './sketchGeometry';
import type { SketchHandle } from './sketchHandles';
import { closeRing } from './sketchPath';
import type { VertexAddress } from './sketchSearch';
import { findGapEdges } from './walk';

/** Above every shape and marker of the backdrop. */
const BASE_Z_INDEX = 1000;
const FILL_OPACITY = 0.45;
const GUIDE_FILL_OPACITY = 0.25;
const LINE_WIDTH = 3;
const CASING_WIDTH = 6;

const HANDLE_ICONS: Record<SketchHandle['kind'], MapIconName> = {
  vertex: 'vertex',
  selectedVertex: 'vertexSelected',
  midpoint: 'midpoint',
};

export function buildFillPolygons(
  sketch: Sketch,
  colors: MapColors,
): MapPolygon[] {
  if (sketch.kind !== 'area') return [];
  const paths = sketch.paths.filter(
    (path) => path.vertices.length >= MIN_RING_VERTEX_COUNT,
  );
  const revision = paths
    .filter((path) => path.isHole)
    .map((hole) => `${hole.lengthM}:${hole.signedAreaM2}`)
    .join();
  const fillColor = applyOpacity(colors.selection, FILL_OPACITY);
  return getSketchPolygons(paths).map((rings, index) => ({
    id: `sketch-fill-${index}`,
    zIndex: BASE_Z_INDEX,
    rings,
    revision,
    fillColor,
    strokeColor: fillColor,
    strokeWidth: 0,
  }));
}

function buildCasedLine(
  id: string,
  path: Position[],
  colors: MapColors,
): MapPolyline[] {
  if (path.length < 2) return [];
  return [
    {
      id: `${id}-casing`,
      zIndex: BASE_Z_INDEX + 1,
      path,
      strokeColor: colors.casing,
      strokeWidth: CASING_WIDTH,
    },
    {
      id,
      zIndex: BASE_Z_INDEX + 2,
      path,
      strokeColor: colors.selectionOutline,
      strokeWidth: LINE_WIDTH,
    },
  ];
}

function buildDashedLine(
  id: string,
  path: Position[],
  strokeColor: string,
): MapPolyline {
  return {
    id,
    zIndex: BASE_Z_INDEX + 3,
    path,
    strokeColor,
    strokeWidth: LINE_WIDTH,
    isDashed: true,
  };
}

/** The active ring is left open; `getDrawingGuide` shows how it closes. */
export function buildOutlines(
  sketch: Sketch,
  colors: MapColors,
): MapPolyline[] {
  const outlines = sketch.paths.flatMap(({ vertices }, index) => {
    const isClosed = sketch.kind === 'area' && index !== sketch.activePathIndex;
    const path = isClosed ? closeRing(vertices) : vertices;
    return buildCasedLine(`sketch-outline-${index}`, path, colors);
  });
  const gaps = findGapEdges(sketch).map((edge, index) => ({
    ...buildDashedLine(`sketch-gap-${index}`, edge, colors.invalid),
    strokeWidth: CASING_WIDTH,
  }));
  return [...outlines, ...gaps];
}

/** The edges that are not fixed yet: to `aimedPosition`, and back to the first vertex. */
export function getDrawingGuide(
  sketch: Sketch,
  aimedPosition: Position | null,
): Position[] {
  const vertices = getActivePath(sketch)?.vertices ?? [];
  const aimed = aimedPosition ? [aimedPosition] : [];
  const isClosing =
    sketch.kind === 'area' &&
    vertices.length + aimed.length >= MIN_RING_VERTEX_COUNT;
  return [
    ...vertices.slice(-1),
    ...aimed,
    ...(isClosing ? vertices.slice(0, 1) : []),
  ];
}

/** The edges that the vertex at `address` would have at `aimedPosition`. */
export function getMoveGuide(
  sketch: Sketch,
  { pathIndex, vertexIndex }: VertexAddress,
  aimedPosition: Position,
): Position[] {
  const vertices = sketch.paths[pathIndex]?.vertices ?? [];
  const getNeighbour = (index: number): Position | undefined =>
    sketch.kind === 'area'
      ? vertices.at(index % vertices.length)
      : vertices[index];
  return [
    getNeighbour(vertexIndex - 1),
    aimedPosition,
    getNeighbour(vertexIndex + 1),
  ].filter((position) => position !== undefined);
}

/** The triangle that the aimed vertex would add to the area or take from it. */
export function buildGuideFills(
  path: Position[],
  colors: MapColors,
): MapPolygon[] {
  if (path.length < MIN_RING_VERTEX_COUNT) return [];
  const fillColor = applyOpacity(colors.selection, GUIDE_FILL_OPACITY);
  return [
    {
      id: 'sketch-guide-fill',
      zIndex: BASE_Z_INDEX,
      rings: [closeRing(path)],
      fillColor,
      strokeColor: fillColor,
      strokeWidth: 0,
    },
  ];
}

export function buildGuideLines(
  path: Position[],
  strokeColor: string,
): MapPolyline[] {
  return path.length < 2
    ? []
    : [buildDashedLine('sketch-guide', path, strokeColor)];
}

export function buildHandleMarkers(
  handles: SketchHandle[],
  onDragEnd: (address: VertexAddress, position: Position) => void,
): MapMarker[] {
  return handles.map(({ kind, address, position }) => ({
    id: `sketch-${kind}-${address.pathIndex}-${address.vertexIndex}`,
    zIndex: BASE_Z_INDEX + (kind === 'selectedVertex' ? 1 : 0),
    position,
    icon: HANDLE_ICONS[kind],
    onDragEnd:
      kind === 'selectedVertex'
        ? (dropPosition) => onDragEnd(address, dropPosition)
        : undefined,
  }));
}

export function buildCrossingMarkers(crossing: Position | null): MapMarker[] {
  if (!crossing) return [];
  return [
    {
      id: 'sketch-crossing',
      zIndex: BASE_Z_INDEX + 2,
      position: crossing,
      icon: 'crossing',
    },
  ];
}
