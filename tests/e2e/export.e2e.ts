import type { ExportFeature } from '@standbook/domain';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseMenuAction } from './support/objects';
import { addStandGrid } from './support/workflows';

test('shares the searched table as GeoJSON without a connection', async ({
  company,
  openDevice,
}) => {
  await addStandGrid(company, ['Buchhalde 1', 'Buchhalde 2', 'Tannberg 1']);
  const device = await openDevice(company.administrator, { path: '/table' });
  const { page, t } = device;
  await device.goOffline();
  await page.getByRole('searchbox', { name: t('table:search') }).fill('buch');
  await expect(page.getByRole('button', { name: /^Tannberg/ })).toBeHidden();
  await chooseMenuAction(device, 'Export');

  const { bytes } = await device.receiveFile(() =>
    getButton(device, 'Share as GeoJSON').click(),
  );

  const { features } = JSON.parse(bytes.toString()) as {
    features: ExportFeature[];
  };
  expect(features.map(({ properties }) => properties.name)).toEqual([
    'Buchhalde 1',
    'Buchhalde 2',
  ]);
});

test('shares the region as a GeoPackage', async ({ company, openDevice }) => {
  await addStandGrid(company, ['Buchhalde 1']);
  const device = await openDevice(company.administrator, {
    path: '/settings/export',
  });
  await getButton(device, 'Export the region').click();

  const { name, bytes } = await device.receiveFile(() =>
    getButton(device, 'Share as GeoPackage').click(),
  );

  expect(name).toMatch(/^North range .*\.gpkg$/);
  expect(bytes.includes('Buchhalde 1')).toBe(true);
});

test('shares the archive of the company', async ({ company, openDevice }) => {
  const device = await openDevice(company.administrator, {
    path: '/settings/export',
  });

  const { name, bytes } = await device.receiveFile(() =>
    getButton(device, 'Download the archive').click(),
  );

  expect(name).toMatch(/^Eichgrund Forestry .*\.zip$/);
  expect(bytes.includes('documents.ndjson')).toBe(true);
});
