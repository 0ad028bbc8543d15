export { SyncScreen as default } from '../../src/features/sync/screens/SyncScreen';
