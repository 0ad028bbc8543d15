import { buildPoint, buildSquare } from '@standbook/domain/src/testing';
import { getButton } from './support/controls';
import { expect, test, type Device } from './support/fixtures';
import { getSelectionPanel } from './support/map';
import { getObjectRow } from './support/objects';
import { addStandGrid, addWorkflow, getRadio } from './support/workflows';

const MEADOW = {
  type: 'otherArea',
  name: 'Game meadow',
  geometry: buildSquare({ west: 11.01 }),
} as const;
const HIDE = {
  type: 'huntingFacility',
  name: 'Meadow hide',
  geometry: buildPoint(11.0105),
} as const;

async function startWorkflowOnAllRows(device: Device): Promise<void> {
  await getButton(device, 'Select objects').click();
  await getButton(device, 'Select all').click();
  await getButton(device, 'New workflow').click();
}

test('acceptance 08: a restricted object shows the reason and disables thinning', async ({
  company,
  openDevice,
}) => {
  const [, hide] = await company.addObjects([MEADOW, HIDE]);
  const device = await openDevice(company.administrator, {
    path: `/objects/${hide.id}`,
  });
  const reason = device.page
    .getByText(/It lies in Game meadow, which is not active forest area/)
    .filter({ visible: true });
  await expect(reason).toBeVisible();

  await getButton(device, 'New workflow').click();

  await expect(getRadio(device, 'Thinning')).toBeDisabled();
  await expect(getRadio(device, 'Boundary check')).toBeEnabled();
  await expect(reason.last()).toBeVisible();
});

test('acceptance 09: three stands give three individual workflows or one collective workflow', async ({
  company,
  openDevice,
}) => {
  await addStandGrid(company, ['12 a', '12 b', '12 c']);
  const device = await openDevice(company.administrator);
  const listTargetCounts = async (type: string): Promise<number[]> =>
    (await company.pullDocuments('workflow'))
      .filter((workflow) => workflow.type === type)
      .map(({ objectIds }) => objectIds.length);
  await getButton(device, device.t('map:selection.start')).click();
  await getButton(device, device.t('map:selection.selectAll')).click();
  await getSelectionPanel(device)
    .getByRole('button', { name: 'New workflow' })
    .click();

  await getRadio(device, 'Thinning').click();
  await getRadio(device, 'Individual').click();
  await getButton(device, 'Create 3 workflows').click();

  await expect(getObjectRow(device, 'Thinning')).toHaveCount(3);
  await expect.poll(() => listTargetCounts('thinning')).toEqual([1, 1, 1]);

  await device.openPath('/table');
  await startWorkflowOnAllRows(device);
  await getRadio(device, 'Planting').click();
  await getRadio(device, 'Collective').click();
  await getButton(device, 'Create workflow').click();

  await expect(
    device.page.getByRole('heading', { name: 'Planting', exact: true }),
  ).toBeVisible();
  await expect.poll(() => listTargetCounts('planting')).toEqual([3]);
});

test('leaving out the restricted objects allows thinning on the rest', async ({
  company,
  openDevice,
}) => {
  const [stand] = await company.addObjects([{ name: '12 a' }, MEADOW, HIDE]);
  const device = await openDevice(company.administrator, { path: '/table' });
  await startWorkflowOnAllRows(device);

  await getButton(device, 'Leave out all 2 restricted objects').click();
  await getRadio(device, 'Thinning').click();
  await getButton(device, 'Create workflow').click();

  await expect
    .poll(() => company.pullDocuments('workflow'))
    .toMatchObject([{ type: 'thinning', objectIds: [stand.id] }]);
});

test('a field worker starts an assigned workflow offline with one tap', async ({
  company,
  openDevice,
}) => {
  const fieldWorker = await company.addMember('fieldWorker');
  const members = await company.pullDocuments('member');
  const stands = await addStandGrid(company, ['12 a']);
  const assigneeId = members.find(
    ({ userId }) => userId === fieldWorker.userId,
  )?.id;
  const workflowId = await addWorkflow(company, stands, { assigneeId });
  await addWorkflow(company, stands, { type: 'survey' });
  const device = await openDevice(fieldWorker, { path: '/workflows' });
  await device.goOffline();

  await device.page.getByRole('switch', { name: 'Mine' }).click();
  await expect(
    device.page.getByText('1 workflow', { exact: true }),
  ).toBeVisible();
  await getButton(device, 'Start: Thinning, 12 a').click();
  await expect(getObjectRow(device, 'Thinning')).toContainText('In progress');
  await device.goOnline();

  await expect
    .poll(
      async () =>
        (await company.pullDocuments('workflow')).find(
          ({ id }) => id === workflowId,
        )?.status,
    )
    .toBe('inProgress');
});
