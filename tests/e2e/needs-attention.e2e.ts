import { expect, test } from './support/fixtures';
import { renameRegion } from './support/side-menu';
import {
  assignRole,
  listRegionNames,
  pushRegionName,
} from './support/sync-scenarios';

test('a change that the role no longer allows is kept, and is sent once it does', async ({
  company,
  openDevice,
}) => {
  const deputy = await company.addMember('administrator');
  const device = await openDevice(deputy);
  const { page } = device;
  await device.goOffline();
  await renameRegion(device, 'Upper range');
  await assignRole(company, deputy, 'forester');
  await device.goOnline();
  await page.getByRole('button', { name: '1 change needs attention' }).click();
  const item = page.getByTestId('rejected-item');
  await expect(item).toContainText('Upper range');
  await expect(item).toContainText('Your role cannot do this');

  await assignRole(company, deputy, 'administrator');
  const syncButton = page.getByRole('button', { name: 'Sync now' });
  await syncButton.click();
  await expect(syncButton).toBeEnabled();
  await item.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await listRegionNames(company)).toEqual(['Upper range']);
});

test('a change that lost a conflict can be compared and restored', async ({
  company,
  openDevice,
}) => {
  const device = await openDevice(company.administrator);
  const { page } = device;
  await device.goOffline();
  await renameRegion(device, 'Upper range');
  await pushRegionName(company, 'Lower range');
  await device.goOnline();

  await page.getByRole('button', { name: '1 change needs attention' }).click();
  await page.getByRole('button', { name: 'Compare' }).click();
  const comparison = page.getByRole('dialog');
  await expect(comparison).toContainText(
    /Yours\s*Upper range\s*Current\s*Lower range/,
  );
  await comparison.getByRole('button', { name: 'Restore my version' }).click();

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await listRegionNames(company)).toEqual(['Upper range']);
});
