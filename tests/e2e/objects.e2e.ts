import { buildPoint, buildSquare } from '@standbook/domain/src/testing';
import { getButton } from './support/controls';
import { expect, test, type Device } from './support/fixtures';
import {
  addPhoto,
  chooseMenuAction,
  confirmDialog,
  getObjectRow,
  renameObject,
} from './support/objects';

const REMOVALS = [
  { action: 'Delete', title: 'deleting' },
  { action: 'Archive', title: 'archiving' },
];

function getMapContent({
  page,
}: Device): Promise<{ icons: string[]; polygonCount: number }> {
  return page.evaluate(() => {
    const { markers, polygons } = window.fakeDevices.map.getScene();
    return {
      icons: markers.map(({ icon }) => icon).sort(),
      polygonCount: polygons.length,
    };
  });
}

test('acceptance 03: a stand renamed on device A shows its new name on device B', async ({
  company,
  openDevice,
}) => {
  const [stand] = await company.addObjects([{ name: '12 a' }]);
  const deviceA = await openDevice(company.administrator, {
    path: `/objects/${stand.id}`,
  });
  const deviceB = await openDevice(await company.addMember('forester'), {
    path: '/table',
  });
  await expect(getObjectRow(deviceB, '12 a')).toBeVisible();

  await renameObject(deviceA, 'Beech slope');

  await expect(getObjectRow(deviceB, 'Beech slope')).toBeVisible();
  await expect(getObjectRow(deviceB, '12 a')).toBeHidden();
});

for (const { action, title } of REMOVALS) {
  test(`acceptance 05: ${title} a sub-area keeps the objects in it on the map of both devices`, async ({
    company,
    openDevice,
  }) => {
    const [subArea] = await company.addObjects([
      { type: 'subArea', name: 'Old beech group' },
    ]);
    const children = await company.addObjects([
      {
        type: 'habitatTree',
        name: 'Old beech',
        geometry: buildPoint(11.0002, 48.0002),
      },
      {
        type: 'calamity',
        name: 'Beetle nest',
        geometry: buildPoint(11.0005, 48.0005),
      },
      {
        type: 'valuableTimber',
        name: 'Veneer oak',
        geometry: buildPoint(11.0008, 48.0008),
      },
    ]);
    const deviceA = await openDevice(company.administrator, {
      path: `/objects/${subArea.id}`,
    });
    const deviceB = await openDevice(await company.addMember('forester'));
    await expect(getObjectRow(deviceA, 'Old beech')).toBeVisible();

    await chooseMenuAction(deviceA, action);
    await confirmDialog(deviceA, action);

    const expectedContent = {
      icons: ['calamity', 'habitatTree', 'valuableTimber'],
      polygonCount: 0,
    };
    await expect.poll(() => getMapContent(deviceB)).toEqual(expectedContent);
    await deviceA.restart();
    await deviceA.waitUntilSynced();
    await expect.poll(() => getMapContent(deviceA)).toEqual(expectedContent);
    for (const { name, geometry } of children) {
      expect(await company.getObject(name)).toMatchObject({
        geometry,
        parentId: null,
        deleted: false,
        archived: false,
      });
    }
  });
}

test("switching an other area's active flag changes restriction at once", async ({
  company,
  openDevice,
}) => {
  await company.addObjects([
    { type: 'otherArea', name: 'Game meadow', activeForest: true },
    { type: 'huntingFacility', name: 'Meadow hide' },
  ]);
  const device = await openDevice(company.administrator, { path: '/table' });
  const { page } = device;
  await device.goOffline();
  await expect(getObjectRow(device, 'Meadow hide')).not.toContainText(
    'restricted',
  );

  await getObjectRow(device, 'Game meadow').click();
  await getButton(device, 'Edit').click();
  await page.getByRole('switch', { name: 'Active forest area' }).click();
  await expect(
    page.getByText('This area and 1 object will be restricted'),
  ).toBeVisible();
  await getButton(device, 'Save').click();
  await getButton(device, 'Back').click();

  await expect(getObjectRow(device, 'Meadow hide')).toContainText('restricted');
  await getObjectRow(device, 'Meadow hide').click();
  await expect(
    page.getByText('It lies in Game meadow, which is not active forest area.'),
  ).toBeVisible();
});

test("a field worker's photo of a stand, added offline, reaches a second device", async ({
  company,
  openDevice,
}) => {
  const [stand] = await company.addObjects([{ type: 'stand' }]);
  const path = `/objects/${stand.id}`;
  const deviceA = await openDevice(await company.addMember('fieldWorker'), {
    path,
  });
  const deviceB = await openDevice(company.administrator, { path });
  await deviceA.goOffline();

  await addPhoto(deviceA);
  await deviceA.goOnline();

  await getButton(deviceB, 'Photo 1 of 1').click();
  await expect(deviceB.page.getByAltText('Photo 1 of 1')).toHaveJSProperty(
    'naturalWidth',
    2048,
  );
});

test('restoring a version from the history brings back its name and outline', async ({
  company,
  openDevice,
}) => {
  const [stand] = await company.addObjects([{ name: '12 a' }]);
  const forester = await company.addMember('forester', {
    name: 'Jonas Keller',
  });
  await company.push(
    [{ ...stand, name: '12 b', geometry: buildSquare({ sizeDeg: 0.002 }) }],
    forester,
  );
  const device = await openDevice(company.administrator, {
    path: `/objects/${stand.id}/history`,
  });
  const revisions = device.page.getByTestId('revision');
  await expect(revisions.first()).toContainText('Edited by Jonas Keller');
  await expect(revisions.first()).toContainText('12 a → 12 b');

  await getButton(device, 'Restore this version').click();
  await confirmDialog(device, 'Restore');

  await expect(revisions).toHaveCount(3);
  expect(await company.getObject('12 a')).toMatchObject({
    geometry: stand.geometry,
    areaHa: 0.83,
  });
});
