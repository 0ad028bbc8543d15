export const history = {
  title: 'Historie',
  offlineMessage:
    'Die Historie liegt auf dem Server. Öffnen Sie sie erneut, wenn Sie Empfang haben.',
  unsyncedTitle: 'Noch keine Historie',
  unsynced:
    'Ihre letzte Änderung erscheint hier, sobald sie synchronisiert ist.',
  event: {
    created: 'Angelegt von {{author}}',
    edited: 'Bearbeitet von {{author}}',
    deleted: 'Gelöscht von {{author}}',
    archived: 'Archiviert von {{author}}',
    restored: 'Wiederhergestellt von {{author}}',
  },
  current: 'Aktuell',
  conflict: 'Konflikt',
  conflictMessage:
    'Eine Änderung von einem anderen Gerät hat diese Fassung ersetzt.',
  change: '{{label}}: von {{before}} zu {{after}}',
  previousOutline: 'Gestrichelt: vorher. Gefüllt: diese Fassung.',
  restore: 'Fassung wiederherstellen',
  restoreTitle: 'Fassung vom {{time}} wiederherstellen?',
  restoreMessage: 'Die aktuelle Fassung bleibt in der Historie.',
  restored: 'Fassung wiederhergestellt',
  showOlder: 'Ältere Änderungen anzeigen',
};
