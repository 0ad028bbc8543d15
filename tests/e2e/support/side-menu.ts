import { expect, type Locator } from '@playwright/test';
import type { Device } from './device';

export async function openSideMenu({ page, t }: Device): Promise<Locator> {
  await page.getByRole('button', { name: t('openMenu') }).click();
  return page.getByTestId('side-menu');
}

export async function closeSideMenu({ page, t }: Device): Promise<void> {
  await page
    .getByTestId('side-menu')
    .getByRole('button', { name: t('menu:links.map') })
    .click();
  await expect(page.getByTestId('side-menu')).toBeHidden();
}

/** Renames the open region from the map, and returns to the map. */
export async function renameRegion(
  device: Device,
  name: string,
): Promise<void> {
  const { t } = device;
  const menu = await openSideMenu(device);
  await menu.getByRole('button', { name: t('menu:region.rename') }).click();
  await menu.getByLabel(t('menu:region.name')).fill(name);
  await menu.getByRole('button', { name: t('save') }).click();
  await expect(menu.getByText(name)).toBeVisible();
  await closeSideMenu(device);
}
