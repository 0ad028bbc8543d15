import type { Demo } from '@standbook/dev/demo/demo';
import { seedDemo } from '@standbook/dev/demo/seed-demo';
import { getRepositoryPath } from '@standbook/dev/repository-paths';
import path from 'node:path';
import { test as base, expect, type Device } from '../../e2e/support/fixtures';
import { findAccessibilityViolations } from './accessibility';
import { captureStableScreen } from './stable-screen';
import { mkdir, writeFile } from 'node:fs/promises';

const COLOR_SCHEMES = ['dark', 'light'] as const;

interface TestFixtures {
  /** Writes `screenshots/<feature>/<name>.<project>.<scheme>.png` and runs axe-core. */
  capture: (device: Pick<Device, 'page'>, name: string) => Promise<void>;
}

interface WorkerFixtures {
  /** Shared between tests, so only read it. For edits, use `company`. */
  demo: Demo;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  demo: [
    async ({ backend }, use) => use(await seedDemo(backend)),
    { scope: 'worker' },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  capture: async ({}, use, { file, project }) => {
    const outputDirectory = getRepositoryPath(
      'screenshots',
      path.basename(file, '.ts'),
    );
    await mkdir(outputDirectory, { recursive: true });
    await use(async ({ page }, name) => {
      for (const colorScheme of COLOR_SCHEMES) {
        const fileName = `${name}.${project.name}.${colorScheme}.png`;
        await page.emulateMedia({ colorScheme });
        await writeFile(
          path.join(outputDirectory, fileName),
          await captureStableScreen(page),
        );
        expect
          .soft(
            await findAccessibilityViolations(page),
            `accessibility of ${fileName}`,
          )
          .toEqual([]);
      }
    });
  },
});

export { expect };
export type { Device };
