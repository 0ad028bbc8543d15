import { getButton } from '../e2e/support/controls';
import { closeSheet } from '../e2e/support/map';
import { chooseMenuAction } from '../e2e/support/objects';
import { addStandGrid } from '../e2e/support/workflows';
import { expect, test } from './support/fixtures';
import { captureQueryStates } from './support/query-states';

test('export', { tag: '@main' }, async ({ company, openDevice, capture }) => {
  await addStandGrid(company, ['12 a', '12 b', '13 a']);
  const device = await openDevice(company.administrator, {
    path: '/settings/export',
  });
  const { page, t } = device;
  await expect(getButton(device, t('export:region.submit'))).toBeEnabled();
  await capture(device, 'overview');

  await getButton(device, t('export:region.submit')).click();
  await expect(page.getByRole('radio', { name: /^GPX/ })).toBeVisible();
  await capture(device, 'formats');
  await closeSheet(device);

  // A handler that never answers keeps the request pending.
  await page.route(/archive/, () => undefined);
  await getButton(device, t('export:archive.submit')).click();
  await getButton(device, t('cancel')).scrollIntoViewIfNeeded();
  await capture(device, 'archive-progress');
  await getButton(device, t('cancel')).click();

  await device.goOffline();
  await expect(page.getByText(t('needsConnection'))).toBeVisible();
  await capture(device, 'offline');

  await device.openPath('/table');
  await chooseMenuAction(device, t('export:title'));
  await expect(page.getByText(t('export:sheet.offline'))).toBeVisible();
  await capture(device, 'formats-offline');
});

test('export with nothing to export', async ({
  company,
  openDevice,
  capture,
  consoleMonitor,
}) => {
  const device = await openDevice(await company.addMember('fieldWorker'));
  const { page, t } = device;
  await captureQueryStates({ capture, consoleMonitor }, device, {
    path: '/settings/export',
    name: 'overview',
  });

  await getButton(device, t('export:archive.submit')).click();
  await expect(page.getByText(t('errors:PERMISSION_DENIED'))).toBeVisible();
  await capture(device, 'empty-denied');
});
