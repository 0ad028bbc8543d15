import { getButton } from '../e2e/support/controls';
import { addStandGrid } from '../e2e/support/workflows';
import { expect, test } from './support/fixtures';
import { captureQueryStates } from './support/query-states';
import { addMemberWithoutPermissions } from './support/roles';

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
    await capture(device, 'list');

    await standRow.click();
    const oakRow = page.getByRole('button', {
      name: new RegExp(`^${t('terms:species.SEI')}`),
    });
    await expect(oakRow).toBeVisible();
    await capture(device, 'plan');

    await oakRow.click();
    await page
      .getByRole('textbox', { name: t('planting:field.share') })
      .fill('80');
    await getButton(device, t('save')).click();
    await expect(page.getByText(/110\s%/)).toBeVisible();
    await capture(device, 'species');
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
  await capture(device, 'plan-empty');
});

test('list without content', async ({
  company,
  openDevice,
  capture,
  consoleMonitor,
}) => {
  const path = '/planting-plans';
  const device = await openDevice(company.administrator);
  const { page, t } = device;
  await captureQueryStates({ capture, consoleMonitor }, device, {
    path,
    name: 'list',
  });
  await expect(page.getByText(t('planting:list.emptyTitle'))).toBeVisible();
  await capture(device, 'list-empty');

  const deniedDevice = await openDevice(
    await addMemberWithoutPermissions(company),
    { path },
  );
  await expect(
    deniedDevice.page.getByText(t('state.deniedTitle')),
  ).toBeVisible();
  await capture(deniedDevice, 'list-denied');
});
