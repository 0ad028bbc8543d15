import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const MAIN_SCREEN_TAG = /@main/;

export default defineConfig({
  ...baseConfig,
  testDir: '..',
  testMatch: '*.ts',
  testIgnore: '**/support/**',
  outputDir: '../../../test-results',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'en' },
    { name: 'de', use: { locale: 'de-DE' } },
    {
      name: 'narrow',
      grep: MAIN_SCREEN_TAG,
      // German has the longer words.
      use: { locale: 'de-DE', viewport: { width: 320, height: 640 } },
    },
    {
      name: 'tablet',
      grep: MAIN_SCREEN_TAG,
      use: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
    },
  ],
});
