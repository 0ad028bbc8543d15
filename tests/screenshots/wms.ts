import type { RunningHttpServer } from '@standbook/dev/network/http-server';

import { getButton } from '../e2e/support/controls';
import { setCamera } from '../e2e/support/map';
import { addStandGrid } from '../e2e/support/workflows';
import { startMapServer } from '../interop/support/map-server';
import {
  addSoilLayer,
  openSoilLayer,
  SOIL_TITLE,
  submitAddress,
} from '../interop/support/wms';
import { expect, test } from './support/fixtures';

const STAND_NAMES = ['12 a', '12 b', '13 a'];

let mapServer: RunningHttpServer;

test.beforeAll(async () => {
  mapServer = await startMapServer();
});

test.afterAll(() => mapServer.close());

test(
  'adding a layer',
  { tag: '@main' },
  async ({ company, openDevice, capture }) => {
    await addStandGrid(company, STAND_NAMES);
    const device = await openDevice(company.administrator, {
      path: '/settings/wms',
    });
    const { page, t } = device;
    await expect(page.getByText(t('wms:list.emptyTitle'))).toBeVisible();
    await capture(device, 'empty');

    await getButton(device, t('wms:add.title')).click();
    await submitAddress(device, mapServer.url.replace('SOIL', 'UNKNOWN'));
    await expect(
      page.getByText(t('wms:problems.htmlResponse.title')),
    ).toBeVisible();
    await capture(device, 'address-error');

    // A handler that never answers keeps the request pending.
    await page.route(/GetCapabilities/, () => undefined, { times: 1 });
    await submitAddress(device, `${mapServer.url}&key=1`);
    await expect(getButton(device, t('cancel'))).toBeVisible();
    await capture(device, 'address-loading');
    await getButton(device, t('cancel')).click();

    await submitAddress(device, mapServer.url);
    await expect(page.getByText(SOIL_TITLE)).toBeVisible();
    await capture(device, 'browse');

    await openSoilLayer(device);
    const legend = page
      .getByRole('img', { name: t('wms:form.legend') })
      .first();
    await expect(legend).toBeVisible();
    await expect(
      page.getByRole('img', { name: t('wms:form.preview') }).first(),
    ).toBeVisible();
    await capture(device, 'new-layer');

    await page.getByText(t('wms:form.description')).scrollIntoViewIfNeeded();
    await capture(device, 'new-layer-options');
  },
);

test('layers in use', async ({ company, openDevice, capture }) => {
  await addStandGrid(company, STAND_NAMES);
  await addSoilLayer(company, mapServer.url);
  await addSoilLayer(company, mapServer.url, {
    layerName: 'reserves',
    title: 'Nature reserves',
    style: '',
    visible: false,
    stackIndex: 1,
  });
  await addSoilLayer(company, mapServer.url, {
    layerName: 'withdrawn',
    title: 'Aerial 2019',
    stackIndex: 2,
  });
  const device = await openDevice(company.administrator);
  const { page, t } = device;
  await setCamera(device, [11.003, 48.001], 15);
  await expect(page.getByText(/^Aerial 2019: /)).toBeVisible();
  // Three columns and four rows of tiles fill the screen.
  await page.waitForFunction(() => {
    const tiles = [...document.images].filter(({ src }) =>
      src.includes('LAYERS=soil'),
    );
    return tiles.length >= 12 && tiles.every(({ complete }) => complete);
  });
  await capture(device, 'map');

  await getButton(device, t('map:layers.title')).click();
  await page.getByText(t('wms:map.print')).scrollIntoViewIfNeeded();
  await capture(device, 'layer-sheet');

  await page.getByRole('button', { name: t('wms:title') }).click();
  await expect(page.getByText(t('wms:list.hint'))).toBeVisible();
  await capture(device, 'list');

  await device.goOffline();
  await openSoilLayer(device);
  await expect(page.getByText(t('wms:problems.offline.message'))).toBeVisible();
  await capture(device, 'edit-offline');
});

test('layers without permission', async ({ company, openDevice, capture }) => {
  await addSoilLayer(company, mapServer.url);
  const device = await openDevice(await company.addMember('fieldWorker'), {
    path: '/settings/wms',
  });
  const { page, t } = device;
  await expect(page.getByText(t('wms:list.hint'))).toBeVisible();
  await capture(device, 'list-read-only');

  await device.openPath('/settings/wms/new');
  await expect(page.getByText(t('state.deniedTitle'))).toBeVisible();
  await capture(device, 'denied');
});
