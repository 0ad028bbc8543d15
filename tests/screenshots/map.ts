import { getBoundsCenter, type Position } from '@standbook/domain';
import { getButton } from '../e2e/support/controls';
import {
  chooseLayerOption,
  closeSheet,
  getScene,
  getSelectionPanel,
  setCamera,
  setMinimumOpacity,
  tapMap,
} from '../e2e/support/map';
import { expect, test, type Device } from './support/fixtures';
import { setQueryFault } from './support/query-states';

const ESTATE_CENTER: Position = [9.445, 49.865];

async function waitForStands(device: Device): Promise<void> {
  await expect
    .poll(async () => (await getScene(device)).polygons.length)
    .toBeGreaterThan(0);
}

test('map', { tag: '@main' }, async ({ demo, openDevice, capture }) => {
  const device = await openDevice(demo.accounts.forester, {
    locationPermission: 'precise',
  });
  await device.setPosition([9.4455, 49.8635], 6);
  await waitForStands(device);
  await capture(device, 'region');

  await setCamera(device, ESTATE_CENTER, 15);
  await capture(device, 'stands');

  const subArea = await demo.company.getObject('Old beech group');
  const center = getBoundsCenter(subArea.bounds);
  await setCamera(device, center, 15.5);
  await tapMap(device, center);
  await expect(getSelectionPanel(device)).toBeVisible();
  await capture(device, 'selection');
});

test('map layers', async ({ demo, openDevice, capture }) => {
  const device = await openDevice(demo.accounts.forester);
  const { t } = device;
  await setCamera(device, ESTATE_CENTER, 14.5);
  await chooseLayerOption(device, t('map:layers.standColoring.species'));
  await capture(device, 'layers');
  await closeSheet(device);
  await capture(device, 'species');

  await getButton(device, t('map:screenshot.title')).click();
  await expect(getButton(device, t('map:screenshot.save'))).toBeEnabled();
  await capture(device, 'screenshot');
  await device.page.evaluate(() =>
    window.fakeDevices.photoLibrary.denyAccess(),
  );
  await getButton(device, t('map:screenshot.save')).click();
  await expect(device.page.getByText(t('map:screenshot.denied'))).toBeVisible();
  await capture(device, 'screenshot-denied');
  await expect(device.page.getByRole('status')).toBeHidden();
  await getButton(device, t('close')).click();

  await chooseLayerOption(device, t('map:layers.standColoring.ageClass'));
  await closeSheet(device);
  await capture(device, 'age-classes');

  await chooseLayerOption(device, t('map:layers.baseMap.satellite'));
  await device.page
    .getByRole('radio', {
      name: t('map:layers.standColoring.type'),
      exact: true,
    })
    .click();
  await setMinimumOpacity(device);
  await closeSheet(device);
  await capture(device, 'satellite');
});

test('map filters and multiple selection', async ({
  demo,
  openDevice,
  capture,
}) => {
  const device = await openDevice(demo.accounts.forester);
  const { page, t } = device;
  await setCamera(device, ESTATE_CENTER, 15);
  await getButton(device, t('map:selection.start')).click();
  await capture(device, 'select-several');
  await getButton(device, t('map:selection.selectAll')).click();
  await expect(getButton(device, t('delete'))).toBeEnabled();
  await setCamera(device, ESTATE_CENTER, 14);
  await capture(device, 'all-selected');
  await getButton(device, t('close')).click();

  await getButton(device, t('map:filters.title')).click();
  await page
    .getByRole('checkbox', { name: t('terms:objectType.boundaryStone') })
    .click();
  await capture(device, 'filters');
  await page
    .getByRole('radio', { name: t('map:filters.statuses.archived') })
    .click();
  await closeSheet(device);
  await expect(page.getByText(t('map:notice.filteredOut'))).toBeVisible();
  await capture(device, 'filtered-out');
});

test('map search', async ({ demo, openDevice, capture }) => {
  const device = await openDevice(demo.accounts.forester, {
    locationPermission: 'precise',
  });
  const { page, t } = device;
  await getButton(device, t('map:search.open')).click();
  await page.getByRole('searchbox').fill('xyz');
  await expect(page.getByText(t('map:search.noMatchTitle'))).toBeVisible();
  await capture(device, 'search-empty');

  await page.getByRole('searchbox').fill('pond');
  const result = page.getByRole('button', { name: /^Pond camera/ });
  await expect(result).toBeVisible();
  await capture(device, 'search');

  const [longitude, latitude] = getBoundsCenter(
    (await demo.company.getObject('Pond camera')).bounds,
  );
  await device.setPosition([longitude - 0.0009, latitude - 0.0005], 12);
  await result.click();
  await expect(getSelectionPanel(device)).toBeVisible();
  await capture(device, 'guidance');
});

test('map of an empty region', async ({ company, openDevice, capture }) => {
  const device = await openDevice(company.administrator);
  await expect(
    device.page.getByText(device.t('map:empty.prompt')),
  ).toBeVisible();
  await capture(device, 'empty');
});

test('map with location denied', async ({ demo, openDevice, capture }) => {
  const device = await openDevice(demo.accounts.fieldWorker, {
    locationPermission: 'denied',
  });
  await waitForStands(device);
  await device.goOffline();
  await expect(device.page.getByTestId('sync-status-offline')).toBeVisible();
  await capture(device, 'location-denied');
});

test('map while its region downloads', async ({
  demo,
  openDevice,
  capture,
}) => {
  const device = await openDevice();
  const { page, t } = device;
  // A handler that never answers keeps the request pending.
  await page.route(/sync\/pull.*regionId/, () => undefined);
  await device.submitSignIn(demo.accounts.forester);
  await expect(
    page.getByText(t('map:download.title', { region: 'North range' })),
  ).toBeVisible();
  await capture(device, 'downloading');

  await device.goOffline();
  await page.unrouteAll();
  await device.restart();
  await expect(page.getByText(t('map:download.waitingMessage'))).toBeVisible();
  await capture(device, 'download-waiting');
});

test('map with a denied action and a failed query', async ({
  company,
  openDevice,
  capture,
  consoleMonitor,
}) => {
  const [stand] = await company.addObjects([{ name: '12 a' }]);
  const center = getBoundsCenter(stand.bounds);
  const device = await openDevice(await company.addMember('fieldWorker'));
  const { page, t } = device;
  await setCamera(device, center, 17);
  await tapMap(device, center);
  await getButton(device, t('delete')).click();
  await expect(page.getByText(t('errors:PERMISSION_DENIED'))).toBeVisible();
  await capture(device, 'denied');
  await getButton(device, t('close')).click();

  consoleMonitor.allowMessage(/Simulated query failure/);
  await setQueryFault(device, 'fail');
  await setCamera(device, center, 16);
  await expect(page.getByText(t('map:notice.loadFailed'))).toBeVisible();
  await capture(device, 'error');

  await getButton(device, t('map:search.open')).click();
  await page.getByRole('searchbox').fill('12');
  await expect(page.getByText(t('state.errorTitle'))).toBeVisible();
  await capture(device, 'search-error');
});
