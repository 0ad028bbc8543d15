export const members = {
  title: 'Mitglieder',
  memberCount_one: '{{count}} Mitglied',
  memberCount_other: '{{count}} Mitglieder',
  you: '{{name}} (Sie)',
  readOnly: 'Nur Administratoren können Mitglieder einladen und Rollen ändern.',
  offline:
    'Einladen und Entfernen benötigen eine Verbindung. Rollenänderungen werden später gesendet.',
  changeRole: 'Rolle ändern',
  roleChanged: '{{name}} hat eine neue Rolle',
  empty: {
    title: 'Holen Sie Ihr Team dazu',
    message:
      'Laden Sie Förster, Forstwirte und Unternehmer ein. Jeder sieht, was seine Rolle erlaubt.',
  },
  invitation: {
    create: 'Mitglied einladen',
    hint: 'Die Person erhält per E-Mail einen Code, der {{dayCount}} Tage gilt.',
    send: 'Einladung senden',
    resend: 'Erneut senden',
    sent: 'Einladung an {{email}} gesendet',
    count_one: '{{count}} offene Einladung',
    count_other: '{{count}} offene Einladungen',
    validUntil: 'Gültig bis {{date}}',
    expired: 'Abgelaufen am {{date}}',
  },
  withdrawal: {
    action: 'Einladung zurückziehen',
    title: 'Einladung zurückziehen?',
    message: 'Der an {{name}} gesendete Code wird ungültig.',
    confirm: 'Zurückziehen',
    success: 'Einladung zurückgezogen',
  },
  removal: {
    action: 'Mitglied entfernen',
    title: '{{name}} entfernen?',
    message:
      'Der Zugang endet sofort, und noch nicht gesendete Änderungen werden abgelehnt. Bereits Erfasstes bleibt erhalten.',
    confirm: 'Entfernen',
    success: '{{name}} entfernt',
  },
  roles: {
    title: 'Rollen',
    create: 'Neue Rolle',
    builtin: 'Vorgegeben',
    custom: 'Eigene Rollen',
    empty:
      'Noch keine. Legen Sie eine an, oder duplizieren Sie eine vorgegebene Rolle: etwa für Jagdpächter oder Holzkäufer.',
    descriptions: {
      administrator: 'Alles, auch Mitglieder und Einstellungen',
      forester: 'Alle Objekte, Maßnahmen und Verträge',
      fieldWorker: 'Erfasst im Gelände; ohne Flurstücke und Preise',
      contractor: 'Wie Forstwirt, ohne Jagd und Wertholz',
      custom:
        'Liest {{readCount}} und ändert {{updateCount}} von {{totalCount}} Typen',
    },
  },
  role: {
    title: 'Rolle',
    name: 'Name',
    namePlaceholder: 'Zum Beispiel Jagdpächter',
    edit: 'Rolle bearbeiten',
    duplicate: 'Duplizieren',
    basedOn: 'Nach der Vorlage {{name}}',
    saved: '{{name}} gespeichert',
    delete: 'Rolle löschen',
    deleteTitle: '{{name}} löschen?',
    deleted: '{{name}} gelöscht',
    inUse_one:
      '{{count}} Mitglied hat diese Rolle. Geben Sie ihm zuerst eine andere.',
    inUse_other:
      '{{count}} Mitglieder haben diese Rolle. Geben Sie ihnen zuerst eine andere.',
    builtinHint:
      'Vorgegebene Rollen sind fest. Duplizieren Sie diese, um sie anzupassen.',
    administratorHint:
      'Administratoren verwalten auch Mitglieder, Rollen, Reviere und Einstellungen. Ein Duplikat dieser Rolle darf das nicht.',
    missingTitle: 'Diese Rolle gibt es nicht mehr',
    missingMessage:
      'Sie wurde gelöscht oder gehört zu einem anderen Unternehmen.',
  },
  permissions: {
    actions: { r: 'Lesen', c: 'Anlegen', u: 'Ändern', d: 'Löschen' },
    groups: { areas: 'Flächen', points: 'Im Gelände', work: 'Arbeit' },
    workflow: 'Maßnahme',
    contract: 'Vertrag und Preise',
    note: 'Jedes Recht schließt das Lesen ein. Fotos folgen ihrem Objekt, Nutzungsarten und Eigentümer ihrem Flurstück, Pflanzpläne ihrem Bestand. Wer Maßnahmen bearbeitet, darf allem, was er sieht, Fotos hinzufügen. Archivieren zählt als Ändern. Wer Maßnahmen ändern, aber nicht anlegen darf, ändert nur Status und Notizen.',
  },
};
