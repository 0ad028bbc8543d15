import type { Position } from '@standbook/domain';
import type { Random } from '../random';
import {
  interpolatePoint,
  measureDistance,
  measureDistanceToLine,
  movePoint,
  projectOntoAxis,
  type Edge,
  type PlanePoint,
} from './plane-geometry';

const METRES_PER_DEGREE = 111_250;
const VERTEX_SPACING_M = 22;
const COLLINEAR_TOLERANCE_M = 0.001;
const WAVELENGTHS_M = [2600, 1700, 1100, 700, 520, 380, 270, 190, 130, 90];
const WAVE_SLOPE = 0.034;

export interface Terrain {
  toPosition(point: PlanePoint): Position;
  toPath(edges: readonly Edge[]): Position[];
}

interface TerrainOptions {
  center: Position;
  /** Every cell vertex, so that neighbours divide a shared edge alike. */
  junctions: readonly PlanePoint[];
  random: Random;
}

/**
 * Maps the plane to coordinates through a series of shear waves. Each is
 * invertible, so straight edges become winding borders that never cross.
 */
export function createTerrain({
  center,
  junctions,
  random,
}: TerrainOptions): Terrain {
  const waves = WAVELENGTHS_M.map((wavelength, index) => ({
    wavelength,
    angle: index * 1.9 + random.getNumber(0, 0.6),
    phase: random.getNumber(0, 2 * Math.PI),
  }));

  function toPosition(point: PlanePoint): Position {
    const [x, y] = waves.reduce((current, { wavelength, angle, phase }) => {
      const cycles = projectOntoAxis(current, angle) / wavelength;
      const shift =
        Math.sin(cycles * 2 * Math.PI + phase) * wavelength * WAVE_SLOPE;
      return movePoint(current, angle + Math.PI / 2, shift);
    }, point);
    const longitudeScale = Math.cos((center[1] * Math.PI) / 180);
    return [
      roundDegrees(center[0] + x / (METRES_PER_DEGREE * longitudeScale)),
      roundDegrees(center[1] + y / METRES_PER_DEGREE),
    ];
  }

  function toPath(edges: readonly Edge[]): Position[] {
    const segments = edges.flatMap((edge) => splitAtJunctions(edge, junctions));
    return segments
      .flatMap(densifyEdge)
      .map(toPosition)
      .filter(differsFromPrevious);
  }

  return { toPosition, toPath };
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(7));
}

function differsFromPrevious(
  position: Position,
  index: number,
  path: Position[],
): boolean {
  return String(position) !== String(path[index - 1]);
}

function splitAtJunctions(
  edge: Edge,
  junctions: readonly PlanePoint[],
): Edge[] {
  const [start, end] = edge;
  const length = measureDistance(start, end);
  const stops = junctions
    .filter(
      (junction) =>
        measureDistance(start, junction) < length &&
        measureDistance(end, junction) < length &&
        measureDistanceToLine(edge, junction) < COLLINEAR_TOLERANCE_M,
    )
    .sort((a, b) => measureDistance(start, a) - measureDistance(start, b));
  return [start, ...stops].map((stop, index) => [stop, stops[index] ?? end]);
}

function densifyEdge(edge: Edge): PlanePoint[] {
  const segmentCount =
    Math.ceil(measureDistance(...edge) / VERTEX_SPACING_M) || 1;
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    interpolatePoint(edge, index / segmentCount),
  );
}
