import {
  compareSortKeys,
  countPlants,
  countPlantsPerHectare,
  sumDecimals,
  type PlantingPlan,
  type Workflow,
} from '@standbook/domain';
import type { ReportContext } from '../report-context';
import {
  getReadableTargets,
  type StoredRow,
  type Target,
} from '../reports.repository';
import {
  createColumn,
  createTotalledColumn,
  listOwnerColumns,
  REGION_COLUMN,
} from './columns';
import { defineTableSheet } from './table-sheet';

interface WorkflowTargets {
  /** Those that the requester may read, in name order. */
  targets: Target[];
}

async function addTargets(
  rows: StoredRow<Workflow>[],
  context: ReportContext,
): Promise<(StoredRow<Workflow> & WorkflowTargets)[]> {
  const objectIds = new Set(rows.flatMap(({ document }) => document.objectIds));
  const targetsById = await getReadableTargets(context.executor, context, [
    ...objectIds,
  ]);
  return rows.map((row) => ({
    ...row,
    targets: row.document.objectIds
      .flatMap((id) => targetsById.get(id) ?? [])
      .sort(compareSortKeys),
  }));
}

export const WORKFLOW_SHEET = defineTableSheet<Workflow, WorkflowTargets>({
  source: { entity: 'workflow', subject: 'workflow', sortField: 'dueDate' },
  extendRows: addTargets,
  columns: [
    createColumn(
      'type',
      'text',
      ({ document }, { terms }) => terms.workflowType[document.type],
    ),
    REGION_COLUMN,
    createColumn(
      'status',
      'text',
      ({ document }, { terms }) => terms.workflowStatus[document.status],
    ),
    createColumn('dueDate', 'date', ({ document }) => document.dueDate),
    createColumn('assignee', 'text', ({ document }, { namesById }) =>
      namesById.get(document.assigneeId),
    ),
    createColumn(
      'targetCount',
      'integer',
      ({ document }) => document.objectIds.length,
    ),
    createTotalledColumn('area', 'decimal', ({ targets }) =>
      sumDecimals(targets.map(({ areaHa }) => areaHa)),
    ),
    createColumn('targets', 'longText', ({ targets }) =>
      targets.map(({ name }) => name).join('; '),
    ),
    createColumn('notes', 'longText', ({ document }) => document.notes),
  ],
});

export const PLANTING_PLAN_SHEET = defineTableSheet<PlantingPlan>({
  source: { entity: 'plantingPlan', subject: 'stand', sortField: 'species' },
  columns: [
    ...listOwnerColumns('stand'),
    createColumn(
      'species',
      'text',
      ({ document }, { terms }) => terms.species[document.species],
    ),
    createColumn('share', 'decimal', ({ document }) => document.share),
    createColumn(
      'rowSpacing',
      'decimal',
      ({ document }) => document.spacingRowM,
    ),
    createColumn(
      'plantSpacing',
      'decimal',
      ({ document }) => document.spacingPlantM,
    ),
    createColumn('plantsPerHa', 'integer', ({ document }) =>
      countPlantsPerHectare(document),
    ),
    createTotalledColumn(
      'plantCount',
      'integer',
      ({ document, ownerObject }) =>
        ownerObject && countPlants(document, ownerObject.areaHa),
    ),
  ],
});
