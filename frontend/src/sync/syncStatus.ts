export interface QueueCounts {
  /** Change sets and files that the server has not acknowledged. */
  pendingCount: number;
  /** Rejected change sets and files, listed under "Needs attention". */
  rejectedCount: number;
  conflictCount: number;
}

export interface SyncFacts extends QueueCounts {
  /** The outcome of the latest attempt; null after a success. */
  failure: 'network' | 'server' | 'storage' | 'session' | null;
  /** True until the first attempt ends, and while documents are transferred. */
  isTransferring: boolean;
  /** Documents received by unfinished first downloads; null if there is none. */
  downloadedCount: number | null;
  lastSyncedAt: string | null;
}

export type SyncStatus = QueueCounts & { lastSyncedAt: string | null } & (
    | { kind: 'synced' }
    | { kind: 'offline' }
    | { kind: 'syncing'; downloadedCount: number | null }
    | { kind: 'error'; reason: 'server' | 'storage' | 'session' | 'rejected' }
  );

export function getSyncStatus({
  failure,
  isTransferring,
  downloadedCount,
  ...summary
}: SyncFacts): SyncStatus {
  if (failure === 'network') {
    return { ...summary, kind: 'offline' };
  }
  if (failure !== null) {
    return { ...summary, kind: 'error', reason: failure };
  }
  if (isTransferring || summary.pendingCount > 0 || downloadedCount !== null) {
    return { ...summary, kind: 'syncing', downloadedCount };
  }
  if (summary.rejectedCount > 0) {
    return { ...summary, kind: 'error', reason: 'rejected' };
  }
  return { ...summary, kind: 'synced' };
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  kind: 'syncing',
  downloadedCount: null,
  pendingCount: 0,
  rejectedCount: 0,
  conflictCount: 0,
  lastSyncedAt: null,
};
