import { renameRegion } from '../e2e/support/side-menu';
import { assignRole, pushRegionName } from '../e2e/support/sync-scenarios';
import { expect, test } from './support/fixtures';

test(
  'rejected change',
  { tag: '@main' },
  async ({ company, openDevice, capture }) => {
    const deputy = await company.addMember('administrator');
    const device = await openDevice(deputy);
    const { page, t } = device;
    await device.goOffline();
    await renameRegion(device, 'Upper range');
    await device.openPath('/sync');
    await expect(
      page.getByText(t('sync:situation.offline.title')),
    ).toBeVisible();
    await capture(device, 'offline');

    await assignRole(company, deputy, 'forester');
    await device.goOnline();
    await expect(page.getByTestId('rejected-item')).toBeVisible();
    await expect(page.getByRole('status')).toBeHidden();
    await capture(device, 'rejected');

    await page
      .getByRole('button', { name: t('sync:correction.action') })
      .click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(device, 'correction');
  },
);

test('conflict', async ({ company, openDevice, capture }) => {
  const device = await openDevice(company.administrator);
  const { page, t } = device;
  await device.goOffline();
  await renameRegion(device, 'Upper range');
  await pushRegionName(company, 'Lower range');
  await device.goOnline();
  await device.openPath('/sync');
  await expect(page.getByTestId('conflict-item')).toBeVisible();
  await capture(device, 'conflict');

  await page.getByRole('button', { name: t('sync:conflict.compare') }).click();
  const keepButton = page.getByRole('button', {
    name: t('sync:conflict.keep'),
  });
  await expect(keepButton).toBeVisible();
  await capture(device, 'comparison');

  await keepButton.click();
  await expect(page.getByText(t('sync:pending.emptyTitle'))).toBeVisible();
  await expect(page.getByText(t('sync:situation.synced.title'))).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await capture(device, 'synced');
});
