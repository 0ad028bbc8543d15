import { getButton } from '../e2e/support/controls';
import { closeSheet } from '../e2e/support/map';
import { chooseMenuAction, getObjectRow } from '../e2e/support/objects';
import { addStandGrid, addWorkflow, getRadio } from '../e2e/support/workflows';
import { expect, test } from './support/fixtures';
import { captureQueryStates } from './support/query-states';
import { addMemberWithoutPermissions } from './support/roles';

test(
  'workflow list and detail',
  { tag: '@main' },
  async ({ demo, openDevice, capture }) => {
    const device = await openDevice(demo.accounts.forester, {
      path: '/workflows',
    });
    const { t } = device;
    const thinningRow = getObjectRow(device, t('terms:workflowType.thinning'));
    await expect(thinningRow).toBeVisible();
    await capture(device, 'list');

    await getButton(device, t('workflows:field.type')).click();
    await capture(device, 'type-filter');
    await closeSheet(device);

    await thinningRow.click();
    await expect(getButton(device, t('pdf:export'))).toBeVisible();
    await capture(device, 'detail');

    await chooseMenuAction(device, t('workflows:detail.showOnMap'));
    await expect(getButton(device, t('map:selection.selectAll'))).toBeVisible();
    await capture(device, 'targets-on-map');
  },
);

test(
  'workflow editor',
  { tag: '@main' },
  async ({ demo, openDevice, capture }) => {
    const hide = await demo.company.getObject('Meadow hide');
    const device = await openDevice(demo.accounts.forester, {
      path: `/objects/${hide.id}`,
    });
    const { page, t } = device;
    await expect(
      getObjectRow(device, t('terms:workflowType.huntingMaintenance')),
    ).toBeVisible();
    await capture(device, 'linked-workflows');

    await getButton(device, t('workflows:new')).click();
    await getButton(device, t('workflows:form.addTargets')).click();
    await page.getByRole('searchbox').fill('4 a');
    await page.getByRole('checkbox', { name: / 4 a, / }).click();
    await capture(device, 'target-picker');
    await closeSheet(device);

    await getRadio(device, t('workflows:form.individual')).click();
    await getRadio(device, t('terms:workflowType.boundaryCheck')).click();
    await getButton(
      device,
      t('workflows:form.leaveOut_one'),
    ).scrollIntoViewIfNeeded();
    await capture(device, 'editor-restricted');
  },
);

test('PDF export progress', async ({ company, openDevice, capture }) => {
  const workflowId = await addWorkflow(
    company,
    await addStandGrid(company, ['12 a']),
  );
  const device = await openDevice(company.administrator, {
    path: `/workflows/${workflowId}`,
  });
  await device.page.evaluate(() => {
    window.fakeDevices.printer.printToPdf = () => new Promise(() => undefined);
  });
  await getButton(device, device.t('pdf:export')).click();
  await expect(device.page.getByRole('progressbar')).toHaveAttribute(
    'aria-valuenow',
    '80',
  );
  await capture(device, 'export-progress');
  await getButton(device, device.t('cancel')).click();

  await chooseMenuAction(device, device.t('workflows:detail.showOnMap'));
  await expect(
    device.page.getByText(
      device.t('workflows:openCount', { formattedCount: '1' }),
    ),
  ).toBeVisible();
  await capture(device, 'open-workflows-on-map');
});

test('empty workflow list and editor', async ({
  company,
  openDevice,
  capture,
}) => {
  const device = await openDevice(company.administrator, {
    path: '/workflows',
  });
  const { page, t } = device;
  await expect(page.getByText(t('workflows:list.emptyTitle'))).toBeVisible();
  await capture(device, 'empty');

  await getButton(device, t('workflows:new')).click();
  await getButton(device, t('workflows:form.create_one')).click();
  await expect(
    page.getByText(t('workflows:form.targetsRequired')),
  ).toBeVisible();
  await capture(device, 'editor-errors');
});

test('list and detail without content', async ({
  company,
  openDevice,
  capture,
  consoleMonitor,
}) => {
  const stands = await addStandGrid(company, ['12 a']);
  const workflowId = await addWorkflow(company, stands, { status: 'done' });
  const device = await openDevice(company.administrator);
  const { page, t } = device;
  const fixtures = { capture, consoleMonitor };
  await captureQueryStates(fixtures, device, {
    path: '/workflows',
    name: 'list',
  });
  await device.goOffline();
  await expect(page.getByText(t('workflows:list.noMatchTitle'))).toBeVisible();
  await capture(device, 'no-match-offline');

  await captureQueryStates(fixtures, device, {
    path: `/workflows/${workflowId}`,
    name: 'detail',
  });
  await device.openPath(`/workflows/${company.regionId}`);
  await expect(
    page.getByText(t('workflows:detail.missingTitle')),
  ).toBeVisible();
  await capture(device, 'missing');
});

test('limited roles', async ({ company, openDevice, capture }) => {
  const stands = await addStandGrid(company, ['12 a']);
  const workflowId = await addWorkflow(company, stands, {
    dueDate: '2026-01-15',
  });
  const device = await openDevice(await company.addMember('fieldWorker'), {
    path: `/workflows/${workflowId}`,
  });
  const { page, t } = device;
  await expect(getButton(device, t('pdf:export'))).toBeVisible();
  await capture(device, 'detail-overdue');
  await chooseMenuAction(device, t('edit'));
  await expect(page.getByText(t('workflows:form.limitedRole'))).toBeVisible();
  await capture(device, 'editor-limited');

  const deniedDevice = await openDevice(
    await addMemberWithoutPermissions(company),
    { path: '/workflows' },
  );
  await expect(
    deniedDevice.page.getByText(t('state.deniedTitle')),
  ).toBeVisible();
  await capture(deniedDevice, 'denied');
});
