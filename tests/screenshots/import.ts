import { createPermissionMatrix } from '@standbook/domain';
import type { Import } from '@standbook/frontend/src/api';
import { randomUUID } from 'node:crypto';
import { getButton } from '../e2e/support/controls';
import {
  chooseFiles,
  confirmStep,
  createTextFile,
  getFigure,
  reviewImport,
  runImport,
  waitForStep,
} from '../e2e/support/import';
import { INVENTORY_FILE } from '../e2e/support/inventory-file';
import { expect, test, type Device } from './support/fixtures';

/** Overrides fields of the import's record, because a small import finishes at once. */
async function overrideImport(
  { page }: Device,
  fields: Partial<Import>,
): Promise<void> {
  await page.unrouteAll({ behavior: 'wait' });
  await page.route(/\/imports\/[\da-f-]{36}$/, async (route) => {
    const response = await route.fetch();
    const record = (await response.json()) as Import;
    await route.fulfill({ response, json: { ...record, ...fields } });
  });
}

test('import', { tag: '@main' }, async ({ company, openDevice, capture }) => {
  const device = await openDevice(company.administrator);
  const { page, t } = device;
  await expect(getButton(device, t('imports:open'))).toBeVisible();
  await capture(device, 'empty-map');
  await getButton(device, t('imports:open')).click();
  await capture(device, 'file');

  await chooseFiles(device, INVENTORY_FILE);
  await waitForStep(device, 'preview');
  await capture(device, 'preview');
  await confirmStep(device, 'preview');
  await capture(device, 'mapping');
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await capture(device, 'mapping-end');
  await page.getByRole('button', { name: /^BAUMART: / }).click();
  await capture(device, 'codes');
  await getButton(device, t('done')).click();

  await confirmStep(device, 'mapping');
  await expect(getFigure(device, 'forecast', 'storedCount')).toBeVisible();
  await capture(device, 'review');
  await runImport(device, 35);
  await capture(device, 'result');

  await getButton(device, t('undo')).click();
  await capture(device, 'undo');
  await getButton(device, t('imports:undo.action')).click();
  await expect(page.getByText(t('imports:result.undone'))).toBeVisible();
  await capture(device, 'undone');
  await device.openPath('/imports/new');
  await page
    .getByText(t('imports:status.undone'), { exact: true })
    .scrollIntoViewIfNeeded();
  await capture(device, 'earlier');
});

test('import questions and failures', async ({
  company,
  openDevice,
  capture,
}) => {
  const device = await openDevice(company.administrator, {
    path: '/imports/new',
  });
  const { page, t } = device;
  await chooseFiles(device, createTextFile('stands.shp', ''));
  await expect(page.getByText(t('imports:file.failed'))).toBeVisible();
  await capture(device, 'bad-file');

  await chooseFiles(device, {
    name: 'Bäume.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(
      'Name;Rechtswert;Hochwert\nKönigsbuche;455000;5384000\n',
      'latin1',
    ),
  });
  await waitForStep(device, 'encoding');
  await capture(device, 'encoding');
  await confirmStep(device, 'encoding');
  await waitForStep(device, 'crs');
  await capture(device, 'crs');

  await getButton(device, t('back')).click();
  await getButton(device, t('back')).click();
  await device.goOffline();
  await expect(page.getByText(t('imports:file.offline'))).toBeVisible();
  await capture(device, 'offline');
});

test('import in progress', async ({ company, openDevice, capture }) => {
  const device = await openDevice(company.administrator, {
    path: '/imports/new',
  });
  const { page, t } = device;
  await page.route('**/imports/*/read', () => {});
  await chooseFiles(device, INVENTORY_FILE);
  await expect(page.getByText(t('imports:file.reading'))).toBeVisible();
  await capture(device, 'reading');
  await getButton(device, t('cancel')).click();

  await page.unrouteAll();
  await page.route('**/imports/*/forecast', () => {});
  await chooseFiles(device, INVENTORY_FILE);
  await confirmStep(device, 'preview');
  await confirmStep(device, 'mapping');
  await expect(page.getByText(t('imports:review.checking'))).toBeVisible();
  await capture(device, 'review-loading');

  await getButton(device, t('back')).click();
  await page.unrouteAll();
  await device.goOffline();
  await confirmStep(device, 'mapping');
  await expect(getButton(device, t('retry'))).toBeVisible();
  await capture(device, 'review-offline');
  await device.goOnline();
  await getButton(device, t('retry')).click();

  await overrideImport(device, { status: 'running', featureCount: 90 });
  await getButton(
    device,
    t('imports:review.start', { count: 35, formattedCount: '35' }),
  ).click();
  await expect(getFigure(device, 'result', 'storedCount')).toHaveText(/35/);
  await capture(device, 'running');

  await overrideImport(device, {
    status: 'failed',
    error: { code: 'INTERNAL_ERROR', details: {} },
  });
  await expect(page.getByText(t('imports:result.failed'))).toBeVisible();
  await capture(device, 'stopped');

  await page.unrouteAll({ behavior: 'wait' });
  await device.openPath('/imports/new');
  await chooseFiles(device, INVENTORY_FILE);
  await reviewImport(device);
  await capture(device, 'review-nothing');

  await device.openPath(`/imports/${randomUUID()}`);
  await expect(getButton(device, t('retry'))).toBeVisible();
  await capture(device, 'result-missing');
});

test('import of a forbidden type', async ({ company, openDevice, capture }) => {
  const device = await openDevice(await company.addMember('fieldWorker'), {
    path: '/imports/new',
  });
  await chooseFiles(device, INVENTORY_FILE);
  await confirmStep(device, 'preview');
  await waitForStep(device, 'mapping');
  await capture(device, 'mapping-denied');

  await device.page.getByRole('button', { name: /^Bestand / }).click();
  await expect(device.page.getByRole('dialog')).toBeVisible();
  await capture(device, 'mapping-types');
});

test('import by a role that creates nothing', async ({
  company,
  openDevice,
  capture,
}) => {
  const roleId = randomUUID();
  await company.push([
    {
      entity: 'role',
      id: roleId,
      name: 'Reader',
      perms: createPermissionMatrix((_subject, action) => action === 'r'),
    },
  ]);
  const device = await openDevice(await company.addMember(roleId), {
    path: '/imports/new',
  });

  await expect(
    device.page.getByText(device.t('state.deniedTitle')),
  ).toBeVisible();
  await capture(device, 'denied');
});
