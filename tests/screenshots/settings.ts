import { buildStrip } from '@standbook/domain/src/testing';
import { getButton } from '../e2e/support/controls';
import { invoiceHundredHectares } from '../e2e/support/licence';
import { expect, test } from './support/fixtures';
import { captureQueryStates } from './support/query-states';

test('settings', { tag: '@main' }, async ({ demo, openDevice, capture }) => {
  const device = await openDevice(demo.accounts.administrator, {
    path: '/settings',
  });
  const { page, t } = device;
  await expect(page.getByText(t('settings:links.licence.hint'))).toBeVisible();
  await capture(device, 'hub');

  for (const name of ['address', 'terms', 'payment'] as const) {
    await page.getByText(t(`settings:links.${name}.hint`)).click();
    await expect(
      page.getByText(t(`settings:introductions.${name}`)),
    ).toBeVisible();
    await capture(device, name);
    await getButton(device, t('back')).click();
  }
});

test('read-only settings', async ({ demo, openDevice, capture }) => {
  const device = await openDevice(demo.accounts.fieldWorker, {
    path: '/settings/payment',
  });
  await expect(
    device.page.getByText(device.t('settings:readOnly')),
  ).toBeVisible();
  await capture(device, 'payment-read-only');
});

test('licence', { tag: '@main' }, async ({ company, openDevice, capture }) => {
  const [nursery] = await company.addObjects([
    {
      type: 'otherArea',
      name: 'Old nursery',
      activeForest: true,
      geometry: buildStrip(1.55, 11.4),
    },
  ]);
  const stand = await invoiceHundredHectares(company);
  await company.setBilling({ tier: 'pro' });
  await company.addObjects([{ name: '41 a', geometry: buildStrip(6.2, 11.3) }]);
  await company.push([
    { ...stand, geometry: buildStrip(60.35, 11.01) },
    { ...nursery, activeForest: false },
  ]);
  const device = await openDevice(company.administrator, {
    path: '/settings/licence',
  });
  const { page, t } = device;
  await expect(page.getByTestId('licence-changes')).toContainText(
    'Old nursery',
  );
  await capture(device, 'increase');

  await page.getByText(t('licence:explanation')).scrollIntoViewIfNeeded();
  await capture(device, 'notices');
});

test('licence before the first invoice', async ({
  company,
  openDevice,
  capture,
}) => {
  const device = await openDevice(company.administrator, {
    path: '/settings/licence',
  });
  const { page, t } = device;
  await expect(page.getByText(t('licence:noInvoice'))).toBeVisible();
  await capture(device, 'free');

  await getButton(device, t('contracts:upgrade.request')).click();
  await expect(
    getButton(device, t('contracts:upgrade.requested')),
  ).toBeVisible();
  await capture(device, 'pro-requested');
});

test('licence loading and failure', async ({
  demo,
  openDevice,
  capture,
  consoleMonitor,
}) => {
  const device = await openDevice(demo.accounts.administrator);

  await captureQueryStates({ capture, consoleMonitor }, device, {
    path: '/settings/licence',
    name: 'licence',
  });
});

test('licence without server figures', async ({
  company,
  openDevice,
  capture,
}) => {
  await invoiceHundredHectares(company);
  const device = await openDevice();
  await device.page.route(/\/companies\/.*\/licence$/, (route) =>
    route.abort('connectionrefused'),
  );
  await device.signIn(company.administrator);
  await device.openPath('/settings/licence');
  await expect(
    device.page.getByText(device.t('licence:missing.failed')),
  ).toBeVisible();
  await capture(device, 'figures-failed');

  await device.goOffline();
  await expect(
    device.page.getByText(device.t('licence:missing.offline')),
  ).toBeVisible();
  await capture(device, 'offline');
});
