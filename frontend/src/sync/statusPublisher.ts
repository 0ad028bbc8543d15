import { getSetting, setSetting } from '../database';
import type { SyncContext } from './syncContext';
import { countDownloadedDocuments, countQueueItems } from './syncQueries';
import {
  getSyncStatus,
  INITIAL_SYNC_STATUS,
  type SyncFacts,
  type SyncStatus,
} from './syncStatus';

const LAST_SYNC_SETTING_KEY = 'sync.lastSyncedAt';

export interface StatusPublisher {
  getStatus: () => SyncStatus;
  subscribe: (listener: (status: SyncStatus) => void) => () => void;
  /** Reads the facts again and notifies on a change. Never rejects. */
  refresh: () => Promise<void>;
}

export function recordSyncTime({
  database,
  getDeviceTime = Date.now,
}: SyncContext): Promise<void> {
  const time = new Date(getDeviceTime()).toISOString();
  return database.write(
    (transaction) => setSetting(transaction, LAST_SYNC_SETTING_KEY, time),
    { isDurable: false },
  );
}

export function createStatusPublisher(
  { database, reportError }: SyncContext,
  getActivity: () => Pick<SyncFacts, 'failure' | 'isTransferring'>,
): StatusPublisher {
  const listeners = new Set<(status: SyncStatus) => void>();
  let status = INITIAL_SYNC_STATUS;

  async function publishStatus(): Promise<void> {
    const facts = await database.read(async (reader) => ({
      ...(await countQueueItems(reader)),
      downloadedCount: await countDownloadedDocuments(reader),
      lastSyncedAt: await getSetting(reader, LAST_SYNC_SETTING_KEY),
    }));
    const nextStatus = getSyncStatus({ ...facts, ...getActivity() });
    if (JSON.stringify(nextStatus) !== JSON.stringify(status)) {
      status = nextStatus;
      listeners.forEach((listener) => listener(nextStatus));
    }
  }

  return {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    refresh: () => publishStatus().catch(reportError),
  };
}
