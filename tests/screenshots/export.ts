import { getButton } from '../e2e/support/controls';
import { closeSheet } from '../e2e/support/map';
import { addStandGrid } from '../e2e/support/workflows';
import { expect, test } from './support/fixtures';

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

  await device.goOffline();
  await expect(page.getByText(t('needsConnection'))).toBeVisible();
  await capture(device, 'offline');

  await device.openPath('/table');
  await getButton(device, t('export:title')).click();
  await expect(page.getByRole('radio', { name: /^GPX/ })).toBeDisabled();
  await capture(device, 'formats-offline');
});
