export const menu = {
  title: 'Seitenmenü',
  close: 'Menü schließen',
  links: {
    map: 'Karte',
    table: 'Datentabelle',
    workflows: 'Maßnahmen',
    parcelSearch: 'Flurstückssuche',
    reports: 'Berichte',
    settings: 'Einstellungen',
    help: 'Hilfe & Support',
  },
  tier: { free: 'Free', pro: 'Pro' },
  actionsFor: 'Aktionen für {{name}}',
  current: 'Aktuell',
  removeTitle: '{{name}} entfernen?',
  removed: '{{name}} entfernt',
  added: '{{name}} hinzugefügt',
  company: {
    label: 'Unternehmen',
    name: 'Name des Unternehmens',
    rename: 'Unternehmen umbenennen',
    switch: 'Unternehmen wechseln',
    hint: 'Mit einer Einladung treten Sie einem weiteren Unternehmen bei.',
  },
  operation: {
    label: 'Betrieb',
    name: 'Name des Betriebs',
    rename: 'Betrieb umbenennen',
    switch: 'Betrieb wechseln',
    add: 'Betrieb hinzufügen',
    firstRegionName: 'Name des ersten Reviers',
    remove: 'Betrieb entfernen',
    removeHint: 'Nur wenn seine Reviere leer sind',
    removeMessage:
      'Der Betrieb und seine leeren Reviere werden für alle im Unternehmen entfernt.',
    regionCount_one: '{{count}} Revier',
    regionCount_other: '{{count}} Reviere',
  },
  region: {
    label: 'Revier',
    name: 'Name des Reviers',
    rename: 'Revier umbenennen',
    switch: 'Revier wechseln',
    add: 'Revier hinzufügen',
    remove: 'Revier entfernen',
    removeHint: 'Nur wenn es leer ist',
    removeMessage: 'Das leere Revier wird für alle im Unternehmen entfernt.',
    notEmpty:
      '{{name}} enthält noch Objekte. Nur ein leeres Revier kann entfernt werden.',
    downloadFirst:
      'Laden Sie {{name}} zuerst herunter, damit es auf Objekte geprüft werden kann.',
  },
  download: {
    complete: 'Auf diesem Gerät',
    running: 'Wird geladen · {{total}} empfangen',
    waiting: 'Wird geladen, sobald Sie online sind',
    absent: 'Nicht auf diesem Gerät',
    start: 'Herunterladen',
    startHint: 'Ohne Empfang in diesem Revier arbeiten',
    startAll: 'Alle Reviere herunterladen',
    remove: 'Download entfernen',
    removeHint: 'Gibt Speicher frei. Das Revier bleibt auf dem Server.',
    removeTitle: '{{name}} von diesem Gerät entfernen?',
    removeMessage: 'Um es wieder zu öffnen, brauchen Sie eine Verbindung.',
    removed: '{{name}} von diesem Gerät entfernt',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Alles wurde gesendet. Ihre Daten werden von diesem Gerät entfernt und bei der nächsten Anmeldung neu geladen.',
    openForms:
      'Nicht gespeicherte Eingaben in einem offenen Formular werden verworfen.',
    drafts_one:
      '{{count}} Entwurf ist unfertig. Er bleibt auf diesem Gerät, bis Sie sich hier wieder anmelden.',
    drafts_other:
      '{{count}} Entwürfe sind unfertig. Sie bleiben auf diesem Gerät, bis Sie sich hier wieder anmelden.',
    unsent_one:
      '{{count}} Änderung wurde nicht gesendet. Sie bleibt auf diesem Gerät, bis Sie sich hier wieder anmelden.',
    unsent_other:
      '{{count}} Änderungen wurden nicht gesendet. Sie bleiben auf diesem Gerät, bis Sie sich hier wieder anmelden.',
  },
};
