import { writeFile } from 'node:fs/promises';
import { getButton } from '../e2e/support/controls';
import { closeSheet } from '../e2e/support/map';
import { chooseMenuAction, getObjectRow } from '../e2e/support/objects';
import {
  addStandGrid,
  addWorkflow,
  exportPdf,
  getRadio,
} from '../e2e/support/workflows';
import { expect, test } from './support/fixtures';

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
    await writeFile(
      test.info().outputPath('work-order.pdf'),
      await exportPdf(device),
    );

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

test(
  'planting plans',
  { tag: '@main' },
  async ({ demo, openDevice, capture }) => {
    const device = await openDevice(demo.accounts.forester, {
      path: '/planting-plans',
    });
    const { page, t } = device;
    const standRow = page.getByRole('button', { name: /^Eichhalde 5 a/ });
    await expect(standRow).toBeVisible();
    await capture(device, 'planting-plans');

    await standRow.click();
    const oakRow = page.getByRole('button', {
      name: new RegExp(`^${t('terms:species.SEI')}`),
    });
    await expect(oakRow).toBeVisible();
    await capture(device, 'planting-plan');
    await writeFile(
      test.info().outputPath('planting-plan.pdf'),
      await exportPdf(device),
    );

    await oakRow.click();
    await page
      .getByRole('textbox', { name: t('planting:field.share') })
      .fill('80');
    await getButton(device, t('save')).click();
    await expect(page.getByText(/110\s%/)).toBeVisible();
    await capture(device, 'planting-species');
  },
);

test('empty planting plan', async ({ company, openDevice, capture }) => {
  const [stand] = await addStandGrid(company, ['12 a']);
  const device = await openDevice(company.administrator, {
    path: `/objects/${stand?.id}/planting-plan`,
  });
  await expect(
    device.page.getByText(device.t('planting:emptyTitle')),
  ).toBeVisible();
  await capture(device, 'planting-empty');
});
