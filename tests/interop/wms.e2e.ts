import type { RunningHttpServer } from '@standbook/dev/network/http-server';
import type { Position } from '@standbook/domain';

import { getButton } from '../e2e/support/controls';
import { expect, test, type Device } from '../e2e/support/fixtures';
import { setCamera } from '../e2e/support/map';
import { exportPdf, readPdfText } from '../e2e/support/pdf';
import { addStandGrid, addWorkflow, getRadio } from '../e2e/support/workflows';
import { startMapServer } from './support/map-server';
import { addSoilLayer, openSoilLayer, submitAddress } from './support/wms';

/** Both lie on brown earth. */
const INSIDE_STAND: Position = [11.0015, 48.0003];
const OUTSIDE_STAND: Position = [11.0025, 48.0003];
const BROWN_EARTH_RGB = [222, 184, 135];
const FRESH_SOIL_RGB = [205, 230, 245];

let mapServer: RunningHttpServer;

test.beforeAll(async () => {
  mapServer = await startMapServer();
});

test.afterAll(() => mapServer.close());

async function readMapColor(
  { page }: Device,
  position: Position,
): Promise<number[]> {
  const [x, y] = await page.evaluate(
    (target) => window.fakeDevices.map.getScreenPoint(target),
    position,
  );
  const png = await page.screenshot({ clip: { x, y, width: 1, height: 1 } });
  return page.evaluate(
    async (bytes) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      context?.drawImage(image, 0, 0);
      return [...(context?.getImageData(0, 0, 1, 1).data ?? [])].slice(0, 3);
    },
    [...png],
  );
}

async function returnToMap(device: Device): Promise<void> {
  await expect(getButton(device, 'Add a layer')).toBeVisible();
  await getButton(device, 'Back').click();
  await setCamera(device, INSIDE_STAND, 16);
}

test('adds a MapServer layer below the stands', async ({
  company,
  openDevice,
}) => {
  await addStandGrid(company, ['12 a']);
  const device = await openDevice(company.administrator, {
    path: '/settings/wms',
  });

  await getButton(device, 'Add a layer').click();
  await submitAddress(device, mapServer.url);
  await openSoilLayer(device);
  await expect(
    device.page.getByRole('img', { name: 'Legend' }).first(),
  ).toBeVisible();
  await getRadio(device, 'Soil types').click();
  await getButton(device, 'Add to the map').click();
  await returnToMap(device);

  await expect
    .poll(() => readMapColor(device, OUTSIDE_STAND))
    .toEqual(BROWN_EARTH_RGB);
  const [red = 0, green = 0] = await readMapColor(device, INSIDE_STAND);
  expect(green, 'the green of the stand covers the soil').toBeGreaterThan(red);
  await expect(device.page.getByText('© Upland Survey Office')).toBeVisible();
});

test('redraws a WMS 1.1.1 layer when its style changes', async ({
  company,
  openDevice,
}) => {
  await addStandGrid(company, ['12 a']);
  await addSoilLayer(company, mapServer.url, { version: '1.1.1' });
  const device = await openDevice(company.administrator);
  await setCamera(device, INSIDE_STAND, 16);
  await expect
    .poll(() => readMapColor(device, OUTSIDE_STAND))
    .toEqual(BROWN_EARTH_RGB);

  await device.openPath('/settings/wms');
  await openSoilLayer(device);
  await getRadio(device, 'Moisture').click();
  await getButton(device, 'Save').click();
  await returnToMap(device);

  await expect
    .poll(() => readMapColor(device, OUTSIDE_STAND))
    .toEqual(FRESH_SOIL_RGB);
});

test('prints the layers that load behind a map plate', async ({
  company,
  openDevice,
}) => {
  const stands = await addStandGrid(company, ['12 a']);
  const workflowId = await addWorkflow(company, stands);
  await addSoilLayer(company, mapServer.url);
  await addSoilLayer(company, mapServer.url, {
    layerName: 'withdrawn',
    attribution: 'Former Office',
  });
  const device = await openDevice(company.administrator, {
    path: `/workflows/${workflowId}`,
  });

  const pdf = await exportPdf(device);

  const text = await readPdfText(pdf);
  expect(text).toContain('© Upland Survey Office');
  expect(text).not.toContain('Former Office');
  expect(Buffer.from(pdf).includes('/Subtype /Image\n/Width 1360')).toBe(true);
});
