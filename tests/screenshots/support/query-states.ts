import type { QueryFault } from '@standbook/dev/fakes/faultySqlite';
import type { ConsoleMonitor } from '../../e2e/support/console-monitor';
import { getButton } from '../../e2e/support/controls';
import { expect, type Device } from './fixtures';

interface Fixtures {
  capture: (device: Device, name: string) => Promise<void>;
  consoleMonitor: ConsoleMonitor;
}

export function setQueryFault(
  { page }: Device,
  fault: QueryFault,
): Promise<void> {
  return page.evaluate((value) => window.sqlite.setQueryFault(value), fault);
}

/**
 * Opens `path` and captures `<name>-loading` and `<name>-error`. The screen's
 * data must not be loaded yet. Ends on that screen, after a successful retry.
 */
export async function captureQueryStates(
  { capture, consoleMonitor }: Fixtures,
  device: Device,
  { path, name }: { path: string; name: string },
): Promise<void> {
  const retryButton = getButton(device, device.t('retry')).last();
  consoleMonitor.allowMessage(/Simulated query failure|Failed query/);

  await setQueryFault(device, 'stall');
  await device.openPath(path);
  await expect(device.page.getByText(device.t('loading')).last()).toBeVisible();
  await capture(device, `${name}-loading`);

  await setQueryFault(device, 'fail');
  await expect(retryButton).toBeVisible();
  await capture(device, `${name}-error`);

  await setQueryFault(device, null);
  await retryButton.click();
}
