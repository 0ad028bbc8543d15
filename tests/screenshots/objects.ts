import type { Route } from '@playwright/test';
import type { GeoObjectOf } from '@standbook/domain';
import { buildSquare } from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';
import { getButton } from '../e2e/support/controls';
import {
  addPhoto,
  chooseMenuAction,
  confirmDialog,
} from '../e2e/support/objects';
import { expect, test, type Device } from './support/fixtures';
import { captureQueryStates } from './support/query-states';
import { fulfillError } from './support/server-errors';

const HISTORY_URL = /documents\/.*\/history/;
const STAND_NAME = 'Eichhalde 4 a';

const DETAIL_EXAMPLES = {
  'sub-area': 'Old beech group',
  'other-area': 'Deer meadow',
  calamity: 'Beetle nest',
  'valuable-timber': 'Veneer oak',
  'habitat-tree': 'Old beech 14',
  restricted: 'Meadow hide',
  'rescue-point': 'Rescue point EG-101',
  'forest-track': 'Ridge road',
};

async function openDetail(
  device: Device,
  { id, name }: { id: string; name: string },
): Promise<void> {
  await device.openPath(`/objects/${id}`);
  await expect(
    device.page.getByRole('heading', { name, exact: true }),
  ).toBeVisible();
}

test(
  'stand detail and form',
  { tag: '@main' },
  async ({ demo, openDevice, capture }) => {
    const device = await openDevice(demo.accounts.forester);
    const { page, t } = device;
    await openDetail(device, await demo.company.getObject(STAND_NAME));
    await capture(device, 'stand');

    await page
      .getByText(t('objects:action.history'), { exact: true })
      .scrollIntoViewIfNeeded();
    await capture(device, 'stand-end');

    await getButton(device, t('moreActions')).click();
    await capture(device, 'menu');
    await getButton(device, t('close')).click();

    await getButton(device, t('edit')).click();
    await expect(getButton(device, t('save'))).toBeVisible();
    await capture(device, 'stand-form');

    await page.getByRole('textbox', { name: t('objects:field.name') }).clear();
    await page.getByRole('textbox').nth(1).fill('100');
    await getButton(device, t('save')).click();
    await capture(device, 'stand-form-invalid');
  },
);

test('detail and form of the other types', async ({
  demo,
  openDevice,
  capture,
}) => {
  const device = await openDevice(demo.accounts.forester);
  for (const [fileName, name] of Object.entries(DETAIL_EXAMPLES)) {
    await openDetail(device, await demo.company.getObject(name));
    await capture(device, fileName);
    if (['other-area', 'calamity', 'habitat-tree'].includes(fileName)) {
      await getButton(device, device.t('edit')).click();
      await capture(device, `${fileName}-form`);
      await getButton(device, device.t('close')).click();
    }
    await getButton(device, device.t('back')).click();
  }
});

test('photos', async ({ company, openDevice, capture }) => {
  const [stone] = await company.addObjects([
    {
      type: 'boundaryStone',
      name: 'Stone 107',
      attrs: { visibility: 'partly' },
    },
  ]);

  await company.push([
    {
      entity: 'photo',
      id: randomUUID(),
      regionId: stone.regionId,
      objectId: stone.id,
      objectType: stone.type,
      attachmentId: randomUUID(),
      thumbnailAttachmentId: randomUUID(),
      width: 4,
      height: 3,
    },
  ]);
  const device = await openDevice(company.administrator, {
    path: `/objects/${stone.id}`,
  });
  await addPhoto(device);
  await capture(device, 'photos');

  await getButton(
    device,
    device.t('photos:position', { number: 2, total: 2 }),
  ).click();
  await expect(getButton(device, device.t('photos:share'))).toBeVisible();
  await capture(device, 'photo-viewer');

  await getButton(device, device.t('photos:previous')).click();
  await expect(
    device.page.getByText(device.t('photos:missingMessage')),
  ).toBeVisible();
  await capture(device, 'photo-missing');
});

test('history and archive', async ({ company, openDevice, capture }) => {
  const [stand] = await company.addObjects([
    { name: '12 a', attrs: { developmentStage: 'poleStage' } },
  ]);
  const forester = await company.addMember('forester');
  await company.push([{ ...stand, name: '12 b' }]);
  await company.push(
    [
      {
        ...(stand as GeoObjectOf<'stand'>),
        geometry: buildSquare({ sizeDeg: 0.0014 }),
        attrs: { developmentStage: 'smallTimber' as const },
      },
    ],
    forester,
  );
  const device = await openDevice(company.administrator, {
    path: `/objects/${stand.id}`,
  });
  const { page, t } = device;
  await chooseMenuAction(device, t('objects:action.history'));
  await expect(page.getByTestId('revision')).toHaveCount(3);
  await capture(device, 'history');

  await getButton(device, t('back')).click();
  await device.goOffline();
  await chooseMenuAction(device, t('objects:action.history'));
  await expect(page.getByText(t('needsConnection'))).toBeVisible();
  await capture(device, 'history-offline');

  await getButton(device, t('back')).click();
  await chooseMenuAction(device, t('objects:action.archive'));
  await confirmDialog(device, t('objects:action.archive'));
  await expect(
    page.getByText(t('objects:detail.archivedMessage')),
  ).toBeVisible();
  await capture(device, 'archived');
});

test('an object that cannot be shown', async ({
  company,
  openDevice,
  capture,
  consoleMonitor,
}) => {
  const [stand] = await company.addObjects([{ name: '12 a' }]);
  const device = await openDevice(await company.addMember('fieldWorker'));
  const { page, t } = device;
  await captureQueryStates({ capture, consoleMonitor }, device, {
    path: `/objects/${randomUUID()}`,
    name: 'detail',
  });
  await expect(page.getByText(t('objects:detail.missingTitle'))).toBeVisible();
  await capture(device, 'detail-missing');

  await captureQueryStates({ capture, consoleMonitor }, device, {
    path: `/objects/${stand.id}/photos`,
    name: 'photos',
  });
  await expect(page.getByText(t('photos:emptyTitle'))).toBeVisible();
  await capture(device, 'photos-empty');

  await device.openPath(`/objects/${stand.id}/edit`);
  await expect(page.getByText(t('state.deniedTitle'))).toBeVisible();
  await capture(device, 'form-denied');
});

test('a history that cannot be shown', async ({
  company,
  openDevice,
  capture,
  consoleMonitor,
}) => {
  const [stand] = await company.addObjects([{ name: '12 a' }]);
  const device = await openDevice(company.administrator);
  const { page, t } = device;
  const requestPromise = new Promise<Route>(
    (resolve) => void page.route(HISTORY_URL, resolve),
  );
  await device.openPath(`/objects/${stand.id}/history`);
  const route = await requestPromise;
  await capture(device, 'history-loading');

  consoleMonitor.allowMessage(/status of 500/);
  await page.route(HISTORY_URL, (next) =>
    fulfillError(next, 500, 'INTERNAL_ERROR'),
  );
  await fulfillError(route, 500, 'INTERNAL_ERROR');
  await expect(page.getByText(t('state.errorTitle'))).toBeVisible();
  await capture(device, 'history-error');

  await page.route(HISTORY_URL, (next) => fulfillError(next, 404, 'NOT_FOUND'));
  await getButton(device, t('retry')).click();
  await expect(page.getByText(t('history:unsyncedTitle'))).toBeVisible();
  await capture(device, 'history-empty');
});
