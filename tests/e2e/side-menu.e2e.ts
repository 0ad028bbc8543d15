import { expect, test } from './support/fixtures';
import { openSideMenu, renameRegion } from './support/side-menu';
import { listRegionNames } from './support/sync-scenarios';

test('a region renamed and a region added offline reach the server', async ({
  company,
  openDevice,
}) => {
  const device = await openDevice(company.administrator);
  const { page } = device;
  await device.goOffline();

  await renameRegion(device, 'Upper range');
  await openSideMenu(device);
  await page.getByRole('button', { name: 'Switch region' }).click();
  await page.getByRole('button', { name: 'Add region' }).click();
  const form = page.getByRole('dialog', { name: 'Add region' });
  await form.getByLabel('Region name').fill('River woods');
  await form.getByRole('button', { name: 'Add region' }).click();
  await expect(page.getByText('Offline · 2 changes waiting')).toBeVisible();
  await device.goOnline();
  await device.waitUntilSynced();

  expect(await listRegionNames(company)).toEqual([
    'River woods',
    'Upper range',
  ]);
});

test('a downloaded region opens offline', async ({ company, openDevice }) => {
  const riverWoods = await company.addRegion('River woods');
  await riverWoods.addObjects([{ type: 'stand', name: 'Alder 7' }]);
  const device = await openDevice(company.administrator);
  const { page } = device;
  await openSideMenu(device);
  await page.getByRole('button', { name: 'Switch region' }).click();
  const regionRow = page.getByRole('button', { name: /^River woods/ });
  await expect(regionRow).toContainText('Not on this device');

  await page.getByRole('button', { name: 'Download all regions' }).click();
  await expect(regionRow).toContainText('On this device');
  await device.goOffline();
  await regionRow.click();
  await expect(page.getByTestId('side-menu')).toBeHidden();
  const menu = await openSideMenu(device);
  await menu.getByRole('button', { name: 'Data table' }).click();

  await expect(page.getByRole('button', { name: /Alder 7/ })).toBeVisible();
});
