import { getSyncStatus, type SyncFacts } from './syncStatus';

const IDLE_FACTS: SyncFacts = {
  failure: null,
  isTransferring: false,
  downloadedCount: null,
  pendingCount: 0,
  rejectedCount: 0,
  conflictCount: 0,
  lastSyncedAt: '2027-01-04T09:00:00.000Z',
};

describe('getSyncStatus', () => {
  it.each<[Partial<SyncFacts>, object]>([
    [{}, { kind: 'synced', lastSyncedAt: '2027-01-04T09:00:00.000Z' }],
    [{ conflictCount: 1 }, { kind: 'synced', conflictCount: 1 }],
    [{ pendingCount: 2 }, { kind: 'syncing', pendingCount: 2 }],
    [{ isTransferring: true }, { kind: 'syncing' }],
    [{ downloadedCount: 500 }, { kind: 'syncing', downloadedCount: 500 }],
    [{ failure: 'network', isTransferring: true }, { kind: 'offline' }],
    [{ failure: 'server' }, { kind: 'error', reason: 'server' }],
    [{ rejectedCount: 1 }, { kind: 'error', reason: 'rejected' }],
  ])('maps %j to %j', (facts, expectedStatus) => {
    expect(getSyncStatus({ ...IDLE_FACTS, ...facts })).toMatchObject(
      expectedStatus,
    );
  });
});
