import { expect, type FileChooser, type Locator } from '@playwright/test';
import { getButton } from './controls';
import type { Device } from './device';

type Files = Parameters<FileChooser['setFiles']>[0];

/** Starting the server's worker and checking a file take a while on a busy machine. */
const PROCESSING_TIMEOUT_MS = 60_000;

export function createTextFile(name: string, text: string): Files {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

export async function chooseFiles(device: Device, files: Files): Promise<void> {
  const [chooser] = await Promise.all([
    device.page.waitForEvent('filechooser'),
    getButton(device, device.t('imports:file.choose')).click(),
  ]);
  await chooser.setFiles(files);
}

export async function waitForStep(
  { page, t }: Device,
  step: 'crs' | 'encoding' | 'preview' | 'mapping',
): Promise<void> {
  await expect(
    page.getByRole('heading', {
      name: t(`imports:${step}.title`),
      exact: true,
    }),
  ).toBeVisible({ timeout: PROCESSING_TIMEOUT_MS });
}

export async function confirmStep(
  device: Device,
  step: Parameters<typeof waitForStep>[1],
): Promise<void> {
  await waitForStep(device, step);
  await getButton(device, device.t('imports:continue')).click();
}

export function getFigure(
  { page }: Device,
  tense: 'forecast' | 'result',
  key: 'storedCount' | 'updatedCount' | 'skippedCount',
): Locator {
  return page.getByTestId(`import-${tense}-${key}`);
}

/** Accepts the preview and the mapping as they are, and waits for the forecast. */
export async function reviewImport(device: Device): Promise<void> {
  await confirmStep(device, 'preview');
  await confirmStep(device, 'mapping');
  await expect(getFigure(device, 'forecast', 'storedCount')).toBeVisible({
    timeout: PROCESSING_TIMEOUT_MS,
  });
}

export async function runImport(device: Device, count: number): Promise<void> {
  const { page, t } = device;
  const formattedCount = String(count);
  await getButton(
    device,
    t('imports:review.start', { count, formattedCount }),
  ).click();
  await expect(page.getByText(t('imports:result.finished'))).toBeVisible({
    timeout: PROCESSING_TIMEOUT_MS,
  });
}

/** Chooses `option` in the mapping row that is titled `title`. */
export async function mapRow(
  { page }: Device,
  title: string,
  option: string,
): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^${title} `) })
    .first()
    .click();
  const radio = page.getByRole('radio', { name: option, exact: true });
  await radio.click();
  await expect(radio).toBeHidden();
}
