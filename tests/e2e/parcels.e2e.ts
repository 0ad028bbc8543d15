import type { CompanyClient } from '@standbook/dev/company/company-client';
import { randomUUID } from 'node:crypto';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  addLandUse,
  addUsedParcel,
  getAmountField,
  searchParcel,
} from './support/parcels';

async function listAmounts(company: CompanyClient): Promise<string[]> {
  const landUses = await company.pullDocuments('landUse');
  return landUses.map(({ amount, unit }) => `${amount} ${unit}`).sort();
}

test('acceptance 06: a search for district X and number 12 returns only X/12', async ({
  company,
  openDevice,
}) => {
  await company.addObjects(
    ['X', 'Y'].map((district) => ({
      type: 'parcel' as const,
      name: `${district}/12`,
      attrs: { district, number: '12' },
    })),
  );
  const device = await openDevice(company.administrator, {
    path: '/parcel-search',
  });
  await device.goOffline();

  await searchParcel(device, 'X', '12');

  await expect(device.page.getByTestId('parcel-result')).toHaveText([/X\/12/]);
  await getButton(device, 'Open parcel').click();
  await expect(
    device.page.getByRole('heading', { name: 'X/12' }),
  ).toBeVisible();
});

test('a search for number 12 does not find 12/4', async ({
  company,
  openDevice,
}) => {
  await company.addObjects([
    {
      type: 'parcel',
      name: 'X 12/4',
      attrs: { district: 'X', number: '12/4' },
    },
  ]);
  const device = await openDevice(company.administrator, {
    path: '/parcel-search',
  });

  await searchParcel(device, 'X', '12');

  await expect(device.page.getByText('No parcel found')).toBeVisible();
});

test('acceptance 07: adding 20 % to 60 % + 30 % blocks saving with a sum error', async ({
  company,
  openDevice,
}) => {
  const parcel = await addUsedParcel(company);
  const device = await openDevice(company.administrator, {
    path: `/objects/${parcel.id}`,
  });

  await addLandUse(device, 'track', '20');

  await expect(device.page.getByRole('alert')).toContainText(
    'Land uses add up to 110 %, over 100 %.',
  );
  await expect(getButton(device, 'Save')).toBeDisabled();
});

test('changing the unit converts and saves every land use', async ({
  company,
  openDevice,
}) => {
  const parcel = await addUsedParcel(company);
  const device = await openDevice(company.administrator, {
    path: `/objects/${parcel.id}`,
  });

  await device.page.getByRole('radio', { name: 'ha', exact: true }).click();
  await expect(getAmountField(device, 'forest')).toHaveValue('0.5');
  await getButton(device, 'Save').click();

  await expect.poll(() => listAmounts(company)).toEqual(['0.25 ha', '0.5 ha']);
  await expect(getButton(device, 'Save')).toBeDisabled();
});

test('an owner is offered the share that is still free', async ({
  company,
  openDevice,
}) => {
  const parcel = await addUsedParcel(company);
  await company.push([
    {
      entity: 'owner',
      id: randomUUID(),
      regionId: parcel.regionId,
      parcelId: parcel.id,
      name: 'Maria Huber',
      share: 62.5,
    },
  ]);
  const device = await openDevice(company.administrator, {
    path: `/objects/${parcel.id}`,
  });
  const sheet = device.page.getByRole('dialog');

  await getButton(device, 'Add owner').click();
  await sheet.getByRole('textbox', { name: 'Name' }).fill('Josef Huber');
  await sheet.getByRole('button', { name: 'Save' }).click();

  await expect(
    device.page.getByRole('button', { name: /Josef Huber/ }),
  ).toContainText('37.5 %');
});

test('the second of two offline edits that together pass 100 % is kept under "Needs attention"', async ({
  company,
  openDevice,
}) => {
  const path = `/objects/${(await addUsedParcel(company)).id}`;
  const firstDevice = await openDevice(company.administrator, { path });
  const secondDevice = await openDevice(await company.addMember('forester'), {
    path,
  });
  for (const [device, useType] of [
    [firstDevice, 'track'],
    [secondDevice, 'copse'],
  ] as const) {
    await device.goOffline();
    await addLandUse(device, useType, '8');
    await getButton(device, 'Save').click();
    await expect(device.page.getByText('Land uses saved')).toBeVisible();
  }

  await firstDevice.goOnline();
  await expect.poll(() => listAmounts(company)).toHaveLength(3);
  await secondDevice.goOnline();
  await secondDevice.openPath('/sync');

  const item = secondDevice.page.getByTestId('rejected-item');
  await expect(item).toContainText('Copse');
  await expect(item).toContainText('Land uses add up to 106 %, over 100 %.');
  expect(await listAmounts(company)).toEqual(['30 pct', '60 pct', '8 pct']);
});
