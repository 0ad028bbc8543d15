import { buildSquare } from '@standbook/domain/src/testing';
import { getButton } from '../e2e/support/controls';
import { openSaveSheet, startDrawing, tapMap } from '../e2e/support/drawing';
import { renameObject, takePhoto } from '../e2e/support/objects';
import { assignRole } from '../e2e/support/sync-scenarios';
import { expect, test } from './support/fixtures';
import { captureQueryStates } from './support/query-states';
import { fulfillError } from './support/server-errors';

test(
  'rejected change',
  { tag: '@main' },
  async ({ company, openDevice, capture }) => {
    await company.addObjects([{ name: '12 a' }]);
    const worker = await company.addMember('fieldWorker');
    const device = await openDevice(worker);
    const { page, t } = device;
    await device.goOffline();
    await startDrawing(device, 'huntingFacility');
    await tapMap(device, [[11.0005, 48.0005]]);
    await openSaveSheet(device);
    await takePhoto(device);
    await getButton(device, t('drawing:save.saveAndNext')).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await capture(device, 'next-point');
    await getButton(device, t('close')).click();
    await expect(page.getByRole('status')).toBeHidden();
    await capture(device, 'banner-waiting');

    await device.openPath('/sync');
    await expect(page.getByTestId('pending-items')).toBeVisible();
    await capture(device, 'offline');

    await assignRole(company, worker, 'contractor');
    await device.goOnline();
    await expect(page.getByRole('status')).toBeVisible();
    await expect(page.getByTestId('rejected-item')).toBeVisible();
    await expect(page.getByRole('status')).toBeHidden();
    await capture(device, 'rejected');

    await getButton(device, t('sync:correction.action')).click();
    const expandButtons = getButton(device, t('sync:correction.expand'));
    await expandButtons.last().click();
    await capture(device, 'correction-photo');
    await expandButtons.first().click();
    await capture(device, 'correction');
  },
);

test('conflict', async ({ company, openDevice, capture }) => {
  const [stand] = await company.addObjects([{ name: '12 a' }]);
  const device = await openDevice(company.administrator, {
    path: `/objects/${stand.id}`,
  });
  const { page, t } = device;
  await device.goOffline();
  await renameObject(device, 'Beech slope');
  await company.push(
    [
      {
        ...stand,
        geometry: buildSquare({ sizeDeg: 0.0014 }),
        attrs: { notes: 'Extended to the road' },
      },
    ],
    await company.addMember('forester'),
  );
  await device.goOnline();
  await device.openPath('/sync');
  await expect(page.getByTestId('conflict-item')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await capture(device, 'conflict');

  await getButton(device, t('sync:conflict.compare')).click();
  await expect(getButton(device, t('sync:conflict.keep'))).toBeVisible();
  await capture(device, 'comparison');

  await getButton(device, t('sync:conflict.keep')).click();
  await expect(page.getByText(t('sync:pending.emptyTitle'))).toBeVisible();
  await expect(page.getByText(t('sync:situation.synced.title'))).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await capture(device, 'synced');
});

test('sync failures', async ({
  company,
  openDevice,
  capture,
  consoleMonitor,
}) => {
  const device = await openDevice(company.administrator);
  const { page, t } = device;
  await captureQueryStates({ capture, consoleMonitor }, device, {
    path: '/sync',
    name: 'queue',
  });

  consoleMonitor.allowMessage(/status of 500/);
  await page.route(/sync\/pull/, (route) =>
    fulfillError(route, 500, 'INTERNAL_ERROR'),
  );
  await getButton(device, t('sync:syncNow')).click();
  await expect(page.getByText(t('sync:situation.server.title'))).toBeVisible();
  await capture(device, 'server-error');
});
