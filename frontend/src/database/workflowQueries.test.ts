import { OBJECT_TYPES, type DraftOf, type Workflow } from '@standbook/domain';
import {
  buildObject,
  buildStoredDocument,
  createTestId,
  TEST_REGION_ID,
} from '@standbook/domain/src/testing';
import { eq } from 'drizzle-orm';

import { deleteDocuments, storeDocuments } from './documentWrites';
import type { LocalDatabase } from './localDatabase';
import { searchObjects } from './mapQueries';
import { documents, workflowTargets } from './schema';
import { createTestDatabase } from './testing';
import {
  countDueWorkflows,
  countWorkflows,
  listTargets,
  listWorkflows,
} from './workflowQueries';

const regionId = TEST_REGION_ID;
const OPTIONS = { readableTypes: OBJECT_TYPES, limit: 50 };
const stand = buildObject({ name: '12 a' });
const otherStand = buildObject({ name: '4 a' });
const parcel = buildObject({ type: 'parcel', name: '1/2' });
const objects = [stand, otherStand, parcel];

function buildWorkflow(overrides: Partial<DraftOf<'workflow'>> = {}): Workflow {
  return buildStoredDocument({
    entity: 'workflow',
    id: createTestId(),
    regionId,
    type: 'thinning',
    mode: 'collective',
    objectIds: [stand.id],
    ...overrides,
  });
}

function countByObject(database: LocalDatabase, objectId: string) {
  return database.read((reader) =>
    countWorkflows(reader, { regionId, objectId }),
  );
}

describe('workflows of an object', () => {
  const workflow = buildWorkflow();

  it('follow a change of targets', async () => {
    const database = await createTestDatabase([...objects, workflow]);

    await database.write((transaction) =>
      storeDocuments(transaction, [
        { ...workflow, objectIds: [otherStand.id] },
      ]),
    );

    expect(await countByObject(database, stand.id)).toBe(0);
    expect(await countByObject(database, otherStand.id)).toBe(1);
  });

  it('omit a deleted workflow', async () => {
    const database = await createTestDatabase([{ ...workflow, deleted: true }]);

    expect(await countByObject(database, stand.id)).toBe(0);
  });

  it('count a repeated target once', async () => {
    const database = await createTestDatabase([
      buildWorkflow({ objectIds: [stand.id, stand.id] }),
    ]);

    expect(await countByObject(database, stand.id)).toBe(1);
  });

  it('leave no index rows when the document is erased', async () => {
    const database = await createTestDatabase([workflow]);

    await database.write((transaction) =>
      deleteDocuments(transaction, eq(documents.id, workflow.id)),
    );

    expect(
      await database.read((reader) => reader.select().from(workflowTargets)),
    ).toEqual([]);
  });
});

describe('listWorkflows', () => {
  it('orders open workflows by due date, before undated and closed ones', async () => {
    const database = await createTestDatabase([
      buildWorkflow({ notes: 'done', status: 'done', dueDate: '2026-01-01' }),
      buildWorkflow({ notes: 'undated' }),
      buildWorkflow({ notes: 'upcoming', dueDate: '2027-03-01' }),
      buildWorkflow({ notes: 'overdue', dueDate: '2026-12-01' }),
    ]);

    const { items } = await database.read((reader) =>
      listWorkflows(reader, { regionId }, OPTIONS),
    );

    expect(items.map(({ workflow }) => workflow.notes)).toEqual([
      'overdue',
      'upcoming',
      'undated',
      'done',
    ]);
  });

  it('counts unreadable targets without naming them', async () => {
    const database = await createTestDatabase([
      ...objects,
      buildWorkflow({ objectIds: objects.map(({ id }) => id) }),
    ]);

    const { items } = await database.read((reader) =>
      listWorkflows(
        reader,
        { regionId },
        { ...OPTIONS, readableTypes: ['stand'] },
      ),
    );

    expect(items).toMatchObject([
      {
        targetCount: 3,
        visibleTargets: { count: 2, areaHa: 1.66, firstName: '4 a' },
      },
    ]);
  });

  it('filters by assignee, status and type together', async () => {
    const assigneeId = createTestId();
    const database = await createTestDatabase([
      buildWorkflow({ assigneeId, notes: 'match' }),
      buildWorkflow({ assigneeId, status: 'done' }),
      buildWorkflow({ assigneeId, type: 'survey' }),
      buildWorkflow(),
    ]);

    const { items } = await database.read((reader) =>
      listWorkflows(
        reader,
        { regionId, assigneeId, statuses: ['planned'], types: ['thinning'] },
        OPTIONS,
      ),
    );

    expect(items.map(({ workflow }) => workflow.notes)).toEqual(['match']);
  });
});

it('counts open workflows that are due today or earlier', async () => {
  const database = await createTestDatabase([
    buildWorkflow({ dueDate: '2027-01-09' }),
    buildWorkflow({ dueDate: '2027-01-10' }),
    buildWorkflow({ dueDate: '2027-01-11' }),
    buildWorkflow({ dueDate: '2027-01-09', status: 'cancelled' }),
  ]);

  expect(
    await database.read((reader) =>
      countDueWorkflows(reader, regionId, '2027-01-10'),
    ),
  ).toBe(2);
});

it('reports unreadable and unknown targets as a count', async () => {
  const database = await createTestDatabase(objects);

  const targets = await database.read((reader) =>
    listTargets(reader, [stand.id, parcel.id, createTestId()], {
      readableTypes: ['stand'],
    }),
  );

  expect(targets).toMatchObject({ visibleIds: [stand.id], hiddenCount: 2 });
});

it('filters objects by the status of their workflows', async () => {
  const database = await createTestDatabase([
    ...objects,
    buildWorkflow({ status: 'inProgress' }),
    buildWorkflow({ objectIds: [otherStand.id] }),
  ]);

  const matches = await database.read((reader) =>
    searchObjects(
      reader,
      {
        regionId,
        types: ['stand'],
        createdBy: [],
        status: 'active',
        workflowStatuses: ['inProgress'],
      },
      'a',
    ),
  );

  expect(matches.map(({ name }) => name)).toEqual(['12 a']);
});
