import { expect, type Locator } from '@playwright/test';
import type { ObjectType, Position } from '@standbook/domain';
import { getButton } from './controls';
import type { Device } from './device';

/** At this zoom and 48° N one point is 0.8 m, so a phone shows about 310 m. */
const DRAWING_ZOOM = 17;

/** Pans the map, as a gesture would, until the crosshair is on `center`. */
export async function aimAt(
  { page }: Device,
  center: Position,
  zoom = DRAWING_ZOOM,
): Promise<void> {
  await page.evaluate((camera) => window.fakeDevices.map.setCamera(camera), {
    center,
    zoom,
  });
}

export async function waitForDrawingScreen(device: Device): Promise<void> {
  await expect(
    getButton(device, device.t('drawing:action.redo')),
  ).toBeVisible();
}

/** Goes from the map through the type picker to the drawing screen. */
export async function startDrawing(
  device: Device,
  type: ObjectType,
): Promise<void> {
  await getButton(device, device.t('map:add')).click();
  await getButton(device, device.t(`terms:objectType.${type}`)).click();
  await waitForDrawingScreen(device);
}

export async function tapMap(
  { page }: Device,
  positions: Position[],
): Promise<void> {
  for (const position of positions) {
    await page.evaluate(
      (value) => window.fakeDevices.map.tapPosition(value),
      position,
    );
  }
}

export async function openSaveSheet(device: Device): Promise<Locator> {
  await getButton(device, device.t('save')).click();
  return device.page.getByRole('dialog');
}

/** Saves the drawing under `name`, or under the suggested name. */
export async function saveDrawing(
  device: Device,
  name?: string,
): Promise<void> {
  const { t } = device;
  const sheet = await openSaveSheet(device);
  if (name)
    await sheet.getByLabel(t('drawing:save.name'), { exact: true }).fill(name);
  await sheet.getByRole('button', { name: t('save'), exact: true }).click();
  await expect(sheet).toBeHidden();
}
