import type { Locator } from '@playwright/test';
import type { Device } from './device';
import { getButton } from './controls';

/** Matches a row of the table or of a card, whose label starts with the name. */
export function getObjectRow(
  { page }: Device,
  name: string,
  role: 'button' | 'checkbox' = 'button',
): Locator {
  return page.getByRole(role, { name: new RegExp(`^${name}, `) });
}

export async function chooseMenuAction(
  device: Device,
  name: string,
): Promise<void> {
  await getButton(device, device.t('moreActions')).click();
  await device.page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

export async function confirmDialog(
  { page }: Device,
  name: string,
): Promise<void> {
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name, exact: true })
    .click();
}

/** Starts and ends on the object's detail page. */
export async function renameObject(
  device: Device,
  name: string,
): Promise<void> {
  const { page, t } = device;
  await chooseMenuAction(device, t('rename'));
  await page.getByRole('textbox', { name: t('objects:field.name') }).fill(name);
  await getButton(device, t('save')).click();
  await page.getByRole('heading', { name, exact: true }).waitFor();
}

/** Draws tree trunks in mist, larger than the app's size limit for photos. */
async function createPhoto({ page }: Device): Promise<Buffer> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 2400,
      height: 1800,
    });
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The canvas has no 2d context');
    context.fillStyle = 'hsl(95 30% 80%)';
    context.fillRect(0, 0, 2400, 1800);
    for (let index = 0; index < 30; index += 1) {
      context.fillStyle = `hsl(${110 - index * 2} 25% ${72 - index * 1.8}%)`;
      context.fillRect((index * 937) % 2400, 0, 20 + index * 3, 1800);
    }
    return canvas.toDataURL('image/jpeg');
  });
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

/** The camera's stand-in is a file chooser. */
export async function takePhoto(device: Device): Promise<void> {
  const buffer = await createPhoto(device);
  const [fileChooser] = await Promise.all([
    device.page.waitForEvent('filechooser'),
    getButton(device, device.t('photos:camera')).click(),
  ]);
  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
}

/** Starts and ends on the object's detail page. */
export async function addPhoto(device: Device): Promise<void> {
  await takePhoto(device);
  await device.page.getByText(device.t('photos:added', { count: 1 })).waitFor();
}
