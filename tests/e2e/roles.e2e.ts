import { buildPoint } from '@standbook/domain/src/testing';
import { fillTextbox } from './support/accounts';
import { getButton } from './support/controls';
import { expect, test, type Device } from './support/fixtures';
import {
  chooseMenuAction,
  confirmDialog,
  getObjectRow,
} from './support/objects';

/** Starts on the members screen. */
async function assignRole(device: Device, roleName: string): Promise<void> {
  const { page } = device;
  await page.getByRole('button', { name: /^Jonas Keller/ }).click();
  await page.getByRole('radio', { name: new RegExp(`^${roleName}`) }).click();
  await getButton(device, 'Change role').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 11: deleting a marker with a role that lacks that permission shows the denial, and the marker stays', async ({
  company,
  openDevice,
}) => {
  const [marker] = await company.addObjects([
    { type: 'marker', name: 'Barrier', geometry: buildPoint(11, 48) },
  ]);
  const forester = await company.addMember('forester');
  const administrator = await openDevice(company.administrator, {
    path: '/settings/roles',
  });
  await administrator.page.getByRole('button', { name: /^Forester/ }).click();
  await getButton(administrator, 'Duplicate').click();
  await fillTextbox(administrator, 'Name', 'Trainee');
  await administrator.page
    .getByRole('checkbox', { name: 'Marker: Delete' })
    .click();
  await getButton(administrator, 'Save').click();
  await expect(
    administrator.page.getByRole('button', { name: /^Trainee/ }),
  ).toBeVisible();
  await administrator.openPath('/settings/members');
  await assignRole(administrator, 'Trainee');
  await administrator.waitUntilSynced();
  const device = await openDevice(forester, { path: `/objects/${marker.id}` });

  await chooseMenuAction(device, 'Delete');

  await expect(device.page.getByText('Your role cannot do this')).toBeVisible();
  await device.openPath('/table');
  await expect(getObjectRow(device, 'Barrier')).toBeVisible();
  expect(await company.pullDocuments('geoObject')).toMatchObject([
    { name: 'Barrier', deleted: false },
  ]);
});

test("a role change takes objects off the member's device and brings them back, without a new sign-in", async ({
  company,
  openDevice,
}) => {
  await company.addObjects([
    { name: '12 a' },
    {
      type: 'huntingFacility',
      name: 'Meadow hide',
      geometry: buildPoint(11, 48),
    },
  ]);
  const device = await openDevice(await company.addMember('forester'), {
    path: '/table',
  });
  const administrator = await openDevice(company.administrator, {
    path: '/settings/members',
  });
  await expect(getObjectRow(device, 'Meadow hide')).toBeVisible();

  await assignRole(administrator, 'Contractor');
  await expect(getObjectRow(device, 'Meadow hide')).toBeHidden();
  await expect(getObjectRow(device, '12 a')).toBeVisible();

  await assignRole(administrator, 'Field worker');
  await expect(getObjectRow(device, 'Meadow hide')).toBeVisible();
});

test("a removed member's device drops the company, also from its storage", async ({
  company,
  openDevice,
}) => {
  const device = await openDevice(await company.addMember('forester'));
  const administrator = await openDevice(company.administrator, {
    path: '/settings/members',
  });

  await administrator.page
    .getByRole('button', { name: /^Jonas Keller/ })
    .click();
  await getButton(administrator, 'Remove from company').click();
  await confirmDialog(administrator, 'Remove');

  await expect(
    device.page.getByText('You are not a member of a company'),
  ).toBeVisible();
  await device.goOffline();
  await device.restart();
  await expect(
    device.page.getByText(/Your company is not on this device/),
  ).toBeVisible();
});
