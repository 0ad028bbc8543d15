import { buildSquare } from '@standbook/domain/src/testing';
import { addFellingSite } from './support/contracts';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('creates a felling site offline from the selected areas', async ({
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
  await device.goOffline();
  await getButton(device, 'Select objects').click();
  await getButton(device, 'Select all').click();

  await getButton(device, 'Create felling site').click();
  await expect(device.page.getByText('Outline taken from')).toBeVisible();
  await getButton(device, 'Create felling site').click();
  await device.goOnline();

  await expect
    .poll(() => company.pullDocuments('geoObject'))
    .toContainEqual(
      expect.objectContaining({ name: 'Felling Stand 33 a', areaHa: 4.98 }),
    );
});

test('saves the tax-notice date of the calamity with its new felling site', async ({
  company,
  openDevice,
}) => {
  const [calamity] = await company.addObjects([
    { type: 'calamity', name: 'Windthrow', geometry: buildSquare() },
  ]);
  const device = await openDevice(company.administrator, {
    path: `/felling-sites/new?ids=${calamity.id}`,
  });
  const { page } = device;

  await page.getByRole('button', { name: /^Tax office told on/ }).click();
  await page.getByRole('dialog').getByText('1', { exact: true }).click();
  await getButton(device, 'Create felling site').click();

  await expect
    .poll(async () => (await company.getObject('Windthrow')).attrs)
    .toEqual({ taxNoticeDate: expect.stringMatching(/-01$/) });
});

test('exports the geolocation file of a felling site', async ({
  company,
  openDevice,
}) => {
  const site = await addFellingSite(company);
  const device = await openDevice(company.administrator, {
    path: `/objects/${site.id}`,
  });

  const file = await device.receiveFile(() =>
    device.page
      .getByRole('button', { name: /Export geolocation file/ })
      .click(),
  );

  expect(file.name).toBe('EUDR Winter felling.geojson');
  expect(JSON.parse(new TextDecoder().decode(file.bytes))).toMatchObject({
    features: [
      {
        properties: {
          ProducerName: 'Eichgrund Forestry',
          ProductionPlace: 'Winter felling',
        },
      },
    ],
  });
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
