import {
  OPEN_WORKFLOW_STATUSES,
  type GeoObject,
  type ObjectType,
  type Workflow,
  type WorkflowStatus,
  type WorkflowType,
} from '@standbook/domain';
import { and, count, desc, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';

import { IS_NOT_DELETED, matchAnyOf, parseDocument } from './documentQueries';
import type { DatabaseReader } from './localDatabase';
import { documents, workflowTargets } from './schema';

const STATUS = sql<WorkflowStatus>`${documents.body} ->> '$.status'`;
const DUE_DATE = sql<string | null>`${documents.body} ->> '$.dueDate'`;
const IS_OPEN = inArray(STATUS, [...OPEN_WORKFLOW_STATUSES]);

/** An empty list or an absent field filters nothing out. */
export interface WorkflowFilter {
  regionId: string;
  objectId?: string;
  assigneeId?: string;
  statuses?: readonly WorkflowStatus[];
  types?: readonly WorkflowType[];
  /** User ids. */
  createdBy?: readonly string[];
}

/** Covers the targets that the user may read and that are not deleted. */
export interface TargetSummary {
  count: number;
  areaHa: number;
  /** The first name in natural order. */
  firstName: string | null;
}

export interface WorkflowListItem {
  workflow: Omit<Workflow, 'objectIds'>;
  targetCount: number;
  visibleTargets: TargetSummary;
}

export interface WorkflowList {
  items: WorkflowListItem[];
  totalCount: number;
}

function matchWorkflows(filter: WorkflowFilter): SQL | undefined {
  const { regionId, objectId, assigneeId, statuses, types, createdBy } = filter;
  // With a condition on the region, SQLite would scan its workflows instead of the object's.
  const location = objectId
    ? sql`${documents.id} IN (SELECT workflow_id FROM ${workflowTargets} WHERE object_id = ${objectId})`
    : and(
        eq(documents.regionId, regionId),
        eq(documents.entity, 'workflow'),
        IS_NOT_DELETED,
      );
  return and(
    location,
    assigneeId
      ? eq(sql`${documents.body} ->> '$.assigneeId'`, assigneeId)
      : undefined,
    statuses?.length ? inArray(STATUS, [...statuses]) : undefined,
    types?.length
      ? inArray(sql`${documents.body} ->> '$.type'`, [...types])
      : undefined,
    createdBy?.length
      ? inArray(documents.createdBy, [...createdBy])
      : undefined,
  );
}

async function countDocuments(
  reader: DatabaseReader,
  condition: SQL | undefined,
): Promise<number> {
  const [row] = await reader
    .select({ count: count() })
    .from(documents)
    .where(condition);
  return row?.count ?? 0;
}

export function countWorkflows(
  reader: DatabaseReader,
  filter: WorkflowFilter,
): Promise<number> {
  return countDocuments(reader, matchWorkflows(filter));
}

/** Counts the open workflows that are due on the ISO date `today` or earlier. */
export function countDueWorkflows(
  reader: DatabaseReader,
  regionId: string,
  today: string,
): Promise<number> {
  return countDocuments(
    reader,
    and(matchWorkflows({ regionId }), IS_OPEN, lte(DUE_DATE, today)),
  );
}

function matchVisibleObjects(
  readableTypes: readonly ObjectType[],
): SQL | undefined {
  return and(inArray(documents.objectType, [...readableTypes]), IS_NOT_DELETED);
}

async function summariseTargets(
  reader: DatabaseReader,
  workflowIds: string[],
  readableTypes: readonly ObjectType[],
): Promise<Map<string, TargetSummary>> {
  const rows = await reader
    .select({
      workflowId: workflowTargets.workflowId,
      count: count(),
      areaHundredths: sql<number>`sum(${documents.areaHundredths})`,
      // SQLite takes a bare column from the row that holds the minimum.
      firstSortKey: sql`min(${documents.sortKey})`,
      firstName: sql<string>`${documents.body} ->> '$.name'`,
    })
    .from(workflowTargets)
    .innerJoin(documents, eq(documents.id, workflowTargets.objectId))
    .where(
      and(
        matchAnyOf(workflowTargets.workflowId, workflowIds),
        matchVisibleObjects(readableTypes),
      ),
    )
    .groupBy(workflowTargets.workflowId);
  return new Map(
    rows.map((row) => [
      row.workflowId,
      {
        count: row.count,
        areaHa: row.areaHundredths / 100,
        firstName: row.firstName,
      },
    ]),
  );
}

/** Open workflows by due date, which puts the overdue first; then the closed ones, latest first. */
export async function listWorkflows(
  reader: DatabaseReader,
  filter: WorkflowFilter,
  {
    readableTypes,
    limit,
  }: { readableTypes: readonly ObjectType[]; limit: number },
): Promise<WorkflowList> {
  const rows = await reader
    .select({
      id: documents.id,
      body: sql<string>`json_remove(${documents.body}, '$.objectIds')`,
      targetCount: sql<number>`json_array_length(${documents.body}, '$.objectIds')`,
    })
    .from(documents)
    .where(matchWorkflows(filter))
    .orderBy(
      desc(IS_OPEN),
      sql`iif(${IS_OPEN}, ${DUE_DATE}, NULL) NULLS LAST`,
      // The creation time keeps an open row in position when its status changes.
      desc(
        sql`iif(${IS_OPEN}, ${documents.body} ->> '$.createdAt', ${documents.updatedAt})`,
      ),
      sql`${documents}.rowid`,
    )
    .limit(limit);
  const summaries = await summariseTargets(
    reader,
    rows.map(({ id }) => id),
    readableTypes,
  );
  return {
    items: rows.map((row) => ({
      workflow: parseDocument<Workflow>(row),
      targetCount: row.targetCount,
      visibleTargets: summaries.get(row.id) ?? {
        count: 0,
        areaHa: 0,
        firstName: null,
      },
    })),
    totalCount:
      rows.length < limit ? rows.length : await countWorkflows(reader, filter),
  };
}

export interface TargetList {
  /** The first `limit` visible targets in natural order. */
  objects: GeoObject[];
  visibleIds: string[];
  areaHa: number;
  /** Targets that are deleted, or that the user may not read. */
  hiddenCount: number;
}

export async function listTargets(
  reader: DatabaseReader,
  objectIds: readonly string[],
  {
    readableTypes,
    limit = objectIds.length,
  }: { readableTypes: readonly ObjectType[]; limit?: number },
): Promise<TargetList> {
  const rows = await reader
    .select({
      id: documents.id,
      areaHundredths: sql<number>`${documents.areaHundredths}`,
    })
    .from(documents)
    .where(
      and(
        matchAnyOf(documents.id, objectIds),
        matchVisibleObjects(readableTypes),
      ),
    )
    .orderBy(documents.sortKey);
  const visibleIds = rows.map(({ id }) => id);
  const bodies = await reader
    .select({ body: documents.body })
    .from(documents)
    .where(matchAnyOf(documents.id, visibleIds.slice(0, limit)))
    .orderBy(documents.sortKey);
  return {
    objects: bodies.map((row) => parseDocument<GeoObject>(row)),
    visibleIds,
    areaHa: rows.reduce((sum, row) => sum + row.areaHundredths, 0) / 100,
    hiddenCount: new Set(objectIds).size - rows.length,
  };
}
