import type { ChangeTopic } from '../database';
import type { SyncStatus } from '../sync';
import type { AppThunk } from './createAppStore';
import { localApi } from './localApi';
import type { UserResources } from './storeContext';
import { syncStatusChanged } from './syncSlice';
import { openWorkspace } from './workspaceThunks';

/** Keeps a first download from re-running the screens' queries after every page. */
const DOWNLOAD_REFRESH_INTERVAL_MS = 1000;

function isDownloading(status: SyncStatus): boolean {
  return status.kind === 'syncing' && status.downloadedCount !== null;
}

/** Forwards database changes and the sync status to the store, until unsubscribed. */
export function connectUser({
  database,
  syncClient,
}: Pick<UserResources, 'database' | 'syncClient'>): AppThunk<() => void> {
  return (dispatch, _getState, { services }) => {
    const changedTopics = new Set<ChangeTopic>();
    let refreshTimer: ReturnType<typeof setTimeout> | undefined;

    function refreshQueries(): void {
      clearTimeout(refreshTimer);
      refreshTimer = undefined;
      if (changedTopics.size > 0) {
        dispatch(localApi.util.invalidateTags([...changedTopics]));
        changedTopics.clear();
      }
    }

    const unsubscribeFromDatabase = database.subscribe((topics) => {
      topics.forEach((topic) => changedTopics.add(topic));
      if (isDownloading(syncClient.getStatus())) {
        refreshTimer ??= setTimeout(
          refreshQueries,
          DOWNLOAD_REFRESH_INTERVAL_MS,
        );
      } else {
        refreshQueries();
      }
      if (topics.includes('region')) {
        dispatch(openWorkspace()).catch(services.crashReporter.reportError);
      }
    });
    const unsubscribeFromStatus = syncClient.subscribe((status) => {
      if (!isDownloading(status)) {
        refreshQueries();
      }
      dispatch(syncStatusChanged(status));
    });
    dispatch(syncStatusChanged(syncClient.getStatus()));

    return () => {
      unsubscribeFromDatabase();
      unsubscribeFromStatus();
      clearTimeout(refreshTimer);
    };
  };
}
