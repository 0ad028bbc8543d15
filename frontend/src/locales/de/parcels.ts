export const parcels = {
  field: {
    district: 'Gemarkung',
    section: 'Flur',
    number: 'Flurstücksnummer',
    measuredArea: 'Gemessene Fläche',
    officialArea: 'Amtliche Fläche',
    notes: 'Notizen',
  },
  cadastre: {
    title: 'Kataster',
    incomplete:
      'Ergänzen Sie Gemarkung und Nummer, damit die Flurstückssuche es findet.',
  },
  owner: {
    title: 'Eigentümer',
    empty: 'Erfassen Sie, wem es gehört.',
    add: 'Eigentümer hinzufügen',
    edit: 'Eigentümer bearbeiten',
    name: 'Name',
    share: 'Anteil',
    removed: '{{name}} entfernt',
  },
  landUse: {
    title: 'Nutzung',
    empty: 'Erfassen Sie, wie das Flurstück genutzt wird.',
    unit: 'Einheit',
    add: 'Nutzung',
    addTitle: 'Nutzung hinzufügen',
    changeType: 'Nutzungsart ändern',
    amountOf: 'Umfang von {{typeName}}',
    actionsFor: 'Aktionen für {{typeName}}',
    locked: '{{typeName}} ist gesperrt',
    unsaved: 'Nicht gespeichert',
    unassigned: 'Nicht zugeordnet',
    discard: 'Änderungen verwerfen',
    saved: 'Nutzungen gespeichert',
  },
  search: {
    title: 'Flurstückssuche',
    districtPlaceholder: 'Name oder Nummer',
    numberPlaceholder: 'z. B. 12/4',
    optional: 'Optional',
    suggestions: 'Vorgeschlagene Gemarkungen',
    districtRequired: 'Geben Sie die Gemarkung ein.',
    numberRequired: 'Geben Sie die Nummer ein.',
    hintTitle: 'Genau ein Flurstück finden',
    hintMessage:
      'Geben Sie Gemarkung und Nummer ein oder fügen Sie das 20-stellige Flurstückskennzeichen ein.',
    notFoundTitle: 'Kein Flurstück gefunden',
    notFoundMessage:
      'Gemarkung und Nummer müssen vollständig stimmen: 12 findet nicht 12/4.',
    emptyTitle: 'Noch keine Flurstücke',
    emptyMessage:
      'Zeichnen Sie ein Flurstück auf der Karte oder importieren Sie Ihre Katasterdaten.',
    openMap: 'Karte öffnen',
    foundIn: 'Gefunden in {{regionName}}',
    open: 'Öffnen',
    showOnMap: 'Zur Karte',
    duplicates:
      '{{count}} Flurstücke haben dieselbe Gemarkung, Flur und Nummer.',
    section: {
      question: 'Welche Flur?',
      option: 'Flur {{value}}',
      none: 'Ohne Flur',
    },
    districtCode: {
      question: 'Welche Gemarkung?',
      option: 'Gemarkungsnummer {{value}}',
      none: 'Ohne Gemarkungsnummer',
    },
    missingRegions_one:
      '{{names}} ist nicht auf diesem Gerät und wird nicht durchsucht.',
    missingRegions_other:
      '{{names}} sind nicht auf diesem Gerät und werden nicht durchsucht.',
    download: 'Herunterladen',
    downloadQueued: 'Der Download läuft, sobald Sie online sind',
  },
};
