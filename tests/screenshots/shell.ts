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

test('no membership', async ({ company, openDevice, capture }) => {
  const device = await openDevice();
  await device.page.route('**/auth/session', async (route) => {
    const response = await route.fetch();
    const session = (await response.json()) as object;
    await route.fulfill({ response, json: { ...session, companyIds: [] } });
  });
  await device.submitSignIn(company.administrator);

  await expect(
    device.page.getByText(device.t('shell:workspace.noCompany.title')),
  ).toBeVisible();
  await capture(device, 'no-company');
});
