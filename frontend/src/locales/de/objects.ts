export const objects = {
  summary: {
    age_one: '{{count}} Jahr',
    age_other: '{{count}} Jahre',
    found: 'entdeckt {{date}}',
    section: 'Flur {{section}}',
    restricted: 'eingeschränkt',
    archived: 'archiviert',
    deleted: 'gelöscht',
  },
  field: {
    name: 'Name',
    activeForest: 'Aktive Waldfläche',
    geometry: 'Umriss',
    position: 'Position',
    parentId: 'Liegt in',
    extraDetails: 'Zusätzliche Angaben',
  },
  figure: {
    area: 'Fläche',
    perimeter: 'Umfang',
    length: 'Länge',
    age: 'Alter',
    latitude: 'Breitengrad',
    longitude: 'Längengrad',
  },
  restriction: {
    title: '{{name}} ist eingeschränkt',
    inside:
      'Das Objekt liegt in {{areaName}}, das keine aktive Waldfläche ist. Dort sind nur Grenzkontrollen, Aufnahmen und die Pflege jagdlicher Einrichtungen erlaubt.',
    itself:
      'Das ist keine aktive Waldfläche. Hier sind nur Grenzkontrollen, Aufnahmen und die Pflege jagdlicher Einrichtungen erlaubt.',
    openArea: '{{areaName}} öffnen',
    previewTitle_zero: 'Diese Fläche wird eingeschränkt',
    previewTitle_one: 'Diese Fläche und {{count}} Objekt werden eingeschränkt',
    previewTitle_other:
      'Diese Fläche und {{count}} Objekte werden eingeschränkt',
    previewMessage:
      'Dort sind nur Grenzkontrollen, Aufnahmen und die Pflege jagdlicher Einrichtungen erlaubt.',
    roadHint:
      'Für einen Weg passt oft ein Waldweg als Linie besser: Er schränkt nichts ein.',
  },
  action: {
    deleteTitle_one: '{{name}} löschen?',
    deleteTitle_other: '{{formattedCount}} Objekte löschen?',
    deleteMessage_one:
      'Sie können das Objekt in der Datentabelle wiederherstellen.',
    deleteMessage_other:
      '{{names}}. Sie können sie in der Datentabelle wiederherstellen.',
    deleted_one: '{{name}} gelöscht',
    deleted_other: '{{formattedCount}} Objekte gelöscht',
    archive: 'Archivieren',
    archiveTitle_one: '{{name}} archivieren?',
    archiveTitle_other: '{{formattedCount}} Objekte archivieren?',
    archiveMessage_one:
      'Das Objekt verschwindet von der Karte und bleibt in der Datentabelle unter Archiviert.',
    archiveMessage_other:
      '{{names}}. Sie verschwinden von der Karte und bleiben in der Datentabelle unter Archiviert.',
    archived_one: '{{name}} archiviert',
    archived_other: '{{formattedCount}} Objekte archiviert',
    restored_one: '{{name}} wiederhergestellt',
    restored_other: '{{formattedCount}} Objekte wiederhergestellt',
    contentsStay: 'Objekte darin bleiben, wo sie sind.',
    nameList: '{{names}} und {{formattedCount}} weitere',
    editOutline: 'Umriss bearbeiten',
    editLine: 'Verlauf bearbeiten',
    move: 'Verschieben',
    history: 'Historie',
  },
  detail: {
    title: 'Objekt',
    missingTitle: 'Dieses Objekt ist nicht auf dem Gerät',
    missingMessage:
      'Vielleicht wird seine Region noch geladen, oder Ihre Rolle darf es nicht sehen.',
    deletedTitle: 'Gelöscht',
    deletedMessage:
      'Stellen Sie das Objekt wieder her, um es mit Angaben und Fotos auf die Karte zurückzuholen.',
    archivedTitle: 'Archiviert',
    archivedMessage:
      'Das Objekt ist auf der Karte ausgeblendet und zählt nicht zur aktiven Waldfläche.',
    details: 'Angaben',
    noDetails:
      'Noch nichts erfasst. Tippen Sie auf Bearbeiten, um Angaben zu ergänzen.',
    shareUnspecified: 'Ohne Angabe',
    children: 'Enthält',
    showMore: 'Mehr anzeigen',
    createdBy: 'Angelegt von {{author}}',
    lastChange: 'Zuletzt geändert am {{time}} von {{author}}',
    formerMember: 'Ehemaliges Mitglied',
    server: 'Standbook',
  },
  form: {
    title: '{{name}} bearbeiten',
    moreDetails: 'Weitere Angaben',
    invalidShares: 'Noch nicht gespeichert. Prüfen Sie die Baumartenanteile.',
    addSpecies: 'Baumart hinzufügen',
    removeSpecies: '{{species}} entfernen',
    shareOf: 'Anteil {{species}}',
    shareHint: 'Lassen Sie einen Anteil leer, wenn Sie ihn nicht kennen.',
    sharesExceed: 'Die Anteile ergeben {{sum}}, mehr als 100\u00a0%.',
    ageHint_one: '{{count}} Jahr alt',
    ageHint_other: '{{count}} Jahre alt',
    activeForestHint: 'Zählt zur Lizenz und erlaubt alle Maßnahmen.',
    conflictTitle: 'Inzwischen geändert',
    conflictMessage:
      '{{author}} hat inzwischen geändert:\n{{fields}}\nDiese Fassung bleibt in der Historie.',
    conflictConfirm: 'Meine speichern',
    emptyValue: 'leer',
  },
};
