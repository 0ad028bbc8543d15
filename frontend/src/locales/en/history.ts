export const history = {
  title: 'History',
  offlineMessage:
    'The history is kept on the server. Open it again when you have a signal.',
  unsyncedTitle: 'No history yet',
  unsynced: 'Your latest change appears here once it is synced.',
  event: {
    created: 'Created by {{author}}',
    edited: 'Edited by {{author}}',
    deleted: 'Deleted by {{author}}',
    archived: 'Archived by {{author}}',
    restored: 'Restored by {{author}}',
  },
  current: 'Current',
  conflict: 'Conflict',
  conflictMessage: 'A change from another device replaced this version.',
  change: '{{label}}: from {{before}} to {{after}}',
  previousOutline: 'Dashed: before. Filled: this version.',
  restore: 'Restore this version',
  restoreTitle: 'Restore the version of {{time}}?',
  restoreMessage: 'The current version stays in the history.',
  restored: 'Version restored',
  showOlder: 'Show older changes',
};
