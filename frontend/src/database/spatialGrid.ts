import type { Bounds } from '@standbook/domain';
import { sql, type SQL } from 'drizzle-orm';

import { documents } from './schema';

// The phone's SQLite has no R*Tree. Instead an object belongs to the finest grid
// whose cells are at least as large as the object, and there to the cell of its
// south-west corner. It therefore reaches at most one cell further north and east.
// Changing these constants requires a migration of `documents.grid_cell`.
const CELL_SIZES_DEG = [2 ** -10, 2 ** -8, 2 ** -6, 2 ** -4, 2 ** -1, 2 ** 9];
const ROW_STRIDE = 2 ** 20;
const LEVEL_STRIDE = 2 ** 40;

/** Above this, one range spans all rows of a level instead of one range a row. */
const MAX_ROW_RANGE_COUNT = 256;

/** SQLite and JavaScript may round the same decimal text differently. */
const TOLERANCE_DEG = 1e-9;

type CellRange = [firstCell: number, lastCell: number];

/** Computes `grid_cell` from the columns `west`, `south`, `east` and `north`. */
export const GRID_CELL_EXPRESSION = `CASE ${CELL_SIZES_DEG.map(
  (size, level) =>
    `WHEN max(east - west, north - south) <= ${size} THEN ${level * LEVEL_STRIDE}
      + CAST((south + 90.0) / ${size} AS INTEGER) * ${ROW_STRIDE}
      + CAST((west + 180.0) / ${size} AS INTEGER)`,
).join(' ')} END`;

function listLevelRanges(
  [west, south, east, north]: Bounds,
  size: number,
  level: number,
): CellRange[] {
  const toIndex = (offsetDeg: number): number =>
    Math.floor(Math.min(Math.max(offsetDeg, 0), 360) / size);
  const toRange = (fromRow: number, toRow: number): CellRange => [
    level * LEVEL_STRIDE + fromRow * ROW_STRIDE + toIndex(west + 180 - size),
    level * LEVEL_STRIDE + toRow * ROW_STRIDE + toIndex(east + 180),
  ];
  const firstRow = toIndex(south + 90 - size);
  const lastRow = toIndex(north + 90);
  const rowCount = lastRow - firstRow + 1;
  if (rowCount > MAX_ROW_RANGE_COUNT) {
    return [toRange(firstRow, lastRow)];
  }
  return Array.from({ length: rowCount }, (_, index) =>
    toRange(firstRow + index, firstRow + index),
  );
}

export interface BoundsOptions {
  /** Skips the grids that hold only objects smaller than this. */
  minimumSizeDeg?: number;
  /** A further condition on `documents`, applied before `limit`. */
  filter?: SQL;
  /** Stops after this many matches, taking the coarsest grid first. */
  limit?: number;
}

/** Selects `columns` of the region's objects, deleted ones included, whose bounding box intersects `bounds`. */
export function selectObjectsInBounds(
  columns: SQL,
  regionId: string,
  bounds: Bounds,
  { minimumSizeDeg = 0, filter = sql`true`, limit = -1 }: BoundsOptions = {},
): SQL {
  const west = bounds[0] - TOLERANCE_DEG;
  const south = bounds[1] - TOLERANCE_DEG;
  const east = bounds[2] + TOLERANCE_DEG;
  const north = bounds[3] + TOLERANCE_DEG;
  const ranges = CELL_SIZES_DEG.flatMap((size, level) =>
    size < minimumSizeDeg
      ? []
      : listLevelRanges([west, south, east, north], size, level),
  ).reverse();
  return sql`
    SELECT ${columns}
    FROM json_each(${JSON.stringify(ranges)}) AS cell_range
    CROSS JOIN ${documents} INDEXED BY documents_by_cell
    WHERE ${documents.gridCell} BETWEEN cell_range.value ->> 0 AND cell_range.value ->> 1
      AND ${documents.regionId} = ${regionId}
      AND ${documents.minLongitude} <= ${east} AND ${documents.maxLongitude} >= ${west}
      AND ${documents.minLatitude} <= ${north} AND ${documents.maxLatitude} >= ${south}
      AND (${filter})
    LIMIT ${limit}`;
}

/**
 * Matches the rows of `selectObjectsInBounds`. Do not add a condition on
 * `regionId` beside it: SQLite would then scan the region's name index.
 */
export function matchObjectsInBounds(
  regionId: string,
  bounds: Bounds,
  options?: BoundsOptions,
): SQL {
  const rowId = sql`${documents}.rowid`;
  return sql`${rowId} IN (${selectObjectsInBounds(rowId, regionId, bounds, options)})`;
}
