import { buildSquare } from '@standbook/domain/src/testing';
import { addFellingSite } from './support/contracts';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('creates a felling site from selected areas, with the tax-notice reminder, and exports its geolocation file offline', async ({
  company,
  openDevice,
}) => {
  await company.addObjects([
    { name: 'Stand 33 a', geometry: buildSquare({ sizeDeg: 0.002 }) },
    {
      type: 'calamity',
      name: 'Windthrow',
      geometry: buildSquare({ west: 11.001, sizeDeg: 0.002 }),
    },
  ]);
  const device = await openDevice(company.administrator, { path: '/table' });
  const { page } = device;
  await device.goOffline();
  await getButton(device, 'Select objects').click();
  await getButton(device, 'Select all').click();

  await getButton(device, 'Create felling site').click();
  await expect(
    page.getByText(/Windthrow has no tax-notice date/),
  ).toBeVisible();
  await getButton(device, 'Create felling site').click();
  const file = await device.receiveFile(() =>
    page.getByRole('button', { name: /Export geolocation file/ }).click(),
  );

  expect(file.name).toBe('EUDR Felling Stand 33 a.geojson');
  expect(JSON.parse(new TextDecoder().decode(file.bytes))).toMatchObject({
    features: [
      {
        properties: {
          ProducerName: 'Eichgrund Forestry',
          ProductionPlace: 'Felling Stand 33 a',
        },
      },
    ],
  });
  await device.goOnline();
  await device.waitUntilSynced();
  expect(await company.pullDocuments('geoObject')).toContainEqual(
    expect.objectContaining({ type: 'fellingSite', areaHa: 4.98 }),
  );
});

test('copies a price list, and totals estimates and costs', async ({
  company,
  openDevice,
}) => {
  await addFellingSite(company);
  const [site] = await company.addObjects([
    { type: 'fellingSite', name: 'Spring felling' },
  ]);
  const device = await openDevice(company.administrator, {
    path: `/objects/${site.id}`,
  });
  const { page } = device;

  await getButton(device, 'Copy prices').click();
  await page.getByRole('button', { name: /^Winter felling/ }).click();
  await page
    .getByTestId('price-list')
    .getByRole('button', { name: /^Beech sawlog B/ })
    .click();
  await page.getByRole('textbox', { name: 'Estimated volume' }).fill('10,5');
  await getButton(device, 'Save').click();
  await expect(page.getByTestId('price-list')).toContainText(
    /Estimated net value€1,176\.00/,
  );

  await getButton(device, 'Add cost').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1000');
  await page.getByRole('textbox', { name: /^Volume/ }).fill('30');
  await getButton(device, 'Save').click();
  await expect(page.getByTestId('actual-costs')).toContainText(
    /Cost per m³€33\.33/,
  );
});

test('hides prices and costs from a role that cannot read contracts', async ({
  company,
  openDevice,
}) => {
  const site = await addFellingSite(company);

  const { page } = await openDevice(await company.addMember('fieldWorker'), {
    path: `/objects/${site.id}`,
  });

  await expect(page.getByText('Export geolocation file')).toBeVisible();
  await expect(page.getByText(/Price list|Actual costs/)).toHaveCount(0);
});
