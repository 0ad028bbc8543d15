import type { Page } from '@playwright/test';

/** A spinner never settles, so the last attempt is used as it is. */
const MAX_ATTEMPT_COUNT = 6;

/** Returns a PNG once two in a row are equal, which ends scripted animations. */
export async function captureStableScreen(page: Page): Promise<Buffer> {
  await page.evaluate(() => document.fonts.ready);
  let previous = await page.screenshot({ animations: 'disabled' });
  for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const current = await page.screenshot({ animations: 'disabled' });
    if (current.equals(previous)) break;
    previous = current;
  }
  return previous;
}
