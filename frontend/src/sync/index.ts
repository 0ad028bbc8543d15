export * from './createSyncClient';
export * from './documentEdit';
export {
  exportUnsentWork,
  listChangeSetDocuments,
  listConflicts,
  listPendingItems,
  listRegionDownloads,
  listRejectedItems,
  type QueueItem,
  type RegionDownload,
} from './syncQueries';
export * from './syncStatus';
export * from './types';
