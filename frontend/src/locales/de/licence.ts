export const licence = {
  title: 'Lizenz',
  activeArea: 'Aktive Waldfläche',
  activeAreaAtLeast: 'Aktive Waldfläche, mindestens',
  sinceInvoice: 'seit der letzten Rechnung',
  noInvoice: 'Noch keine Rechnung. Änderungen sehen Sie nach der ersten.',
  incomplete: 'Einige Reviere sind noch nicht mitgezählt.',
  lastInvoice: 'Letzte Rechnung',
  invoicedArea: 'Abgerechnet',
  nextRenewal: 'Verlängerung',
  showMore: '{{total}} weitere anzeigen',
  explanation:
    'Es zählen Bestände und sonstige Flächen, die als aktive Waldfläche markiert sind. Archivierte und gelöschte zählen nicht.',
  missing: {
    loading: 'Die übrigen Zahlen werden geladen…',
    offline: 'Die übrigen Zahlen erscheinen, sobald dieses Gerät online war.',
    failed: 'Die übrigen Zahlen konnten nicht geladen werden.',
  },
  changes: {
    title: 'Was sich geändert hat',
    none: 'Keine Änderungen',
    noneHint: 'Jede Fläche zählt wie auf der Rechnung.',
    unlisted: 'Weitere Änderungen',
    unlistedHint: 'Hier nicht aufgeführt oder für Ihre Rolle nicht sichtbar',
    reason: {
      added: 'Neu seit {{date}}',
      addedToday: 'Heute angelegt',
      activated: 'Jetzt aktive Waldfläche',
      resized: 'Umriss geändert, vorher {{area}}',
      deactivated: 'Keine aktive Waldfläche mehr',
      archived: 'Archiviert',
      deleted: 'Gelöscht',
    },
  },
  regions: {
    title: 'Nach Revier',
    unknown: 'Noch unbekannt',
    fromServer: '{{names}}: vom Server, Stand {{time}}',
  },
  notices: {
    title: 'Versendete Hinweise',
    increase: 'Lizenzerhöhung',
    plannedReduction: 'Reduzierung vorgemerkt',
    none: 'Noch keine Hinweise',
    noneHint:
      'Administratoren erhalten eine E-Mail, wenn die Fläche über die abgerechnete steigt oder darunter fällt.',
  },
  pro: {
    title: 'Standbook Pro',
    message:
      'Mit Pro schließen Sie Stockkaufverträge, unterschrieben auf dem Gerät oder per E-Mail.',
  },
};
