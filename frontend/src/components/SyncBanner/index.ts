export { SyncBanner } from './SyncBanner';
export { useSyncSummary } from './useSyncSummary';
