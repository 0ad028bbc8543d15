import type { Locator } from '@playwright/test';
import type { FakeMap } from '@standbook/dev/fakes/map/createFakeMap';
import type { MapViewport, Position } from '@standbook/domain';
import { getButton } from './controls';
import { expect, type Device } from './fixtures';

export function getSelectionPanel({ page }: Device): Locator {
  return page.getByTestId('selection-panel');
}

export function getScene({
  page,
}: Device): Promise<ReturnType<FakeMap['getScene']>> {
  return page.evaluate(() => window.fakeDevices.map.getScene());
}

export function getViewport({ page }: Device): Promise<MapViewport> {
  return page.evaluate(() => window.fakeDevices.map.getViewport());
}

export async function setCamera(
  device: Device,
  center: Position,
  zoom: number,
): Promise<void> {
  await device.page.evaluate(
    (camera) => window.fakeDevices.map.setCamera(camera),
    { center, zoom },
  );
  await expect.poll(async () => (await getViewport(device)).zoom).toBe(zoom);
}

/** Clicks with the real pointer, so a control that covers the map would take the tap. */
export async function tapMap(
  { page }: Device,
  position: Position,
): Promise<void> {
  const [x, y] = await page.evaluate(
    (target) => window.fakeDevices.map.getScreenPoint(target),
    position,
  );
  await page.mouse.click(x, y);
}

export async function closeSheet(device: Device): Promise<void> {
  const sheet = device.page.getByRole('dialog');
  await sheet
    .getByRole('button', { name: device.t('close'), exact: true })
    .click();
  await expect(sheet).toBeHidden();
}

export async function chooseLayerOption(
  device: Device,
  name: string,
): Promise<void> {
  await getButton(device, device.t('map:layers.title')).click();
  await device.page.getByRole('radio', { name, exact: true }).click();
}

/** Drags the slider of the open layer sheet to its left end. */
export async function setMinimumOpacity({ page, t }: Device): Promise<void> {
  const slider = page.getByRole('slider', { name: t('map:layers.opacity') });
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(0, (await slider.boundingBox())?.y ?? 0, { steps: 4 });
  await page.mouse.up();
}
