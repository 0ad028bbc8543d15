import type { Position } from '@standbook/domain';
import { buildPoint, buildSquare } from '@standbook/domain/src/testing';
import { getButton } from './support/controls';
import { expect, test, type Device } from './support/fixtures';
import {
  closeSheet,
  getScene,
  getSelectionPanel,
  getViewport,
  setCamera,
  tapMap,
} from './support/map';

/** The centre of the default square and the default point. */
const CENTER: Position = [11.0005, 48.0005];

async function selectAllInView(device: Device): Promise<void> {
  await getButton(device, 'Select several').click();
  await getButton(device, 'Select all in view').click();
}

test('an enclosed stand wins the tap, and the stand around it stays reachable', async ({
  company,
  openDevice,
}) => {
  await company.addObjects([
    { name: 'Inner' },
    {
      name: 'Outer',
      geometry: buildSquare({ west: 10.998, south: 47.998, sizeDeg: 0.005 }),
    },
  ]);
  const device = await openDevice(company.administrator);
  const heading = getSelectionPanel(device).getByRole('heading');
  await setCamera(device, CENTER, 16);

  await tapMap(device, CENTER);
  await expect(heading).toHaveText('Inner');

  await getButton(device, 'Outer').click();
  await expect(heading).toHaveText('Outer');
});

test('select all in view takes clustered and undrawn objects, but not a mere bounding box', async ({
  company,
  openDevice,
}) => {
  const tinyStands = Array.from({ length: 950 }, (_, index) => ({
    geometry: buildSquare({
      west: 11 + (index % 38) * 0.00002,
      south: 48 + Math.floor(index / 38) * 0.00002,
      sizeDeg: 0.00002,
    }),
  }));
  await company.addObjects([
    ...tinyStands,
    { type: 'habitatTree', geometry: buildPoint(11.002, 48.001) },
    { type: 'habitatTree', geometry: buildPoint(11.00201, 48.001) },
    {
      type: 'parcel',
      geometry: {
        type: 'Polygon',
        coordinates: [
          [
            [11, 48.05],
            [11.05, 48],
            [11.05, 48.05],
            [11, 48.05],
          ],
        ],
      },
    },
  ]);
  const device = await openDevice(company.administrator);
  await setCamera(device, CENTER, 16);
  await expect(
    device.page.getByText('Zoom in to see everything'),
  ).toBeVisible();
  await expect
    .poll(() => getScene(device))
    .toMatchObject({ markers: [{ icon: 'cluster-2' }] });

  await selectAllInView(device);

  await expect(getSelectionPanel(device)).toContainText('952 objects selected');
  await expect(getSelectionPanel(device)).toContainText(
    'Stand × 950 · Habitat tree × 2',
  );
});

test('select all in view respects the filters', async ({
  company,
  openDevice,
}) => {
  const worker = await company.addMember('fieldWorker', {
    name: 'Jonas Keller',
  });
  await company.addObjects([{ type: 'stand' }, { type: 'marker' }]);
  await company.addObjects(
    [{ type: 'calamity', geometry: buildPoint() }],
    worker,
  );
  const device = await openDevice(company.administrator);
  await getButton(device, 'Filters').click();
  await device.page.getByRole('checkbox', { name: 'Jonas Keller' }).click();
  await closeSheet(device);

  await selectAllInView(device);

  await expect(getSelectionPanel(device)).toContainText(
    '1 object selectedCalamity × 1',
  );
});

test('deleting a selection removes it from the map, and Undo brings it back', async ({
  company,
  openDevice,
}) => {
  await company.addObjects([
    { name: 'West' },
    { name: 'East', geometry: buildSquare({ west: 11.001 }) },
  ]);
  const device = await openDevice(company.administrator);
  const countPolygons = async (): Promise<number> =>
    (await getScene(device)).polygons.length;
  await setCamera(device, [11.001, 48.0005], 17);
  await getButton(device, 'Select several').click();
  await tapMap(device, CENTER);
  await tapMap(device, [11.0015, 48.0005]);
  await expect(getSelectionPanel(device)).toContainText('2 objects selected');

  await getButton(device, 'Delete').click();
  await device.page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect.poll(countPolygons).toBe(0);

  await getButton(device, 'Undo').click();
  await expect.poll(countPolygons).toBe(2);
});

test('Open details leads from a selection to the page of its object', async ({
  company,
  openDevice,
}) => {
  await company.addObjects([{ name: '12 a' }]);
  const device = await openDevice(company.administrator);
  await setCamera(device, CENTER, 16);
  await tapMap(device, CENTER);

  await getButton(device, 'Open details').click();

  await expect(device.page.getByText('Stand · North range')).toBeVisible();
});

test('a search result is selected and brought into view', async ({
  company,
  openDevice,
}) => {
  await company.addObjects([
    { name: 'Stand' },
    {
      type: 'boundaryStone',
      name: 'Stone 114',
      geometry: buildPoint(11.2, 48.1),
    },
  ]);
  const device = await openDevice(company.administrator);
  await setCamera(device, CENTER, 16);

  await getButton(device, 'Search by name').click();
  await device.page.getByRole('searchbox').fill('stone 114');
  await device.page.getByRole('button', { name: /^Stone 114/ }).click();

  await expect(getSelectionPanel(device).getByRole('heading')).toHaveText(
    'Stone 114',
  );
  await expect
    .poll(async () => (await getViewport(device)).center)
    .toEqual([expect.closeTo(11.2, 5), expect.closeTo(48.1, 5)]);
});

test("an object's page opens the map focused on it", async ({
  company,
  openDevice,
}) => {
  const [stand] = await company.addObjects([
    { name: 'Eichhalde 4 a' },
    { geometry: buildSquare({ west: 11.5 }) },
  ]);
  const device = await openDevice(company.administrator, { path: '/table' });
  await device.openPath(`/objects/${stand.id}`);

  await getButton(device, 'Eichhalde 4 a on the map').click();

  await expect(getSelectionPanel(device).getByRole('heading')).toHaveText(
    'Eichhalde 4 a',
  );
  await expect
    .poll(async () => (await getViewport(device)).center)
    .toEqual([expect.closeTo(11.0005, 5), expect.closeTo(48.0005, 5)]);
});
