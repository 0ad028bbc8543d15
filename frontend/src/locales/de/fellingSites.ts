import type { fellingSites as english } from '../en/fellingSites';

export const fellingSites: typeof english = {
  create: {
    action: 'Hieb anlegen',
    title: 'Neuer Hieb',
    name: 'Name',
    suggestedName: 'Hieb {{name}}',
    sources: 'Umriss übernommen von',
    pointSource:
      'Ein Kalamitätspunkt hat keinen Umriss. Der Hieb übernimmt daher die Fläche, in der er liegt. Sie können den Umriss danach bearbeiten.',
    skipped_one:
      '1 ausgewähltes Objekt bleibt außen vor. Nur Bestände, Teilflächen und Kalamitäten können einen Hieb bilden, und ein Punkt muss in einem Bestand liegen.',
    skipped_other:
      '{{count}} ausgewählte Objekte bleiben außen vor. Nur Bestände, Teilflächen und Kalamitäten können einen Hieb bilden, und ein Punkt muss in einem Bestand liegen.',
    created: 'Hieb angelegt',
    emptyTitle: 'Kein Umriss zum Übernehmen',
    emptyMessage:
      'Die Auswahl enthält keine Fläche und keine Kalamität in einem Bestand. Zeichnen Sie den Hieb stattdessen.',
    draw: 'Hieb zeichnen',
  },
  taxNotice: {
    title: 'Ist das Finanzamt informiert?',
    message_one:
      'Bei {{names}} fehlt das Datum der Schadensmeldung. In Deutschland gilt der ermäßigte Steuersatz nur, wenn der Schaden vor der Aufarbeitung gemeldet wird.',
    message_other:
      'Bei {{names}} fehlt jeweils das Datum der Schadensmeldung. In Deutschland gilt der ermäßigte Steuersatz nur, wenn der Schaden vor der Aufarbeitung gemeldet wird.',
    date: 'Dem Finanzamt gemeldet am',
    futureDate: 'Dieses Datum darf nicht in der Zukunft liegen.',
  },
  prices: {
    title: 'Preisliste',
    empty:
      'Noch keine Preise. Ein neuer Vertrag übernimmt die Preise von hier.',
    add: 'Neuer Preis',
    addFor: 'Preis für {{assortment}}',
    fromDamage: 'Erfasster Schaden',
    edit: 'Preis bearbeiten',
    assortment: 'Sortiment',
    assortmentExample: 'Fichte Stammholz B/C 2b+',
    price: 'Nettopreis',
    volume: 'Geschätzte Menge',
    optional: 'Optional',
    noVolume: 'Keine Menge geschätzt',
    total: 'Geschätzter Nettowert',
    copy: 'Kopieren',
    copyTitle: 'Aus anderem Hieb kopieren',
    copyHint:
      'Ergänzt die hier fehlenden Sortimente mit ihren Preisen, aber ohne Mengen.',
    copied_one: '1 Preis kopiert',
    copied_other: '{{count}} Preise kopiert',
    nothingToCopy: 'Alle diese Sortimente stehen schon in der Liste.',
  },
  costs: {
    title: 'Ist-Kosten',
    empty:
      'Noch keine Kosten. Jede erfasste Rechnung fließt in die Kosten je m³ ein.',
    add: 'Kosten erfassen',
    edit: 'Kosten bearbeiten',
    entry: 'Kostenposten',
    date: 'Datum',
    amount: 'Betrag',
    volume: 'Menge',
    volumeHint: '0, wenn schon erfasst',
    note: 'Notiz',
    noteExample: 'Harvester, Rechnung 118',
    totalVolume: 'Menge',
    costPerM3: 'Kosten je m³',
    total: 'Gesamtkosten',
  },
  row: {
    deleteTitle: '„{{name}}“ löschen?',
    deleted: '„{{name}}“ gelöscht',
  },
  eudr: {
    title: 'EU-Entwaldungsverordnung',
    export: 'Geodaten exportieren',
    exportHint: 'GeoJSON für Ihre Erklärung',
    reference: 'Referenznummer',
    noReference: 'Noch nicht eingetragen',
    referenceHint:
      'Aus Ihrer Erklärung im EU-Informationssystem. Neue Verträge zu diesem Hieb übernehmen sie.',
  },
};
