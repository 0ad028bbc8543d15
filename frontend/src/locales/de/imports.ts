export const imports = {
  title: 'Import',
  open: 'Importieren',
  continue: 'Weiter',
  step: 'Schritt {{number}} von {{total}}',
  featureCount_one: '1 Eintrag',
  featureCount_other: '{{formattedCount}} Einträge',
  geometry: {
    area: 'Flächen',
    line: 'Linien',
    point: 'Punkte',
  },
  file: {
    destination: 'Ziel: {{region}}',
    heading: 'Eigene Geodaten übernehmen',
    message:
      'Bestände, Flurstücke, Wege oder Bäume aus Forsteinrichtung, Kataster oder GPS-Gerät. Sie prüfen alles, bevor es gespeichert wird.',
    hint: 'Wählen Sie die Dateien eines Shapefiles zusammen oder als ZIP. Bis 100 MB.',
    choose: 'Dateien wählen',
    uploading: 'Wird hochgeladen…',
    reading: 'Datei wird gelesen…',
    failed: 'Es wurde nichts importiert',
    offline:
      'Dateien werden auf dem Server gelesen. Importieren Sie, sobald Sie wieder Empfang haben.',
  },
  earlier: {
    title: 'Frühere Importe',
    failed: 'Frühere Importe konnten nicht geladen werden.',
  },
  status: {
    draft: 'Nicht gestartet',
    running: 'Läuft',
    finished: 'Importiert',
    failed: 'Abgebrochen',
    undoing: 'Rücknahme läuft',
    undone: 'Zurückgenommen',
  },
  crs: {
    title: 'Koordinatensystem',
    message:
      'Die Datei nennt ihr Koordinatensystem nicht. Diese passen zu den Zahlen; der nächste Schritt zeigt das Ergebnis auf der Karte.',
    noSuggestion:
      'Die Datei nennt ihr Koordinatensystem nicht, und kein gängiges passt. Fragen Sie den Ersteller nach dem EPSG-Code.',
    likeliest: '{{name}} (wahrscheinlich)',
    position: 'Bei {{position}}',
    code: 'EPSG-Code',
    codeHint: 'Für ein anderes System geben Sie dessen Code ein.',
  },
  encoding: {
    title: 'Zeichensatz',
    message:
      'Die Datei nennt nicht, wie sie Zeichen wie ä oder ł schreibt. Wählen Sie ihre Herkunft; die Texte sehen Sie bei der Zuordnung.',
    'windows-1252': {
      title: 'Westeuropäisch',
      description: 'Deutsch, Französisch, Englisch (Windows-1252)',
    },
    'windows-1250': {
      title: 'Mitteleuropäisch',
      description: 'Polnisch, Tschechisch, Ungarisch (Windows-1250)',
    },
    'utf-16le': {
      title: 'Unicode-Text',
      description: 'In Excel als „Unicode-Text“ gespeichert (UTF-16)',
    },
  },
  preview: {
    title: 'Vorschau',
    layer: 'Ebene',
    mapLabel: 'Karte von {{layer}}',
    sample: 'Die Karte zeigt eine Auswahl der Einträge.',
    content: 'In der Datei',
    empty: 'Ohne brauchbare Lage',
    center: 'Mitte',
  },
  mapping: {
    title: 'Zuordnung',
    remembered: 'Aus Ihrem letzten Import mit diesen Spalten übernommen.',
    type: 'Objektart',
    typeColumn: 'Objektart richtet sich nach',
    fixedType: 'Keiner Spalte: feste Objektart',
    allFeatures: 'Alle',
    blankValue: 'Mit leerem Wert',
    leaveOut: 'Auslassen',
    closesLines: 'Geschlossene Linien als Flächen',
    closedLineCount_one: '1 Linie ist geschlossen',
    closedLineCount_other: '{{formattedCount}} Linien sind geschlossen',
    columns: 'Spalten',
    columnsHint: 'Spalten ohne Attribut bleiben als weitere Angaben am Objekt.',
    columnsHintWithoutName:
      'Spalten ohne Attribut bleiben als weitere Angaben am Objekt. Namen werden erzeugt, wenn Sie keine Spalte dafür wählen.',
    referenceYearHint:
      'Das Jahr, in dem die Bestände das Alter aus der Datei hatten.',
    matching: 'Schon vorhandene Objekte',
    idColumn: 'Erkennen an',
    idColumnHint:
      'Eine ID-Spalte findet auch Objekte, deren Umriss sich geändert hat.',
    byGeometry: 'Gleicher Geometrie',
    update: 'Aktualisieren',
    onMatch: {
      update: 'Die Werte der Datei ersetzen die bisherigen',
      skip: 'Sie bleiben, wie sie sind',
    },
    forbidden:
      'Sie dürfen nicht anlegen oder ändern: {{types}}. Lassen Sie diese aus oder wählen Sie eine andere Objektart.',
  },
  targets: {
    extraDetail: 'Weitere Angabe',
    ignore: 'Nicht importieren',
    name: 'Name',
    age: 'Alter',
    referenceYear: 'Stichjahr des Alters',
    speciesPercent: 'Baumartenanteil in Prozent',
    speciesTenths: 'Baumartenanteil in Zehnteln',
    numerator: 'Flurstückszähler',
    denominator: 'Flurstücksnenner',
    landUses: 'Nutzungsarten',
    activeForest: 'Aktive Waldfläche',
    archived: 'Archiviert',
    extraDetailsJson: 'Weitere Angaben aus einem Export',
  },
  codes: {
    open_one: '1 Kürzel prüfen',
    open_other: '{{formattedCount}} Kürzel prüfen',
    unknown: '{{formattedCount}} unbekannt',
    title: 'Kürzel in {{column}}',
    hint: 'Unbekannte Kürzel bleiben als weitere Angabe erhalten.',
  },
  review: {
    title: 'Prüfen',
    checking: 'Alle Einträge werden geprüft…',
    start_one: '1 Objekt importieren',
    start_other: '{{formattedCount}} Objekte importieren',
    nothingTitle: 'Nichts zu importieren',
    nothingMessage: 'Diese Datei ergänzt und ändert kein Objekt.',
  },
  activeArea: {
    title: 'Aktive Waldfläche',
    unchanged: 'Unverändert',
    totals:
      'Von {{before}} auf {{after}} für Ihr Unternehmen. Nach dieser Fläche richtet sich die Lizenz.',
  },
  account: {
    forecast: {
      storedCount: 'Neu',
      updatedCount: 'Zu ändern',
      skippedCount: 'Entfallen',
    },
    result: {
      storedCount: 'Angelegt',
      updatedCount: 'Geändert',
      skippedCount: 'Entfallen',
    },
    content: 'Neue Objekte',
    landUses: 'Nutzungsarten',
    reasons: 'Warum Einträge entfallen',
    featureNumbers: 'Nr. {{numbers}} in der Datei',
    unread_one:
      '1 Wert passt nicht zu seinem Attribut und bleibt als weitere Angabe erhalten.',
    unread_other:
      '{{formattedCount}} Werte passen nicht zu ihrem Attribut und bleiben als weitere Angaben erhalten.',
  },
  reasons: {
    noGeometry: 'Keine Geometrie',
    invalidCoordinates: 'Unlesbare Koordinaten',
    excluded: 'In der Zuordnung ausgelassen',
    duplicate: 'Doppelt in der Datei',
    unchanged: 'Schon vorhanden, unverändert',
    alreadyPresent: 'Schon vorhanden',
    rejected: 'Abgelehnt',
  },
  result: {
    running: 'Import läuft…',
    undoing: 'Import wird zurückgenommen…',
    progress:
      '{{done}} von {{total}}. Sie können die Seite verlassen; der Server arbeitet weiter.',
    finished: 'Import abgeschlossen',
    failed: 'Der Import wurde abgebrochen',
    failedHint:
      'Das Gespeicherte bleibt. Importieren Sie die Datei erneut, um den Rest zu ergänzen.',
    undone: 'Import zurückgenommen',
    reverted_one: '1 Objekt wurde entfernt oder zurückgesetzt.',
    reverted_other:
      '{{formattedCount}} Objekte wurden entfernt oder zurückgesetzt.',
    kept_one:
      '1 Objekt bleibt, weil es seither bearbeitet wurde oder einen Vertrag hat.',
    kept_other:
      '{{formattedCount}} Objekte bleiben, weil sie seither bearbeitet wurden oder einen Vertrag haben.',
    originalAccount: 'Was der Import bewirkt hatte',
    showOnMap: 'Zur Karte',
  },
  undo: {
    title_one: 'Import von 1 Objekt zurücknehmen?',
    title_other: 'Import von {{formattedCount}} Objekten zurücknehmen?',
    message:
      'Seine neuen Objekte werden gelöscht, geänderte erhalten ihre früheren Werte zurück. Seither bearbeitete Objekte bleiben unverändert.',
    action: 'Zurücknehmen',
  },
};
