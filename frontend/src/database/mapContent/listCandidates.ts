import type { Bounds, ObjectType } from '@standbook/domain';
import { sql, type SQL } from 'drizzle-orm';

import type { DatabaseReader } from '../localDatabase';
import {
  matchObjectFilters,
  matchObjectScope,
  type ObjectScope,
} from '../objectScope';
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

type CandidateRow = [
  id: string,
  rev: string,
  type: ObjectType,
  isPoint: number,
  kind: string | null,
  west: number,
  south: number,
];

const IS_POINT = sql`${documents.minLongitude} = ${documents.maxLongitude} AND ${documents.minLatitude} = ${documents.maxLatitude}`;

/** Walks the size index downwards, which ends early where areas are dense. */
async function listLargestAreas(
  reader: DatabaseReader,
  scope: ObjectScope,
  [west, south, east, north]: Bounds,
): Promise<ShapeReference[]> {
  const rows = await reader.values<[string, string]>(sql`
    SELECT ${documents.id}, ${documents.rev}
    FROM ${documents} INDEXED BY documents_by_size
    WHERE ${matchObjectScope(scope)} AND ${documents.areaM2} > 0
      AND ${documents.minLongitude} <= ${east} AND ${documents.maxLongitude} >= ${west}
      AND ${documents.minLatitude} <= ${north} AND ${documents.maxLatitude} >= ${south}
    ORDER BY ${documents.areaM2} DESC
    LIMIT ${MAP_BUDGET.shapeCount}`);
  return rows.map(([id, rev]) => ({ id, rev }));
}

/** Omits the points: the scan saw only some, which would give wrong cluster counts. */
async function listCrowdedCandidates(
  reader: DatabaseReader,
  scope: ObjectScope,
  bounds: Bounds,
  isScanned: SQL,
): Promise<Candidates> {
  const lines = await reader
    .select({ id: documents.id, rev: documents.rev })
    .from(documents)
    .where(sql`${isScanned} AND ${documents.objectType} = 'forestTrack'`)
    .limit(MAP_BUDGET.lineCount);
  const areas = await listLargestAreas(reader, scope, bounds);
  return { shapes: [...lines, ...areas], points: [], isComplete: false };
}

async function listAllCandidates(
  reader: DatabaseReader,
  isScanned: SQL,
): Promise<Candidates> {
  const rows = await reader.values<CandidateRow>(sql`
    SELECT ${documents.id}, ${documents.rev}, ${documents.objectType}, ${IS_POINT},
      iif(${IS_POINT}, ${documents.body} ->> '$.attrs.kind', NULL),
      ${documents.minLongitude}, ${documents.minLatitude}
    FROM ${documents} WHERE ${isScanned}
    ORDER BY ${documents.areaM2} DESC`);
  const points: MapPoint[] = [];
  const lines: ShapeReference[] = [];
  const areas: ShapeReference[] = [];
  for (const [id, rev, type, isPoint, kind, west, south] of rows) {
    if (isPoint) {
      points.push({ id, type, kind, position: [west, south] });
    } else {
      (type === 'forestTrack' ? lines : areas).push({ id, rev });
    }
  }
  const maxLineCount = Math.max(
    MAP_BUDGET.lineCount,
    MAP_BUDGET.shapeCount - areas.length,
  );
  return {
    shapes: [...lines.slice(0, maxLineCount), ...areas],
    points,
    isComplete: lines.length <= maxLineCount,
  };
}

/** Decides what to draw from the indexed columns, without loading geometry. */
export async function listCandidates(
  reader: DatabaseReader,
  scope: ObjectScope,
  bounds: Bounds,
): Promise<Candidates> {
  const isScanned = matchObjectsInBounds(scope.regionId, bounds, {
    filter: matchObjectFilters(scope),
    limit: MAX_SCAN_COUNT,
  });
  const scanCount = await reader.$count(documents, isScanned);
  return scanCount < MAX_SCAN_COUNT
    ? listAllCandidates(reader, isScanned)
    : listCrowdedCandidates(reader, scope, bounds, isScanned);
}
