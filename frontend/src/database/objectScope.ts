import {
  createSearchKey,
  type ObjectType,
  type WorkflowStatus,
} from '@standbook/domain';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { IS_NOT_DELETED } from './documentQueries';
import { documents, workflowTargets } from './schema';

export type ObjectStatus = 'active' | 'archived' | 'deleted';

/** The objects that a user sees after filters and read permissions. */
export interface ObjectScope {
  regionId: string;
  /** An empty list matches nothing. */
  types: ObjectType[];
  /** User ids. An empty list matches every author. */
  createdBy: string[];
  status: ObjectStatus;
  /** Matches the targets of workflows with one of these statuses; all objects when empty. */
  workflowStatuses?: WorkflowStatus[];
}

function matchStatus(status: ObjectStatus): SQL | undefined {
  return status === 'deleted'
    ? eq(documents.deleted, true)
    : and(IS_NOT_DELETED, eq(documents.archived, status === 'archived'));
}

function matchWorkflowStatuses(statuses: WorkflowStatus[]): SQL {
  return sql`EXISTS (
    SELECT 1 FROM ${workflowTargets}
    WHERE ${workflowTargets.objectId} = ${documents.id} AND ${inArray(workflowTargets.status, statuses)}
  )`;
}

/** Omits the region, as the `filter` of `matchObjectsInBounds` must. */
export function matchObjectFilters(scope: ObjectScope): SQL | undefined {
  return and(
    inArray(documents.objectType, scope.types),
    scope.createdBy.length > 0
      ? inArray(documents.createdBy, scope.createdBy)
      : undefined,
    matchStatus(scope.status),
    scope.workflowStatuses?.length
      ? matchWorkflowStatuses(scope.workflowStatuses)
      : undefined,
  );
}

/** Uses the name or the size index. The unary plus rules out the edit time index. */
export function matchObjectScope(scope: ObjectScope): SQL | undefined {
  return and(
    sql`substr(${documents.regionId}, -6) = substr(${scope.regionId}, -6)`,
    sql`+${documents.regionId} = ${scope.regionId}`,
    sql`${documents.entity} = 'geoObject'`,
    matchObjectFilters(scope),
  );
}

/** Matches names that contain `text`, whatever their case and accents. */
export function matchSearchText(text: string): SQL {
  return sql`instr(${documents.searchKey}, ${createSearchKey(text)}) > 0`;
}
