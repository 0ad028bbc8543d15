import type { Position } from '@standbook/domain';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  chooseLayerOption,
  closeSheet,
  getScene,
  getSelectionPanel,
  getViewport,
  setCamera,
  setMinimumOpacity,
  tapMap,
} from './support/map';

/** The centre of the default square and the default point. */
const CENTER: Position = [11.0005, 48.0005];

test('satellite at 25 % keeps outlines light and opaque', async ({
  company,
  openDevice,
}) => {
  await company.addObjects([{ type: 'stand' }]);
  const device = await openDevice(company.administrator);

  await chooseLayerOption(device, 'Satellite');
  await setMinimumOpacity(device);

  await expect
    .poll(() => getScene(device))
    .toMatchObject({
      baseMap: 'satellite',
      polygons: [
        {
          fillColor: expect.stringMatching(/^#.{6}40$/),
          strokeColor: '#f4f8e8',
        },
      ],
    });
});

test('the GPS dot is drawn at the position', async ({
  company,
  openDevice,
}) => {
  const device = await openDevice(company.administrator, {
    locationPermission: 'precise',
  });

  await device.setPosition(CENTER);

  await expect
    .poll(() => getScene(device))
    .toMatchObject({ markers: [{ icon: 'location', position: CENTER }] });
});

test('the map follows the position until the user pans', async ({
  company,
  openDevice,
}) => {
  const device = await openDevice(company.administrator);
  const getLongitude = async (): Promise<number> =>
    (await getViewport(device)).center[0];
  await getButton(device, 'Show my position').click();
  await device.setPosition(CENTER);
  await device.setPosition([11.002, 48.0005]);
  await expect.poll(getLongitude).toBeCloseTo(11.002, 5);

  await device.page.mouse.move(200, 400);
  await device.page.mouse.down();
  await device.page.mouse.move(100, 400, { steps: 3 });
  await device.page.mouse.up();
  await device.setPosition(CENTER, 9);

  await expect(device.page.getByLabel('GPS accuracy: 9')).toBeVisible();
  expect(await getLongitude()).toBeGreaterThan(11.003);
});

test('a selected boundary stone shows its distance and bearing', async ({
  company,
  openDevice,
}) => {
  await company.addObjects([{ type: 'boundaryStone' }]);
  const device = await openDevice(company.administrator, {
    locationPermission: 'precise',
  });
  await setCamera(device, CENTER, 16);
  await device.setPosition([11.0005, 47.9995]);

  await tapMap(device, CENTER);

  await expect(getSelectionPanel(device)).toContainText(
    '111 m to the north (0°)',
  );
});

test('with location denied, the position is not read and a banner leads to the settings', async ({
  company,
  openDevice,
}) => {
  const device = await openDevice(company.administrator, {
    locationPermission: 'denied',
  });

  await getButton(device, 'Open settings').click();

  expect(
    await device.page.evaluate(() => {
      const { location, map } = window.fakeDevices;
      return [
        location.getSettingsOpenCount(),
        location.getWatchModes(),
        map.getScene().markers,
      ];
    }),
  ).toEqual([1, [], []]);
});

test('layers, filters and the camera persist over a restart', async ({
  company,
  openDevice,
}) => {
  await company.addObjects([{ type: 'stand' }, { type: 'marker' }]);
  const device = await openDevice(company.administrator);
  await setCamera(device, [11.0012, 48.0007], 15.5);
  await chooseLayerOption(device, 'Satellite');
  await setMinimumOpacity(device);
  await closeSheet(device);
  await getButton(device, 'Filters').click();
  await device.page
    .getByRole('checkbox', { name: 'Stand', exact: true })
    .click();
  await closeSheet(device);

  await device.restart();

  await expect(getButton(device, 'Filters (1)')).toBeVisible();
  await expect
    .poll(() => getScene(device))
    .toMatchObject({
      baseMap: 'satellite',
      polygons: [{ fillColor: expect.stringMatching(/40$/) }],
      markers: [],
    });
  expect(await getViewport(device)).toMatchObject({
    center: [expect.closeTo(11.0012, 6), expect.closeTo(48.0007, 6)],
    zoom: 15.5,
  });
});

test('a map screenshot is saved as a PNG named after the region', async ({
  company,
  openDevice,
}) => {
  await company.addObjects([{ type: 'stand' }]);
  const device = await openDevice(company.administrator);
  await expect
    .poll(async () => (await getScene(device)).polygons)
    .toHaveLength(1);
  await getButton(device, 'Map screenshot').click();
  await expect(device.page.getByRole('list', { name: 'Legend' })).toHaveText(
    'Stand',
  );

  const file = await device.receiveFile(() =>
    getButton(device, 'Save').click(),
  );

  expect(file.name).toMatch(/^North range \d{4}-\d\d-\d\d \d{4}\.png$/);
  expect(file.bytes.subarray(1, 4).toString()).toBe('PNG');
});
