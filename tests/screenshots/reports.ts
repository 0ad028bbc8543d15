import { getButton } from '../e2e/support/controls';
import { expect, test } from './support/fixtures';

test('reports', { tag: '@main' }, async ({ demo, openDevice, capture }) => {
  const device = await openDevice(demo.accounts.forester, { path: '/reports' });
  const { page, t } = device;
  await expect(getButton(device, t('reports:excel.request'))).toBeVisible();
  await capture(device, 'ready');

  await getButton(device, t('reports:excel.request')).click();
  await expect(page.getByText(t('reports:excel.requested'))).toBeVisible();
  await capture(device, 'requested');

  await page
    .getByRole('radio', { name: t('reports:excel.scope.company') })
    .click();
  await device.goOffline();
  await expect(page.getByText(t('reports:excel.offlineMessage'))).toBeVisible();
  await capture(device, 'offline');
});

test('failed report', async ({
  company,
  openDevice,
  capture,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/503/);
  const device = await openDevice(company.administrator, { path: '/reports' });
  const { page, t } = device;
  await page.route('**/companies/*/reports', (route) =>
    route.fulfill({ status: 503 }),
  );

  await getButton(device, t('reports:excel.request')).click();
  await expect(page.getByRole('status')).toBeVisible();
  await capture(device, 'error');
});
