import { getButton } from '../e2e/support/controls';
import { openSideMenu } from '../e2e/support/side-menu';
import { expect, test } from './support/fixtures';

test(
  'side menu',
  { tag: '@main' },
  async ({ company, openDevice, capture }) => {
    await company.addRegion('River woods');
    const device = await openDevice(company.administrator);
    const { page, t } = device;
    const pressButton = (name: string): Promise<void> =>
      page.getByRole('button', { name, exact: true }).last().click();

    const menu = await openSideMenu(device);
    await expect(menu).toBeVisible();
    await capture(device, 'open');

    await pressButton(t('menu:operation.rename'));
    await capture(device, 'rename');
    await pressButton(t('cancel'));

    await pressButton(t('menu:signOut.action'));
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await capture(device, 'sign-out');
    await pressButton(t('cancel'));

    await pressButton(t('menu:region.switch'));
    await expect(page.getByText(t('menu:download.absent'))).toBeVisible();
    await capture(device, 'regions');

    await pressButton(t('menu:actionsFor', { name: 'River woods' }));
    await expect(page.getByText(t('menu:download.startHint'))).toBeVisible();
    await capture(device, 'region-actions');
  },
);

test('operations', async ({ company, openDevice, capture }) => {
  const device = await openDevice(company.administrator);
  const { page, t } = device;
  await openSideMenu(device);

  await page.getByRole('button', { name: t('menu:operation.switch') }).click();
  const addButton = page.getByRole('button', { name: t('menu:operation.add') });
  await expect(addButton).toBeVisible();
  await capture(device, 'operations');

  await addButton.click();
  await expect(page.getByLabel(t('menu:operation.name'))).toBeVisible();
  await capture(device, 'add-operation');
});

test('adding a region', async ({ company, openDevice, capture }) => {
  const device = await openDevice(company.administrator);
  const { page, t } = device;
  await openSideMenu(device);
  await getButton(device, t('menu:region.switch')).click();
  await getButton(device, t('menu:region.add')).click();

  await expect(page.getByLabel(t('menu:region.name'))).toBeVisible();
  await capture(device, 'add-region');
});

test('renaming without administration', async ({
  demo,
  openDevice,
  capture,
}) => {
  const device = await openDevice(demo.accounts.fieldWorker);
  const { page, t } = device;
  await openSideMenu(device);
  await getButton(device, t('menu:company.rename')).click();

  await expect(page.getByText(t('errors:PERMISSION_DENIED'))).toBeVisible();
  await capture(device, 'denied');
});
