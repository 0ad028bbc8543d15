import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { getLaunchOptions } from '@standbook/dev/chromium/launch-options';

const MAX_WORKER_COUNT = 4;

export default defineConfig({
  globalSetup: require.resolve('./e2e/support/global-setup'),
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: true,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.e2e.ts' },
    { name: 'interop', testDir: 'interop', testMatch: '*.e2e.ts' },
    { name: 'reference', testDir: 'reference', testMatch: '*.e2e.ts' },
  ],
});
