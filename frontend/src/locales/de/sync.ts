export const sync = {
  title: 'Abgleich',
  syncNow: 'Jetzt abgleichen',
  status: {
    synced: 'Abgeglichen',
    offline: 'Offline',
    syncing: 'Abgleich läuft',
    error: 'Abgleich gestört',
  },
  banner: {
    hint: 'Öffnet die Details zum Abgleich',
    synced: 'Abgeglichen {{time}}',
    lastSynced: 'Stand {{time}}',
    downloading: 'Abgleich läuft · {{total}} geladen',
    waiting_one: '{{count}} Änderung wartet',
    waiting_other: '{{count}} Änderungen warten',
    attention_one: '{{count}} Änderung zu prüfen',
    attention_other: '{{count}} Änderungen zu prüfen',
  },
};
