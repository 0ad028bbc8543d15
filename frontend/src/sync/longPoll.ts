import { isSamePosition } from '@standbook/domain';

import { isApiError, type SyncPosition } from '../api';
import { getBackoffMs } from './backoff';
import type { SyncContext } from './syncContext';

export interface LongPoll {
  /** Watches `companyId` from `position` on. Does nothing if it already does. */
  watchCompany(companyId: string, position: SyncPosition): void;
  stop(): void;
}

/**
 * Calls `requestSync` when a watched company changes. A failed watch ends and
 * requests a sync after a delay; that sync reports the failure or watches again.
 */
export function createLongPoll(
  { api, reportError }: SyncContext,
  requestSync: () => void,
): LongPoll {
  const controllersByCompanyId = new Map<string, AbortController>();
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function pollCompany(
    companyId: string,
    startPosition: SyncPosition,
    signal: AbortSignal,
  ): Promise<void> {
    let position = startPosition;
    while (!signal.aborted) {
      const next = await api.sync.waitForChange(
        { companyId, ...position },
        signal,
      );
      failureCount = 0;
      if (!isSamePosition(next, position)) {
        requestSync();
      }
      position = next;
    }
  }

  return {
    watchCompany(companyId, position) {
      if (controllersByCompanyId.has(companyId)) {
        return;
      }
      const controller = new AbortController();
      controllersByCompanyId.set(companyId, controller);
      pollCompany(companyId, position, controller.signal).catch(
        (error: unknown) => {
          if (!isApiError(error)) {
            reportError(error);
          }
          if (controller.signal.aborted) {
            return;
          }
          controllersByCompanyId.delete(companyId);
          failureCount += 1;
          clearTimeout(retryTimer);
          retryTimer = setTimeout(requestSync, getBackoffMs(failureCount));
        },
      );
    },
    stop() {
      clearTimeout(retryTimer);
      controllersByCompanyId.forEach((controller) => controller.abort());
      controllersByCompanyId.clear();
    },
  };
}
