import { buildStrip } from '@standbook/domain/src/testing';
import {
  toPosition,
  toPositions,
} from '@standbook/frontend/src/features/drawing/lib/sketchFixtures';
import { getButton } from './support/controls';
import { aimAt, saveDrawing, startDrawing, tapMap } from './support/drawing';
import { expect, test, type Device } from './support/fixtures';
import { invoiceHundredHectares } from './support/licence';
import { openSideMenu } from './support/side-menu';

async function drawFiveHectareStand(device: Device): Promise<void> {
  await startDrawing(device, 'stand');
  await aimAt(device, toPosition(100, 125));
  await tapMap(device, toPositions([0, 0], [200, 0], [200, 250], [0, 250]));
  await saveDrawing(device, '41 a');
}

async function expectFiveHectareIncrease({ page }: Device): Promise<void> {
  await expect(page.getByTestId('licence-summary')).toContainText(
    /105\.00\sha.*\+5\.00\sha/,
  );
  await expect(page.getByTestId('licence-changes')).toContainText(
    /41 aAdded today\+5\.00\sha$/,
  );
  await expect(page.getByTestId('licence-regions')).toContainText(
    /North range65\.00\shaRiver woods40\.00\sha/,
  );
}

test('acceptance 12: adding a 5 ha stand to 100 invoiced hectares shows +5.00 ha', async ({
  company,
  openDevice,
}) => {
  await invoiceHundredHectares(company);
  const device = await openDevice(company.administrator);

  await drawFiveHectareStand(device);
  const menu = await openSideMenu(device);
  await menu.getByRole('button', { name: 'Settings' }).click();
  await device.page.getByRole('button', { name: /^\W*Licence/ }).click();

  await expectFiveHectareIncrease(device);
});

test('acceptance 12: the same offline, with 40 ha in a region that is not downloaded', async ({
  company,
  openDevice,
}) => {
  await invoiceHundredHectares(company);
  const device = await openDevice();
  const snapshotResponse = device.page.waitForResponse(/\/licence$/);
  await device.signIn(company.administrator);
  await (await snapshotResponse).finished();
  await device.goOffline();

  await drawFiveHectareStand(device);
  await device.restart('/settings/licence');

  await expectFiveHectareIncrease(device);
  await expect(
    device.page.getByText(/^River woods: from the server/),
  ).toBeVisible();
});

test('mails an increase and a planned reduction, and lists both', async ({
  company,
  openDevice,
  inbox,
}) => {
  const stand = await invoiceHundredHectares(company);
  const { page } = await openDevice(company.administrator, {
    path: '/settings/licence',
  });
  const to = company.administrator.email;

  await company.addObjects([{ geometry: buildStrip(5) }]);
  const increase = await inbox.waitForMessage({
    to,
    subject: /Licence increase/,
  });
  await company.push([{ ...stand, archived: true }]);
  const reduction = await inbox.waitForMessage({
    to,
    subject: /reduction planned/,
  });

  expect(increase.text).toMatch(/Change: \+5\.00\sha/);
  expect(reduction.text).toMatch(/Change: −55\.00\sha/);
  await expect(page.getByTestId('licence-notices')).toContainText(
    /Reduction planned.*45\.00\sha.*Licence increase.*105\.00\sha/,
  );
});

test('keeps a support draft offline and across a restart, then sends it', async ({
  company,
  openDevice,
  inbox,
}) => {
  const device = await openDevice(company.administrator, { path: '/help' });
  const { page } = device;
  await device.goOffline();
  await getButton(device, 'Write to support').click();
  await page
    .getByLabel('Your message', { exact: true })
    .fill('How do I merge two stands?');
  await getButton(device, 'Send message').click();
  await expect(page.getByRole('status')).toContainText('Needs a connection');

  await device.restart('/help');
  await getButton(device, 'Continue your message').click();
  await device.goOnline();
  await getButton(device, 'Send message').click();

  const mail = await inbox.waitForMessage({
    to: 'operator@standbook.example',
    subject: /^Support/,
  });
  expect(mail.text).toContain('How do I merge two stands?');
  await expect(getButton(device, 'Write to support')).toBeVisible();
});

test('saves payment details offline and syncs them', async ({
  company,
  openDevice,
}) => {
  const device = await openDevice(company.administrator, { path: '/settings' });
  const { page } = device;
  await device.goOffline();

  await page.getByRole('button', { name: /^\W*Payment/ }).click();
  await page.getByLabel('Tax number').fill('143/815/08155');
  await page.getByLabel('VAT rate').fill('5,5');
  await getButton(device, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await device.goOnline();

  await expect
    .poll(() => company.pullDocuments('company'))
    .toMatchObject([{ taxNumber: '143/815/08155', vatRatePercent: 5.5 }]);
});
