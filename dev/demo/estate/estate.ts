import type { Position } from '@standbook/domain';
import { createRandom, getItem } from '../random';
import { createCompartmentCells, subdivideCell } from './partition';
import {
  getCellCenter,
  getEdges,
  measureCellArea,
  measureDistanceToLine,
  movePoint,
  type Cell,
  type Edge,
  type PlanePoint,
} from './plane-geometry';
import { findRoute } from './route';
import { createTerrain, type Terrain } from './terrain';

const MEAN_PLOT_AREA_M2 = 50_000;
const PATCH_VERTEX_COUNT = 18;

/** An offset from a plot's centre. Offsets up to length 1 stay inside the plot. */
export type PlotOffset = PlanePoint;

/** The land of one stand. */
export interface Plot {
  compartmentIndex: number;
  /** The index within the compartment. */
  index: number;
  ring: Position[];
  /** The radius of the circle around the centre that fits inside. */
  innerRadiusM: number;
  getPosition(offset: PlotOffset): Position;
  /** An oval ring around `offset`; `radius` has the unit of the offset. */
  createPatch(offset: PlotOffset, radius: number): Position[];
}

export interface Estate {
  compartmentRings: Position[][];
  plots: Plot[];
  /** A path along compartment borders; `ends` are in metres from the centre. */
  createRoute(ends: Edge): Position[];
}

export interface EstateOptions {
  center: Position;
  compartmentCount: number;
  seed: number;
}

/** Divides a forest into compartments, and those into adjoining plots. */
export function generateEstate({
  center,
  compartmentCount,
  seed,
}: EstateOptions): Estate {
  const random = createRandom(seed);
  const compartments = createCompartmentCells(compartmentCount, random);
  const cellsByCompartment = compartments.map((compartment) => {
    const meanCount = measureCellArea(compartment) / MEAN_PLOT_AREA_M2;
    const count = Math.round(meanCount * random.getNumber(0.55, 1.5));
    return subdivideCell(compartment, count, random);
  });
  const terrain = createTerrain({
    center,
    junctions: cellsByCompartment.flat(2),
    random,
  });

  return {
    compartmentRings: compartments.map((cell) =>
      terrain.toPath(getEdges(cell)),
    ),
    plots: cellsByCompartment.flatMap((cells, compartmentIndex) =>
      cells.map((cell, index) => ({
        compartmentIndex,
        index,
        ...createPlotShape(cell, terrain),
      })),
    ),
    createRoute: (ends) => terrain.toPath(findRoute(compartments, ends)),
  };
}

function createPlotShape(
  cell: Cell,
  terrain: Terrain,
): Omit<Plot, 'compartmentIndex' | 'index'> {
  const center = getCellCenter(cell);
  const edges = getEdges(cell);
  const innerRadiusM = Math.min(
    ...edges.map((edge) => measureDistanceToLine(edge, center)),
  );

  function getPosition([x, y]: PlotOffset): Position {
    return terrain.toPosition([
      center[0] + x * innerRadiusM,
      center[1] + y * innerRadiusM,
    ]);
  }

  function createPatch(offset: PlotOffset, radius: number): Position[] {
    const vertices = Array.from({ length: PATCH_VERTEX_COUNT }, (_, index) => {
      const angle = (index / PATCH_VERTEX_COUNT) * 2 * Math.PI;
      const scale = 0.82 + 0.18 * Math.sin(2 * angle + center[0]);
      return getPosition(movePoint(offset, angle, radius * scale));
    });
    return [...vertices, getItem(vertices, 0)];
  }

  return {
    ring: terrain.toPath(edges),
    innerRadiusM,
    getPosition,
    createPatch,
  };
}
