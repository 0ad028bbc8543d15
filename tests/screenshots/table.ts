import { getButton } from '../e2e/support/controls';
import { closeSheet } from '../e2e/support/map';
import { getObjectRow } from '../e2e/support/objects';
import { expect, test } from './support/fixtures';
import { captureQueryStates } from './support/query-states';

test('data table', { tag: '@main' }, async ({ demo, openDevice, capture }) => {
  const device = await openDevice(demo.accounts.forester, { path: '/table' });
  const { page, t } = device;
  const searchField = page.getByRole('searchbox');
  await expect(getObjectRow(device, 'Beetle nest')).toBeVisible();
  await capture(device, 'filled');

  await getButton(device, t('moreActions')).click();
  await capture(device, 'menu');
  await page.getByText(t('table:sort.title'), { exact: true }).click();
  await capture(device, 'sort');
  await page
    .getByRole('radio', { name: t('table:sort.nameAscending') })
    .click();

  await searchField.fill('ea');
  await expect(getObjectRow(device, 'Beetle nest')).toBeHidden();
  await getButton(device, t('table:selection.start')).click();
  await getButton(device, t('table:selection.selectAll')).click();
  await capture(device, 'selection');

  await getButton(device, t('moreActions')).click();
  await capture(device, 'selection-menu');
  await closeSheet(device);

  await getButton(device, t('delete')).click();
  await capture(device, 'confirm-delete');
  await getButton(device, t('cancel')).click();
  await getButton(device, t('close')).click();

  await searchField.fill('Sequoia');
  await expect(page.getByText(t('table:noMatch.title'))).toBeVisible();
  await capture(device, 'no-match');
});

test('empty data table', async ({
  company,
  openDevice,
  capture,
  consoleMonitor,
}) => {
  const device = await openDevice(company.administrator);
  await captureQueryStates({ capture, consoleMonitor }, device, {
    path: '/table',
    name: 'table',
  });
  await expect(
    device.page.getByText(device.t('table:empty.title')),
  ).toBeVisible();
  await capture(device, 'empty');
});
