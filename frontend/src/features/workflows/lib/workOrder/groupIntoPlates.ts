import {
  estimateDistanceM,
  getBoundsCenter,
  type GeoObject,
} from '@standbook/domain';

/** About 1 : 8,000 on A4, and the proportions of a plate. */
const CELL_SIZE_M = { width: 1100, height: 550 };
const CELL_GROWTH_FACTOR = 1.25;
const MAX_PLATE_COUNT = 24;

interface LocatedTarget {
  target: GeoObject;
  eastM: number;
  southM: number;
}

function locateTargets(targets: GeoObject[]): LocatedTarget[] {
  const centers = targets.map((target) => ({
    target,
    center: getBoundsCenter(target.bounds),
  }));
  const west = centers.reduce(
    (minimum, { center }) => Math.min(minimum, center[0]),
    Infinity,
  );
  const north = centers.reduce(
    (maximum, { center }) => Math.max(maximum, center[1]),
    -Infinity,
  );
  return centers.map(({ target, center: [longitude, latitude] }) => ({
    target,
    eastM: estimateDistanceM([west, north], [longitude, north]),
    southM: estimateDistanceM([west, north], [west, latitude]),
  }));
}

function groupByCell(
  locatedTargets: LocatedTarget[],
  scale: number,
): GeoObject[][] {
  const cells = new Map<
    string,
    { row: number; column: number; targets: GeoObject[] }
  >();
  for (const { target, eastM, southM } of locatedTargets) {
    const row = Math.floor(southM / (CELL_SIZE_M.height * scale));
    const column = Math.floor(eastM / (CELL_SIZE_M.width * scale));
    const cell = cells.get(`${row} ${column}`) ?? { row, column, targets: [] };
    cell.targets.push(target);
    cells.set(`${row} ${column}`, cell);
  }
  return [...cells.values()]
    .sort(
      (first, second) => first.row - second.row || first.column - second.column,
    )
    .map(({ targets }) => targets);
}

/** Groups nearby targets, from north-west to south-east. The scale shrinks until the groups fit `MAX_PLATE_COUNT`. */
export function groupIntoPlates(targets: GeoObject[]): GeoObject[][] {
  const locatedTargets = locateTargets(targets);
  for (let scale = 1; ; scale *= CELL_GROWTH_FACTOR) {
    const groups = groupByCell(locatedTargets, scale);
    if (groups.length <= MAX_PLATE_COUNT) return groups;
  }
}
