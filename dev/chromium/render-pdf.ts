import type { Browser } from 'playwright-core';

/** Prints like a phone does: on A4, with no scripts and no network. */
export async function renderPdf(
  browser: Browser,
  html: string,
): Promise<Buffer> {
  const page = await browser.newPage({
    javaScriptEnabled: false,
    offline: true,
  });
  try {
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await page.close();
  }
}
