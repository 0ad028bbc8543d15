export const account = {
  title: 'Mein Konto',
  preferencesSection: 'Auf diesem Gerät',
  roleHint: 'Ansehen, was Ihre Rolle erlaubt',
  name: {
    title: 'Namen ändern',
    label: 'Ihr Name',
    hint: 'Kollegen sehen ihn bei allem, was Sie erfassen.',
  },
  password: {
    title: 'Passwort ändern',
    current: 'Aktuelles Passwort',
    otherDevices:
      'Ihre anderen Geräte werden abgemeldet. Nicht Gesendetes bleibt dort bis zur nächsten Anmeldung erhalten.',
  },
  language: {
    label: 'Sprache',
    system: 'System',
    en: 'English',
    de: 'Deutsch',
    mailsUnchanged:
      'Um auch E-Mails in dieser Sprache zu erhalten, wählen Sie sie online noch einmal.',
  },
  theme: {
    label: 'Darstellung',
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  leave: {
    action: 'Unternehmen verlassen',
    title: '{{name}} verlassen?',
    message:
      'Die Daten werden von diesem Gerät entfernt; was Sie erfasst haben, bleibt beim Unternehmen. Für die Rückkehr brauchen Sie eine neue Einladung.',
    success: 'Sie haben {{name}} verlassen',
  },
  deletion: {
    title: 'Mein Konto löschen',
    consequences: 'Was passiert',
    account: {
      title: 'Ihr Konto wird gelöscht',
      message:
        'Sie verlassen alle Unternehmen. Eines, dessen einziges Mitglied Sie sind, kann niemand mehr öffnen.',
    },
    records: {
      title: 'Forstdaten bleiben',
      message:
        'Was Sie erfasst haben, gehört dem Unternehmen und nennt Sie nicht mehr als Urheber. Unterschriebene Verträge bleiben unverändert.',
    },
    device: {
      title: 'Dieses Gerät wird geleert',
      message: 'Entwürfe und abgelehnte Änderungen gehen verloren.',
    },
    passwordHint: 'Damit bestätigen Sie, dass Sie es sind.',
    confirmTitle: 'Konto löschen?',
    confirmMessage: 'Das Konto {{email}} lässt sich nicht wiederherstellen.',
    confirm: 'Endgültig löschen',
    success: 'Ihr Konto wurde gelöscht',
  },
};
