import type { DraftOf } from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import type { Account } from '../../company/account';
import type { Demo } from '../demo';
import { getRelativeDate } from '../demo-dates';

type DemoWorkflow = Pick<DraftOf<'workflow'>, 'type' | 'status' | 'notes'> & {
  targetNames: RegExp;
  dueInDays?: number;
  assignee?: Account;
};

function listDemoWorkflows({
  fieldWorker,
  contractor,
  forester,
}: Demo['accounts']): DemoWorkflow[] {
  return [
    {
      type: 'salvageLogging',
      targetNames: /^Beetle nest$/,
      status: 'inProgress',
      dueInDays: -3,
      assignee: contractor,
      notes:
        'Fell the marked spruces and move the logs at least 500 m from the stand.',
    },
    {
      type: 'boundaryCheck',
      targetNames: /^Stone 1(0[6-9]|10)$/,
      dueInDays: 0,
      assignee: fieldWorker,
      notes: 'Repaint the stones along the stream.',
    },
    {
      type: 'thinning',
      targetNames: / 4 [a-c]$/,
      dueInDays: 21,
      assignee: contractor,
      notes:
        'Free the crop trees marked in white; take out about 45 m³ per hectare.\nStay on the skid trails, and stop when ruts are deeper than 20 cm.',
    },
    {
      type: 'huntingMaintenance',
      targetNames: /^Meadow hide$/,
      dueInDays: 35,
      assignee: fieldWorker,
      notes: 'Replace the two lowest rungs.',
    },
    {
      type: 'planting',
      targetNames: /^Storm clearing$/,
      dueInDays: 80,
      assignee: forester,
    },
    {
      type: 'roadMaintenance',
      targetNames: /^Ridge road$/,
      notes: 'Clear the ditches and replace the culvert.',
    },
    {
      type: 'survey',
      targetNames: / 4 a$/,
      status: 'done',
      dueInDays: -40,
      assignee: forester,
    },
  ];
}

export async function seedWorkflows({
  company,
  accounts,
}: Demo): Promise<void> {
  const objects = await company.pullDocuments('geoObject');
  const members = await company.pullDocuments('member');
  const drafts = listDemoWorkflows(accounts).map(
    ({ targetNames, dueInDays, assignee, ...fields }): DraftOf<'workflow'> => {
      const objectIds = objects
        .filter(({ name }) => targetNames.test(name))
        .map(({ id }) => id);
      return {
        ...fields,
        entity: 'workflow',
        id: randomUUID(),
        regionId: company.regionId,
        mode: objectIds.length > 1 ? 'collective' : 'individual',
        objectIds,
        dueDate: dueInDays === undefined ? null : getRelativeDate(dueInDays),
        assigneeId: members.find(({ userId }) => userId === assignee?.userId)
          ?.id,
      };
    },
  );
  await company.push(drafts, accounts.forester);
}
