export const shell = {
  openMap: 'Zur Karte',
  review: 'Ansehen',
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Alles Gespeicherte ist weiterhin auf diesem Gerät. Bitte versuchen Sie es erneut.',
  },
  notFound: {
    title: 'Diese Seite gibt es nicht',
    message: 'Der Link ist möglicherweise unvollständig oder veraltet.',
  },
  workspace: {
    loading: 'Ihr Unternehmen wird geladen…',
    showUnsentWork: 'Nicht gesendete Änderungen',
    signOut: 'Abmelden',
    offline: {
      title: 'Benötigt eine Verbindung',
      message:
        'Ihr Unternehmen ist noch nicht auf diesem Gerät. Es wird geladen, sobald Sie online sind. Danach geht es auch ohne Empfang.',
    },
    error: {
      title: 'Ihr Unternehmen konnte nicht geladen werden',
      message:
        'Der Server hat ein Problem. Versuchen Sie es in einigen Minuten erneut.',
    },
    storageFull: {
      title: 'Ihr Unternehmen konnte nicht gespeichert werden',
      message:
        'Geben Sie auf diesem Gerät Speicher frei und versuchen Sie es erneut.',
    },
    noCompany: {
      title: 'Sie gehören zu keinem Unternehmen',
      message:
        'Bitten Sie einen Administrator Ihres Unternehmens um eine Einladung.',
    },
  },
};
