import { Delaunay } from 'd3-delaunay';
import type { Random } from '../random';
import {
  findMinimum,
  getEdges,
  measureCellArea,
  measureDistance,
  projectOntoAxis,
  splitCell,
  type Cell,
  type PlanePoint,
} from './plane-geometry';

const COMPARTMENT_SPACING_M = 470;
const GRID_RADIUS = 8;

/** Returns `count` adjoining cells that form a lobed forest, north to south. */
export function createCompartmentCells(count: number, random: Random): Cell[] {
  const sites = createSites(random);
  const extent = COMPARTMENT_SPACING_M * (GRID_RADIUS + 1);
  const voronoi = Delaunay.from(sites).voronoi([
    -extent,
    -extent,
    extent,
    extent,
  ]);
  return sites
    .map((site, index) => ({ site, cell: voronoi.cellPolygon(index).slice(1) }))
    .sort((a, b) => measureLobedRadius(a.site) - measureLobedRadius(b.site))
    .slice(0, count)
    .sort((a, b) => b.site[1] - a.site[1])
    .map(({ cell }) => cell);
}

/** Cuts the largest part of `cell` in two until there are `count` parts. */
export function subdivideCell(
  cell: Cell,
  count: number,
  random: Random,
): Cell[] {
  const parts = [cell];
  while (parts.length < count) {
    const largest = findMinimum(parts, (part) => -measureCellArea(part));
    const angle = findLongAxis(largest) + random.getNumber(-0.35, 0.35);
    const halves = splitCell(largest, angle, random.getNumber(0.3, 0.7));
    parts.splice(parts.indexOf(largest), 1, ...halves);
  }
  return parts;
}

function createSites(random: Random): [number, number][] {
  const sites: [number, number][] = [];
  for (let row = -GRID_RADIUS; row <= GRID_RADIUS; row += 1) {
    for (let column = -GRID_RADIUS; column <= GRID_RADIUS; column += 1) {
      sites.push([
        (column + random.getNumber(-0.38, 0.38)) * COMPARTMENT_SPACING_M,
        (row + random.getNumber(-0.38, 0.38)) * COMPARTMENT_SPACING_M,
      ]);
    }
  }
  return sites;
}

/** A distance from the centre whose contour is lobed and fits a portrait screen. */
function measureLobedRadius([x, y]: PlanePoint): number {
  const angle = Math.atan2(y, x);
  const lobe = 1 + 0.2 * Math.sin(3 * angle + 1) + 0.14 * Math.sin(5 * angle);
  return measureDistance([0, 0], [x * 1.5, y]) / lobe;
}

/** The direction of the edge along which `cell` is longest. */
function findLongAxis(cell: Cell): number {
  const angles = getEdges(cell).map(([start, end]) =>
    Math.atan2(end[1] - start[1], end[0] - start[0]),
  );
  return findMinimum(angles, (angle) => {
    const coordinates = cell.map((vertex) => projectOntoAxis(vertex, angle));
    return Math.min(...coordinates) - Math.max(...coordinates);
  });
}
