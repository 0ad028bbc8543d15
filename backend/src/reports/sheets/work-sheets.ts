import {
  countPlants,
  countPlantsPerHectare,
  sumDecimals,
  type ListedObject,
  type PlantingPlan,
  type Workflow,
} from '@standbook/domain';
import type { ReportContext } from '../report-context';
import { listReadableObjects, type StoredRow } from '../reports.repository';
import {
  addTotal,
  createColumnFactory,
  createRegionColumn,
  defineTableSheet,
  type TableSheet,
} from './table-sheet';

interface WorkflowTargets {
  /** Those that the requester may read. */
  targets: ListedObject[];
}

export function createWorkflowSheet(context: ReportContext): TableSheet {
  const { executor, terms, namesById } = context;
  const createColumn = createColumnFactory<
    StoredRow<Workflow> & WorkflowTargets
  >(context);
  return defineTableSheet<Workflow, WorkflowTargets>(context, {
    name: context.texts.sheet.workflow,
    source: { entity: 'workflow', subject: 'workflow', sortField: 'dueDate' },
    loadExtras: async ({ objectIds }) => ({
      targets: await listReadableObjects(executor, context, objectIds),
    }),
    columns: [
      createColumn(
        'type',
        'text',
        ({ document }) => terms.workflowType[document.type],
      ),
      createRegionColumn(context),
      createColumn(
        'status',
        'text',
        ({ document }) => terms.workflowStatus[document.status],
      ),
      createColumn('dueDate', 'date', ({ document }) => document.dueDate),
      createColumn('assignee', 'text', ({ document }) =>
        namesById.get(document.assigneeId),
      ),
      createColumn(
        'targetCount',
        'integer',
        ({ document }) => document.objectIds.length,
      ),
      addTotal(
        createColumn('area', 'decimal', ({ targets }) =>
          sumDecimals(targets.map(({ areaHa }) => areaHa)),
        ),
      ),
      createColumn('targets', 'longText', ({ targets }) =>
        [...targets]
          .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
          .map(({ name }) => name)
          .join('; '),
      ),
      createColumn('notes', 'longText', ({ document }) => document.notes),
    ],
  });
}

export function createPlantingPlanSheet(context: ReportContext): TableSheet {
  const createColumn = createColumnFactory<StoredRow<PlantingPlan>>(context);
  return defineTableSheet<PlantingPlan>(context, {
    name: context.texts.sheet.plantingPlan,
    source: { entity: 'plantingPlan', subject: 'stand', sortField: 'species' },
    columns: [
      createColumn('stand', 'text', ({ ownerObject }) => ownerObject?.name),
      createRegionColumn(context),
      createColumn(
        'species',
        'text',
        ({ document }) => context.terms.species[document.species],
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
      addTotal(
        createColumn(
          'plantCount',
          'integer',
          ({ document, ownerObject }) =>
            ownerObject && countPlants(document, ownerObject.areaHa),
        ),
      ),
    ],
  });
}
