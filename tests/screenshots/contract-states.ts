import {
  addFellingSite,
  addStumpageDraft,
  expectContractStatus,
  signAsBuyer,
  updateContracts,
} from '../e2e/support/contracts';
import { getButton } from '../e2e/support/controls';
import { chooseMenuAction, confirmDialog } from '../e2e/support/objects';
import { expect, test } from './support/fixtures';
import { captureQueryStates } from './support/query-states';
import { waitUntilToastHides } from './support/toast';

test('upgrade notice and missing contract', async ({
  company,
  openDevice,
  capture,
}) => {
  const site = await addFellingSite(company);
  const device = await openDevice(company.administrator, {
    path: `/contracts/new?fellingSiteId=${site.id}`,
  });
  const { page, t } = device;
  await expect(page.getByText(t('contracts:upgrade.title'))).toBeVisible();
  await capture(device, 'upgrade');

  await device.openPath(`/contracts/${site.id}`);
  await expect(page.getByText(t('contracts:state.missingTitle'))).toBeVisible();
  await capture(device, 'missing');
});

test('loading, error, offline and without Pro', async ({
  company,
  openDevice,
  capture,
  consoleMonitor,
}) => {
  const path = await addStumpageDraft(company);
  const device = await openDevice(company.administrator);
  const { page, t } = device;
  await captureQueryStates({ capture, consoleMonitor }, device, {
    path,
    name: 'contract',
  });

  await device.goOffline();
  await chooseMenuAction(device, t('history:title'));
  await expect(page.getByText(t('history:offlineMessage'))).toBeVisible();
  await capture(device, 'history-offline');
  await getButton(device, t('back')).click();
  await getButton(device, t('contracts:action.send')).click();
  await confirmDialog(device, t('contracts:send.confirm'));
  await expect(page.getByRole('status')).toContainText(t('needsConnection'));
  await capture(device, 'send-offline');

  await company.setBilling({ tier: 'free' });
  await device.goOnline();
  await expect(page.getByText(t('contracts:upgrade.readOnly'))).toBeVisible();
  await waitUntilToastHides(device);
  await capture(device, 'without-pro');
});

test('editor states', async ({
  company,
  openDevice,
  capture,
  consoleMonitor,
}) => {
  await addStumpageDraft(company);
  const [site] = await company.addObjects([
    { type: 'fellingSite', name: 'Spring felling' },
  ]);
  const device = await openDevice(company.administrator);
  const { t } = device;
  await captureQueryStates({ capture, consoleMonitor }, device, {
    path: `/contracts/new?fellingSiteId=${site.id}`,
    name: 'editor',
  });
  await expect(getButton(device, 'Valley Sawmill')).toBeVisible();
  await capture(device, 'editor-known-buyer');

  await getButton(device, t('contracts:form.save')).click();
  await expect(device.page.getByRole('status')).toBeVisible();
  await capture(device, 'editor-errors');
});

test('denied', async ({ company, openDevice, capture }) => {
  const path = await addStumpageDraft(company);
  const device = await openDevice(await company.addMember('fieldWorker'), {
    path,
  });
  await expect(
    device.page.getByText(device.t('state.deniedTitle')),
  ).toBeVisible();
  await capture(device, 'denied');
});

test(
  'outdated draft, late signature and history',
  { tag: '@main' },
  async ({ company, openDevice, capture }) => {
    const path = await addStumpageDraft(company);
    const device = await openDevice(company.administrator, {
      path: `${path}/edit`,
    });
    const { page, t } = device;
    await page.locator('input[inputmode="decimal"]').first().fill('118');
    await getButton(device, t('contracts:form.save')).click();
    await expect(page.getByRole('status')).toBeVisible();
    await device.waitUntilSynced();
    await device.restart(`${path}/history`);
    await expect(getButton(device, t('history:restore'))).toBeVisible();
    await capture(device, 'history');

    const site = await company.getObject('Winter felling');
    await company.push([{ ...site, name: 'Spring felling' }]);
    await device.openPath(path);
    await expect(page.getByText(t('contracts:notice.update'))).toBeVisible();
    await capture(device, 'outdated');

    await device.goOffline();
    await updateContracts(company, { status: 'void' });
    await getButton(device, t('contracts:action.signOnDevice')).click();
    await confirmDialog(device, t('contracts:seller.continue'));
    await getButton(device, t('contracts:sign.continue')).click();
    await signAsBuyer(device);
    await device.goOnline();
    await expectContractStatus(device, 'void');
    await device.openPath('/sync');
    const historyButton = getButton(device, t('contracts:conflict.open'));
    await expect(historyButton).toBeVisible();
    await waitUntilToastHides(device);
    await capture(device, 'late-signature');

    await historyButton.click();
    await expect(
      getButton(device, t('contracts:history.redraft')),
    ).toBeVisible();
    await capture(device, 'history-conflict');

    await device.openPath(`${path}/edit`);
    await expect(
      page.getByText(t('contracts:state.lockedTitle')),
    ).toBeVisible();
    await capture(device, 'locked');
  },
);
