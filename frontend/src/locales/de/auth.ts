export const auth = {
  appName: 'Standbook',
  tagline: 'Ihr ganzer Wald auf einer Karte.\nMit oder ohne Empfang.',
  email: 'E-Mail',
  emailPlaceholder: 'name@example.com',
  password: 'Passwort',
  signIn: {
    title: 'Anmelden',
    submit: 'Anmelden',
    setUp: 'Neues Unternehmen anlegen',
    sessionExpired:
      'Ihre Sitzung ist beendet. Melden Sie sich neu an; nicht Gesendetes bleibt erhalten.',
  },
  setup: {
    title: 'Neues Unternehmen anlegen',
    subtitle: 'Sie werden Administrator. Namen lassen sich später ändern.',
    accountSection: 'Ihr Konto',
    name: 'Ihr Name',
    passwordHint: 'Mindestens {{limit}} Zeichen.',
    forestSection: 'Ihr Wald',
    companyName: 'Unternehmen',
    operationName: 'Erster Betrieb',
    operationHint: 'Ein Forstbetrieb, den Sie bewirtschaften.',
    regionName: 'Erstes Revier',
    regionHint: 'Ein Teil des Betriebs mit eigener Karte.',
    submit: 'Unternehmen anlegen',
  },
};
