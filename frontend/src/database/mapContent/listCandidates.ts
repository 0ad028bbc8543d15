import type { Bounds, ObjectType } from '@standbook/domain';
import { sql } from 'drizzle-orm';

import type { DatabaseReader } from '../localDatabase';
import { matchObjectFilters, type ObjectScope } from '../objectScope';
import { documents } from '../schema';
import { matchObjectsInBounds } from '../spatialGrid';
import { MAP_BUDGET, type MapPoint } from './types';

/** Bounds the work of one viewport, however many objects it contains. */
const MAX_SCAN_COUNT = 5000;

export interface ShapeReference {
  id: string;
  rev: string;
}

interface Candidates {
  /** The most important first: lines, then areas from large to small. */
  shapes: ShapeReference[];
  points: MapPoint[];
  isComplete: boolean;
}

/** Walks the area index downwards, which ends early where areas are dense. */
async function listLargestAreas(
  reader: DatabaseReader,
  scope: ObjectScope,
  [west, south, east, north]: Bounds,
): Promise<ShapeReference[]> {
  const rows = await reader.values<[string, string]>(sql`
    SELECT ${documents.id}, ${documents.rev}
    FROM ${documents} INDEXED BY documents_by_area
    WHERE ${documents.areaM2} > 0 AND ${documents.regionId} = ${scope.regionId}
      AND ${documents.minLongitude} <= ${east} AND ${documents.maxLongitude} >= ${west}
      AND ${documents.minLatitude} <= ${north} AND ${documents.maxLatitude} >= ${south}
      AND ${matchObjectFilters(scope)}
    ORDER BY ${documents.areaM2} DESC
    LIMIT ${MAP_BUDGET.shapeCount}`);
  return rows.map(([id, rev]) => ({ id, rev }));
}

/** Decides what to draw from the indexed columns, without loading geometry. */
export async function listCandidates(
  reader: DatabaseReader,
  scope: ObjectScope,
  bounds: Bounds,
): Promise<Candidates> {
  const isPoint = sql`${documents.minLongitude} = ${documents.maxLongitude} AND ${documents.minLatitude} = ${documents.maxLatitude}`;
  const rows = await reader
    .select({
      id: documents.id,
      rev: documents.rev,
      type: sql<ObjectType>`${documents.objectType}`,
      areaM2: sql<number>`${documents.areaM2}`,
      isPoint: sql<number>`${isPoint}`,
      kind: sql<
        string | null
      >`iif(${isPoint}, ${documents.body} ->> '$.attrs.kind', NULL)`,
      west: sql<number>`${documents.minLongitude}`,
      south: sql<number>`${documents.minLatitude}`,
    })
    .from(documents)
    .where(
      matchObjectsInBounds(scope.regionId, bounds, {
        filter: matchObjectFilters(scope),
        limit: MAX_SCAN_COUNT,
      }),
    );
  const shapeRows = rows.filter((row) => !row.isPoint);
  const allLines = shapeRows.filter(({ type }) => type === 'forestTrack');
  const areas = shapeRows.filter(({ type }) => type !== 'forestTrack');
  const lines = allLines.slice(
    0,
    Math.max(MAP_BUDGET.lineCount, MAP_BUDGET.shapeCount - areas.length),
  );

  if (rows.length === MAX_SCAN_COUNT) {
    // The scan saw only some of the points, which would give wrong cluster counts.
    const largestAreas = await listLargestAreas(reader, scope, bounds);
    const shapes = [...lines.slice(0, MAP_BUDGET.lineCount), ...largestAreas];
    return { shapes, points: [], isComplete: false };
  }
  return {
    shapes: [
      ...lines,
      ...areas.sort((first, second) => second.areaM2 - first.areaM2),
    ],
    points: rows
      .filter((row) => row.isPoint)
      .map(({ id, type, kind, west, south }) => ({
        id,
        type,
        kind,
        position: [west, south],
      })),
    isComplete: lines.length === allLines.length,
  };
}
