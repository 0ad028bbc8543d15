import type { AreaGeometry, Position } from '@standbook/domain';
import {
  buildSquareVertices,
  toPosition,
  toPositions,
} from '@standbook/frontend/src/features/drawing/lib/sketchFixtures';
import { closeRing } from '@standbook/frontend/src/features/drawing/lib/sketchPath';
import { getButton } from './support/controls';
import {
  aimAt,
  openSaveSheet,
  saveDrawing,
  startDrawing,
  tapMap,
  waitForDrawingScreen,
} from './support/drawing';
import { expect, test, type Device } from './support/fixtures';

const CENTER = toPosition(50, 50);

function buildSquare(offsetM: number, sizeM: number): AreaGeometry {
  return {
    type: 'Polygon',
    coordinates: [closeRing(buildSquareVertices(offsetM, sizeM))],
  };
}

async function walkThrough(
  device: Device,
  positions: Position[],
): Promise<void> {
  await device.page.getByRole('switch', { name: 'Walk' }).click();
  await device.page.waitForFunction(() =>
    window.fakeDevices.location.getWatchModes().includes('walk'),
  );
  for (const position of positions) await device.setPosition(position);
}

/** Waits until the guide line ends at `position`, which shows that the neighbours are loaded. */
async function waitForSnap(
  { page }: Device,
  position: Position,
): Promise<void> {
  const getGuidePath = (): Promise<Position[] | undefined> =>
    page.evaluate(
      () =>
        window.fakeDevices.map
          .getScene()
          .polylines.find(({ id }) => id === 'sketch-guide')?.path,
    );
  await expect.poll(getGuidePath).toContainEqual(position);
}

test('acceptance 02: a drawn stand shows live figures, and the same ones in the table', async ({
  company,
  openDevice,
}) => {
  const device = await openDevice(company.administrator);
  const { page } = device;
  const steps = [
    { position: toPosition(0, 0), area: '0.00 ha', perimeter: '0 m' },
    { position: toPosition(100, 0), area: '0.00 ha', perimeter: '100 m' },
    { position: toPosition(100, 100), area: '0.50 ha', perimeter: '341 m' },
    { position: toPosition(0, 100), area: '1.00 ha', perimeter: '400 m' },
  ];
  await startDrawing(device, 'stand');
  await aimAt(device, CENTER);

  for (const { position, area, perimeter } of steps) {
    await tapMap(device, [position]);
    await expect(page.getByTestId('drawing-area')).toHaveText(area);
    await expect(page.getByTestId('drawing-perimeter')).toHaveText(perimeter);
  }
  await saveDrawing(device, 'Beech slope');
  await device.openPath('/table');

  const row = page.getByRole('button', { name: /Beech slope/ });
  await expect(row).toContainText('1.00 ha');
  await row.click();
  await expect(page.getByText('400 m').filter({ visible: true })).toBeVisible();
});

test('acceptance 04: a calamity added offline survives a restart and syncs once online', async ({
  company,
  openDevice,
}) => {
  const device = await openDevice(company.administrator, {
    locationPermission: 'precise',
  });
  await device.goOffline();
  await device.restart();

  await startDrawing(device, 'calamity');
  await device.setPosition(CENTER);
  await getButton(device, 'My position').click();
  await device.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Save', exact: true })
    .click();
  await expect(device.page.getByText('Calamity 1 saved')).toBeVisible();
  await device.restart();
  await expect(device.page.getByText(/1 change waiting/)).toBeVisible();
  expect(await company.pullDocuments('geoObject')).toEqual([]);
  await device.goOnline();

  await expect
    .poll(() => company.pullDocuments('geoObject'))
    .toMatchObject([
      {
        type: 'calamity',
        name: 'Calamity 1',
        geometry: { type: 'Point', coordinates: CENTER },
      },
    ]);
});

test('a simulated walk makes a stand', async ({ company, openDevice }) => {
  const device = await openDevice(company.administrator, {
    locationPermission: 'precise',
  });
  const outlier: Position = [130, 40];
  await startDrawing(device, 'stand');

  await walkThrough(
    device,
    toPositions(
      [0, 0],
      [25, 0],
      [50, 0],
      [50, 25],
      outlier,
      [50, 50],
      [25, 50],
      [0, 50],
    ),
  );
  await saveDrawing(device);

  await expect
    .poll(() => company.pullDocuments('geoObject'))
    .toMatchObject([{ name: 'Stand 1', areaHa: 0.25, perimeterM: 200 }]);
});

test('an overlap is cut out of the other stand', async ({
  company,
  openDevice,
}) => {
  await company.addObjects([
    { type: 'stand', name: 'Old spruce', geometry: buildSquare(0, 100) },
  ]);
  const device = await openDevice(company.administrator);
  await startDrawing(device, 'stand');
  await aimAt(device, CENTER);
  await tapMap(device, buildSquareVertices(50, 100));

  const sheet = await openSaveSheet(device);
  await expect(sheet).toContainText('Overlaps another stand by 0.25 ha');
  await getButton(device, 'Cut out and save').click();

  await expect
    .poll(() => company.pullDocuments('geoObject'))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ name: 'Old spruce', areaHa: 0.75 }),
        expect.objectContaining({ name: 'Stand 2', areaHa: 1 }),
      ]),
    );
});

test('a saved outline gets a vertex snapped to its neighbour, and a hole', async ({
  company,
  openDevice,
}) => {
  const [stand] = await company.addObjects([
    { type: 'stand', name: 'Old spruce', geometry: buildSquare(0, 100) },
    { type: 'stand', name: 'Neighbour', geometry: buildSquare(120, 100) },
  ]);
  const device = await openDevice(company.administrator, {
    path: `/draw?objectId=${stand?.id}`,
  });
  await waitForDrawingScreen(device);
  await aimAt(device, CENTER);

  await tapMap(device, [toPosition(100, 100)]);
  await aimAt(device, toPosition(116, 117));
  await waitForSnap(device, toPosition(120, 120));
  await getButton(device, 'Move here').click();
  await expect(device.page.getByTestId('drawing-area')).toHaveText('1.20 ha');
  await getButton(device, 'More actions').click();
  await device.page.getByText('Cut a hole').click();
  await tapMap(device, buildSquareVertices(30, 40));
  await saveDrawing(device);

  await expect
    .poll(() => company.pullDocuments('geoObject'))
    .toContainEqual(
      expect.objectContaining({ name: 'Old spruce', areaHa: 1.04 }),
    );
});
