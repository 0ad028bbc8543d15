import { test as base, expect } from '@playwright/test';
import {
  startBackendProcess,
  type BackendProcess,
} from '@standbook/dev/backend-process';
import type { Credentials } from '@standbook/dev/company/account';
import {
  createUniqueEmail,
  registerCompany,
  type CompanyClient,
} from '@standbook/dev/company/company-client';
import { startInbox, type Inbox } from '@standbook/dev/inbox';
import type { PreviewConfig } from '@standbook/dev/preview/previewWindow';
import { createConsoleMonitor, type ConsoleMonitor } from './console-monitor';
import { Device } from './device';
import { startTcpProxy } from './tcp-proxy';

interface DeviceOptions extends Pick<PreviewConfig, 'locationPermission'> {
  /** The route to open once signed in. */
  path?: string;
}

interface TestFixtures {
  /** A new company with one empty region. */
  company: CompanyClient;
  consoleMonitor: ConsoleMonitor;
  /** Launches the app on a new device; with `credentials`, signed in and synced. */
  openDevice: (
    credentials?: Credentials,
    options?: DeviceOptions,
  ) => Promise<Device>;
}

interface WorkerFixtures {
  inbox: Inbox;
  backend: BackendProcess;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  inbox: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const inbox = await startInbox();
      await use(inbox);
      await inbox.close();
    },
    { scope: 'worker' },
  ],

  backend: [
    async ({ inbox }, use) => {
      const backend = await startBackendProcess({ SMTP_URL: inbox.smtpUrl });
      await use(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],

  company: async ({ backend }, use) => {
    await use(
      await registerCompany(backend, {
        name: 'Anna Brandt',
        email: createUniqueEmail(),
        password: 'correct horse battery',
        companyName: 'Eichgrund Forestry',
        operationName: 'Upland estate',
        regionName: 'North range',
      }),
    );
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  consoleMonitor: async ({}, use) => {
    const monitor = createConsoleMonitor();
    await use(monitor);
    expect(monitor.getProblems(), 'console warnings and errors').toEqual([]);
  },

  openDevice: async ({ backend, browser, consoleMonitor, locale }, use) => {
    const resources: { close(): Promise<void> }[] = [];
    await use(async (credentials, { path, ...config } = {}) => {
      const context = await browser.newContext();
      const proxy = await startTcpProxy(backend.url);
      resources.push(context, proxy);
      consoleMonitor.watchContext(context);

      const device = new Device(
        await context.newPage(),
        proxy,
        locale?.startsWith('de') ? 'de' : 'en',
      );
      await device.install(browser, config);
      await device.restart();
      if (credentials) await device.signIn(credentials);
      if (path) await device.openPath(path);
      return device;
    });
    for (const resource of resources) await resource.close();
  },
});

export { expect };
export type { Device };
