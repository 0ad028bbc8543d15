export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  status: {
    synced: 'Synced',
    offline: 'Offline',
    syncing: 'Syncing',
    error: 'Sync failed',
  },
  banner: {
    hint: 'Opens the sync details',
    synced: 'Synced {{time}}',
    lastSynced: 'last synced {{time}}',
    downloading: 'Syncing · {{total}} received',
    waiting_one: '{{count}} change waiting',
    waiting_other: '{{count}} changes waiting',
    attention_one: '{{count}} change needs attention',
    attention_other: '{{count}} changes need attention',
  },
};
