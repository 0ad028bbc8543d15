export const photos = {
  title: 'Fotos',
  camera: 'Foto aufnehmen',
  library: 'Aus der Galerie wählen',
  remove: 'Foto {{number}} entfernen',
  added_one: 'Foto hinzugefügt',
  added_other: '{{count}} Fotos hinzugefügt',
  cameraDenied: 'Standbook darf die Kamera nicht verwenden.',
  openSettings: 'Einstellungen',
  position: 'Foto {{number}} von {{total}}',
  missing: 'Nicht auf dem Gerät',
  missingMessage:
    'Das Foto wird geladen, sobald es hochgeladen ist und Sie eine Verbindung haben.',
  retry: 'Neu laden',
  retryLabel: '{{label}} ist nicht auf dem Gerät. Neu laden',
  emptyTitle: 'Keine Fotos',
  emptyMessage:
    'Nehmen Sie auf der Seite des Objekts eines auf. Das geht auch ohne Empfang.',
  previous: 'Vorheriges',
  next: 'Nächstes',
  share: 'Teilen',
  deleteTitle: 'Dieses Foto löschen?',
  deleted: 'Foto gelöscht',
};
