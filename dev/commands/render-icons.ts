import path from 'node:path';
import { chromium } from 'playwright-core';

import { APP_ICONS } from '../app-icons/app-icons';
import { getLaunchOptions } from '../chromium/launch-options';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../frontend/assets/app');

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const { fileName, sizePx, svg } of APP_ICONS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<body style="margin: 0; display: flex">${svg}</body>`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
