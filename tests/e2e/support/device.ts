import { expect, type Browser, type Page } from '@playwright/test';
import { renderPdf } from '@standbook/dev/chromium/render-pdf';
import type { Credentials } from '@standbook/dev/company/account';
import type { PreviewConfig } from '@standbook/dev/preview/previewWindow';
import type { Language, Position } from '@standbook/domain';
import { createI18n } from '@standbook/frontend/src/locales/createI18n';
import type { TFunction } from 'i18next';
import { readFile } from 'node:fs/promises';
import type { TcpProxy } from './tcp-proxy';
import type { en } from '@standbook/frontend/src/locales/en';

type Translate = TFunction<['common', ...(keyof typeof en)[]]>;

/** One phone: a browser context with its own storage and route to the server. */
export class Device {
  /** Translates into the device's language, for selectors that work in both. */
  readonly t: Translate;

  constructor(
    readonly page: Page,
    private readonly proxy: TcpProxy,
    language: Language,
  ) {
    this.t = createI18n(language).t;
  }

  /** Hands the stand-ins their configuration and a printer. */
  async install(browser: Browser, config: PreviewConfig): Promise<void> {
    await this.page.addInitScript(
      (previewConfig) => {
        window.previewConfig = previewConfig;
      },
      { ...config, apiUrl: this.proxy.url },
    );
    await this.page.exposeFunction('renderPdfAsBase64', async (html: string) =>
      (await renderPdf(browser, html)).toString('base64'),
    );
  }

  /** Ends the app and launches it at `path`. Only stored data survives. */
  async restart(path = '/'): Promise<void> {
    await this.page.goto('about:blank');
    await this.page.goto(process.env.PREVIEW_URL + path);
  }

  /** Follows a deep link in the running app. */
  async openPath(path: string): Promise<void> {
    await this.page.evaluate((href) => window.openPath(href), path);
  }

  async submitSignIn({ email, password }: Credentials): Promise<void> {
    const { page, t } = this;
    await page.getByLabel(t('auth:email'), { exact: true }).fill(email);
    await page.getByLabel(t('auth:password'), { exact: true }).fill(password);
    await page
      .getByRole('button', { name: t('auth:signIn.submit'), exact: true })
      .click();
  }

  /** Submits the sign-in form and waits for the first sync. */
  async signIn(credentials: Credentials): Promise<void> {
    await this.submitSignIn(credentials);
    await this.waitUntilSynced();
  }

  /** Reads the sync banner, which stays mounted below other screens. */
  async waitUntilSynced(): Promise<void> {
    await expect(
      this.page.getByTestId('sync-status-synced').first(),
    ).toBeAttached();
  }

  /** Makes the server unreachable, also across restarts. The app still loads. */
  goOffline(): Promise<void> {
    return this.setConnected(false);
  }

  goOnline(): Promise<void> {
    return this.setConnected(true);
  }

  /** Waits until the app watches the location, then delivers one fix. */
  async setPosition(position: Position, accuracyM = 4): Promise<void> {
    await this.page.waitForFunction(
      () => window.fakeDevices.location.getWatchModes().length > 0,
    );
    await this.page.evaluate(
      (fix) => window.fakeDevices.location.emitFix(fix.position, fix),
      { position, accuracyM },
    );
  }

  /** Returns the file that `action` hands to the share sheet or photo library. */
  async receiveFile(
    action: () => Promise<void>,
  ): Promise<{ name: string; bytes: Buffer }> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      action(),
    ]);
    return {
      name: download.suggestedFilename(),
      bytes: await readFile(await download.path()),
    };
  }

  private async setConnected(isConnected: boolean): Promise<void> {
    this.proxy.setConnected(isConnected);
    await this.page.evaluate(
      (value) => window.fakeDevices.connectivity.setConnected(value),
      isConnected,
    );
  }
}
