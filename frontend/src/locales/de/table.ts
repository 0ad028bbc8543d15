export const table = {
  title: 'Datentabelle',
  search: 'Nach Name suchen',
  objectCount_one: '{{formattedCount}} Objekt',
  objectCount_other: '{{formattedCount}} Objekte',
  activeArea: '{{area}} aktiv',
  sort: {
    title: 'Sortieren',
    nameAscending: 'Name, A bis Z',
    nameDescending: 'Name, Z bis A',
    areaDescending: 'Größte zuerst',
    updatedDescending: 'Zuletzt geänderte zuerst',
  },
  selection: {
    start: 'Objekte auswählen',
    count: '{{formattedCount}} ausgewählt',
    hint: 'Zeilen antippen',
    selectAll: 'Alle auswählen',
    showOnMap: 'Auf der Karte zeigen',
  },
  empty: {
    title: 'Noch keine Objekte',
    message:
      'Zeichnen Sie Ihren ersten Bestand auf der Karte, dann erscheint er hier.',
    openMap: 'Karte öffnen',
  },
  noMatch: {
    title: 'Keine Treffer',
    message: 'Versuchen Sie einen anderen Namen oder ändern Sie die Filter.',
    reset: 'Suche und Filter zurücksetzen',
  },
};
