import { expect, test } from './support/fixtures';

test('unknown link', async ({ company, openDevice, capture }) => {
  const device = await openDevice(company.administrator, {
    path: '/no-such-page',
  });

  await expect(
    device.page.getByText(device.t('shell:notFound.title')),
  ).toBeVisible();
  await capture(device, 'not-found');
});

test('error at start', async ({ openDevice, capture, consoleMonitor }) => {
  consoleMonitor.allowMessage(/Keychain unavailable/);
  const device = await openDevice();
  await device.page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Keychain unavailable');
    };
  });
  await device.restart();

  await expect(
    device.page.getByText(device.t('shell:crash.title')),
  ).toBeVisible();
  await capture(device, 'error');
});

test(
  'first download',
  { tag: '@main' },
  async ({ company, openDevice, capture }) => {
    const device = await openDevice();
    const { page, t } = device;
    await page.route('**/sync/pull*', () => {});
    await device.submitSignIn(company.administrator);

    await expect(page.getByText(t('shell:workspace.loading'))).toBeVisible();
    await capture(device, 'company-loading');

    await device.goOffline();
    await device.restart();
    await expect(
      page.getByText(t('shell:workspace.offline.message')),
    ).toBeVisible();
    await capture(device, 'company-offline');
  },
);

test('first download fails', async ({
  company,
  openDevice,
  capture,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/status of 503/);
  const device = await openDevice();
  await device.page.route('**/sync/pull*', (route) =>
    route.fulfill({
      status: 503,
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await device.submitSignIn(company.administrator);

  await expect(
    device.page.getByText(device.t('shell:workspace.error.title')),
  ).toBeVisible();
  await capture(device, 'company-error');
});
