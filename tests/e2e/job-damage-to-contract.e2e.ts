import { buildSquare } from '@standbook/domain/src/testing';
import {
  drawSignature,
  expectContractStatus,
  fillBuyer,
  saveDraft,
  signAsBuyer,
} from './support/contracts';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getObjectRow } from './support/objects';
import { exportPdf, readPdfText } from './support/pdf';

test('a forester takes storm damage to a signed contract, typing only the buyer and the price', async ({
  company,
  openDevice,
}) => {
  await company.setBilling({ tier: 'pro' });
  await company.addObjects([
    { name: '33 a', geometry: buildSquare({ sizeDeg: 0.004 }) },
    {
      type: 'calamity',
      name: 'West slope',
      geometry: buildSquare({ west: 11.001, south: 48.001, sizeDeg: 0.002 }),
      attrs: { cause: 'windthrow', species: 'FI', estimatedVolumeM3: 120.5 },
    },
  ]);
  const device = await openDevice(await company.addMember('forester'), {
    path: '/table',
  });
  const { page } = device;

  await test.step('felling site', async () => {
    await getObjectRow(device, 'West slope').click();
    await getButton(device, 'Create felling site').click();
    await expect(page.getByText('Outline taken from')).toBeVisible();
    await getButton(device, 'Create felling site').click();
    await expect(page.getByText('Price for Norway spruce')).toBeVisible();
  });

  await test.step('work order', async () => {
    await getButton(device, 'New workflow').click();
    await getButton(device, 'Create workflow').click();
    expect(await readPdfText(await exportPdf(device))).toMatch(
      /Work order: Salvage logging.*Felling West slope.*Windthrow Norway spruce 120\.5 m³/,
    );
    await getButton(device, 'Back').click();
  });

  await test.step('contract', async () => {
    await page.getByText('New stumpage contract').click();
    await fillBuyer(device, 'Valley Sawmill', 'buyer@sawmill.example');
    await page.getByLabel('Net price').fill('82.35');
    await saveDraft(device);
    await page.getByText('Sign for your company').click();
    await drawSignature(device);
    await getButton(device, 'Save signature').click();
    await getButton(device, 'Sign on device').click();
    await getButton(device, 'Continue to sign').click();
    await signAsBuyer(device);
    await expectContractStatus(device, 'signed');
  });

  expect(await readPdfText(await exportPdf(device))).toMatch(
    /Felling West slope.*33 a Stand 3\.32 ha.*Norway spruce 120\.5 m³ €82\.35\/m³ €9,923\.18/,
  );
  await device.waitUntilSynced();
  expect(await company.pullDocuments('priceListItem')).toMatchObject([
    { assortment: 'Norway spruce', pricePerM3: 8235, estimatedVolumeM3: 120.5 },
  ]);
});
