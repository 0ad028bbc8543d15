import type { Bounds, ObjectType } from '@standbook/domain';
import { sql, type SQL } from 'drizzle-orm';

import type { DatabaseReader } from '../localDatabase';
import {
  matchObjectFilters,
  matchObjectScope,
  type ObjectScope,
} from '../objectScope';
import { documents } from '../schema';
import { selectObjectsInBounds } from '../spatialGrid';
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
  areaM2: number,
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

function scanObjects(columns: SQL, scope: ObjectScope, bounds: Bounds): SQL {
  return selectObjectsInBounds(columns, scope.regionId, bounds, {
    filter: matchObjectFilters(scope),
    limit: MAX_SCAN_COUNT,
  });
}

/** Counts the scanned objects and lists their lines in one pass. */
async function summariseScan(
  reader: DatabaseReader,
  scope: ObjectScope,
  bounds: Bounds,
): Promise<{ scanCount: number; lines: ShapeReference[] }> {
  const columns = sql`${documents.id}, ${documents.rev}, ${documents.objectType}`;
  const [scanCount, linesJson] = await reader.get<[number, string]>(sql`
    SELECT count(*),
      json_group_array(json_object('id', id, 'rev', rev)) FILTER (WHERE object_type = 'forestTrack')
    FROM (${scanObjects(columns, scope, bounds)})`);
  return { scanCount, lines: JSON.parse(linesJson) as ShapeReference[] };
}

async function listAllCandidates(
  reader: DatabaseReader,
  scope: ObjectScope,
  bounds: Bounds,
): Promise<Candidates> {
  const columns = sql`
    ${documents.id}, ${documents.rev}, ${documents.objectType}, ${IS_POINT},
    iif(${IS_POINT}, ${documents.body} ->> '$.attrs.kind', NULL),
    ${documents.minLongitude}, ${documents.minLatitude}, ${documents.areaM2}`;
  const rows = await reader.values<CandidateRow>(sql`
    SELECT * FROM (${scanObjects(columns, scope, bounds)}) ORDER BY area_m2 DESC`);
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
  const { scanCount, lines } = await summariseScan(reader, scope, bounds);
  if (scanCount < MAX_SCAN_COUNT) {
    return listAllCandidates(reader, scope, bounds);
  }
  // The scan saw only some of the points, which would give wrong cluster counts.
  const areas = await listLargestAreas(reader, scope, bounds);
  return {
    shapes: [...lines.slice(0, MAP_BUDGET.lineCount), ...areas],
    points: [],
    isComplete: false,
  };
}
