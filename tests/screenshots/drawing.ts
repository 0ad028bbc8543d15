import { getBoundsCenter, getPaths, type Position } from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import { getButton } from '../e2e/support/controls';
import {
  aimAt,
  openSaveSheet,
  startDrawing,
  tapMap,
  waitForDrawingScreen,
} from '../e2e/support/drawing';
import { takePhoto } from '../e2e/support/objects';
import { expect, test, type Device } from './support/fixtures';
import { captureQueryStates } from './support/query-states';

const STAND_NAME = 'Eichhalde 4 a';
const ZOOM = 16;
const OUTLINE_OFFSETS: Position[] = [
  [-20, 14],
  [4, 19],
  [21, 6],
  [16, -9],
  [-8, -13],
];

/** Offsets are in units of 0.0001°. */
function offsetPosition(
  [longitude, latitude]: Position,
  [east, north]: Position,
): Position {
  return [longitude + east / 10_000, latitude + north / 10_000];
}

async function waitForBackdrop({ page }: Device): Promise<void> {
  await page.waitForFunction(() =>
    window.fakeDevices.map
      .getScene()
      .polygons.some(({ id }) => !id.startsWith('sketch')),
  );
}

test(
  'drawing an area',
  { tag: '@main' },
  async ({ demo, openDevice, capture }) => {
    const center = getBoundsCenter(
      (await demo.company.getObject(STAND_NAME)).bounds,
    );
    const outline = OUTLINE_OFFSETS.map((offset) =>
      offsetPosition(center, offset),
    );
    const device = await openDevice(demo.accounts.forester);
    const { page, t } = device;
    await startDrawing(device, 'stand');
    await aimAt(device, center, ZOOM);
    await waitForBackdrop(device);
    await capture(device, 'empty');

    await tapMap(device, outline.slice(0, -1));
    await aimAt(device, offsetPosition(center, [0, -6]), ZOOM);
    await capture(device, 'area');

    await tapMap(device, outline.slice(-1));
    const sheet = await openSaveSheet(device);
    await expect(getButton(device, t('drawing:overlap.cutOut'))).toBeVisible();
    await capture(device, 'save-overlap');

    await sheet.getByRole('button', { name: t('drawing:save.type') }).click();
    await page
      .getByRole('radio', { name: t('terms:objectType.otherArea') })
      .click();
    await expect(
      page.getByText(t('objects:restriction.previewMessage')),
    ).toBeVisible();
    await capture(device, 'save-restriction');
  },
);

test('an outline that crosses itself', async ({
  demo,
  openDevice,
  capture,
}) => {
  const center = getBoundsCenter(
    (await demo.company.getObject(STAND_NAME)).bounds,
  );
  const offsets: Position[] = [
    [-18, -10],
    [-18, 10],
    [14, -10],
    [14, 10],
  ];
  const device = await openDevice(demo.accounts.forester);
  const { page, t } = device;
  await startDrawing(device, 'stand');
  await aimAt(device, center, ZOOM);
  await tapMap(
    device,
    offsets.map((offset) => offsetPosition(center, offset)),
  );
  await getButton(device, t('save')).click();
  await expect(
    page.getByText(t('errors:GEOMETRY_SELF_INTERSECTS')),
  ).toBeVisible();
  await waitForBackdrop(device);
  await capture(device, 'crossing');

  await getButton(device, t('close')).click();
  await capture(device, 'leave');
  await page.getByText(t('drawing:draft.keep')).click();
  await expect(page.getByText(t('drawing:draft.continue'))).toBeVisible();
  await capture(device, 'unfinished');
});

test(
  'editing a saved outline',
  { tag: '@main' },
  async ({ demo, openDevice, capture }) => {
    const stand = await demo.company.getObject(STAND_NAME);
    const device = await openDevice(demo.accounts.forester, {
      path: `/draw?objectId=${stand.id}`,
    });
    await waitForDrawingScreen(device);
    await tapMap(device, getPaths(stand.geometry).flat().slice(0, 1));
    await expect(
      getButton(device, device.t('drawing:action.moveHere')),
    ).toBeVisible();
    await waitForBackdrop(device);
    await capture(device, 'edit');
  },
);

test(
  'a point at the GPS position',
  { tag: '@main' },
  async ({ demo, openDevice, capture }) => {
    const center = getBoundsCenter(
      (await demo.company.getObject(STAND_NAME)).bounds,
    );
    const device = await openDevice(demo.accounts.fieldWorker, {
      locationPermission: 'precise',
    });
    const { t } = device;
    await getButton(device, t('map:add')).click();
    await capture(device, 'type-picker');

    await getButton(device, t('terms:objectType.calamity')).click();
    await waitForDrawingScreen(device);
    await device.setPosition(center);
    await getButton(device, t('drawing:action.locate')).click();
    await waitForBackdrop(device);
    await capture(device, 'point');

    await getButton(device, t('drawing:action.myPosition')).click();
    await capture(device, 'save-point');

    await takePhoto(device);
    await expect(
      getButton(device, t('photos:remove', { number: 1 })),
    ).toBeVisible();
    await getButton(
      device,
      t('drawing:save.saveAndNext'),
    ).scrollIntoViewIfNeeded();
    await capture(device, 'save-photo');
  },
);

test('a walk with a gap', async ({ demo, openDevice, capture }) => {
  const center = getBoundsCenter(
    (await demo.company.getObject(STAND_NAME)).bounds,
  );
  const offsets: Position[] = [
    [-12, -6],
    [-11, -4],
    [-11, -2],
    [-10, 0],
    [-9, 2],
    [-7, 3],
    [2, 6],
    [5, 5],
    [6, 3],
    [6, 1],
  ];
  const device = await openDevice(demo.accounts.forester, {
    locationPermission: 'precise',
  });
  await startDrawing(device, 'stand');
  await aimAt(device, center);
  await device.page
    .getByRole('switch', { name: device.t('drawing:action.walk') })
    .click();
  for (const offset of offsets)
    await device.setPosition(offsetPosition(center, offset));
  await expect(
    device.page.getByText(device.t('drawing:gps.gap', { count: 1 })),
  ).toBeVisible();
  await waitForBackdrop(device);
  await capture(device, 'walk');
});

test('drawing without an object or permission', async ({
  company,
  openDevice,
  capture,
  consoleMonitor,
}) => {
  const device = await openDevice(await company.addMember('fieldWorker'));
  const { page, t } = device;
  await captureQueryStates({ capture, consoleMonitor }, device, {
    path: `/draw?objectId=${randomUUID()}`,
    name: 'edit',
  });
  await expect(
    page.getByText(t('drawing:draft.objectMissingTitle')),
  ).toBeVisible();
  await capture(device, 'edit-missing');

  await getButton(device, t('close')).click();
  await device.openPath('/draw?type=stand');
  await expect(page.getByText(t('state.deniedTitle'))).toBeVisible();
  await capture(device, 'denied');
});
