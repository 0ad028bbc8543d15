import { pruneAttachments } from './attachmentFiles';
import { uploadReadyAttachments } from './attachmentUpload';
import { pruneChangeSets } from './changeQueue';
import { addCompanies, listCompanyIds } from './companies';
import { createLongPoll } from './longPoll';
import { runIsolatedTasks } from './runIsolatedTasks';
import { createStatusPublisher, recordSyncTime } from './statusPublisher';
import { syncCompany } from './syncCompany';
import type { SyncContext } from './syncContext';
import type { SyncClient } from './types';
import { createWorker, type WorkerRun } from './worker';

/** How long acknowledged work is kept, for replay after a database restore. */
const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export type SyncEngine = Pick<
  SyncClient,
  'start' | 'stop' | 'syncNow' | 'getStatus' | 'subscribe'
> & {
  /** Updates the status after a local write, and syncs if started. */
  notifyLocalChange: () => Promise<void>;
};

async function refreshCompanies(
  { api, database }: SyncContext,
  signal: AbortSignal,
): Promise<void> {
  const { companyIds } = await api.auth.getSession(signal);
  await database.write((transaction) => addCompanies(transaction, companyIds));
}

/** Runs only after a full sync, which would have replayed this work if needed. */
async function pruneAcknowledgedWork(context: SyncContext): Promise<void> {
  const cutoffTime = context.clock.getTime() - RETENTION_MS;
  await context.database.write((transaction) =>
    pruneChangeSets(transaction, cutoffTime),
  );
  await pruneAttachments(context, cutoffTime);
}

/** Decides when to sync. Files have their own worker, so they never delay edits. */
export function createSyncEngine(context: SyncContext): SyncEngine {
  let isStarted = false;
  let stopCount = 0;
  let hasSynced = false;
  let isCompanyListStale = true;

  const publisher = createStatusPublisher(context, () => ({
    failure: documentWorker.getFailure() ?? uploadWorker.getFailure(),
    isTransferring: !hasSynced || documentWorker.isRunning(),
  }));
  const workerOptions = {
    shouldRetry: () => isStarted,
    onStateChange: () => void publisher.refresh(),
    reportError: context.reportError,
  };
  const documentWorker = createWorker({
    ...workerOptions,
    task: syncDocuments,
  });
  const uploadWorker = createWorker({
    ...workerOptions,
    task: ({ signal }) => uploadReadyAttachments(context, signal),
  });
  const longPoll = createLongPoll(context, requestSync);

  function requestSync(): void {
    if (isStarted) {
      void documentWorker.run();
    }
  }

  async function syncCompanies(run: WorkerRun): Promise<void> {
    const companyIds = await context.database.read(listCompanyIds);
    await runIsolatedTasks(companyIds, (companyId) =>
      syncCompany(context, {
        ...run,
        companyId,
        onPosition(position) {
          if (isStarted) {
            longPoll.watchCompany(companyId, position);
            void uploadWorker.run();
          }
        },
      }),
    );
  }

  async function syncDocuments(run: WorkerRun): Promise<void> {
    if (isCompanyListStale) {
      await refreshCompanies(context, run.signal);
      isCompanyListStale = false;
      run.reportProgress();
    }
    await syncCompanies(run);
    if (run.isRerunRequested() || run.signal.aborted) {
      return;
    }
    await recordSyncTime(context);
    if (!hasSynced) {
      await pruneAcknowledgedWork(context);
      hasSynced = true;
    }
  }

  context.database.subscribe((topics) => {
    if (topics.includes('syncState') || topics.includes('conflict')) {
      void publisher.refresh();
    }
  });

  return {
    getStatus: publisher.getStatus,
    subscribe: publisher.subscribe,
    start() {
      isStarted = true;
      isCompanyListStale = true;
      requestSync();
    },
    async stop() {
      isStarted = false;
      stopCount += 1;
      longPoll.stop();
      await Promise.all([documentWorker.abort(), uploadWorker.abort()]);
      await publisher.refresh();
    },
    async syncNow() {
      const initialStopCount = stopCount;
      isCompanyListStale = true;
      // After a change of network, the open request may never be answered.
      longPoll.stop();
      await documentWorker.run();
      if (stopCount === initialStopCount) {
        await uploadWorker.run();
        await publisher.refresh();
      }
      return publisher.getStatus();
    },
    notifyLocalChange() {
      requestSync();
      return publisher.refresh();
    },
  };
}
