export const auth = {
  appName: 'Standbook',
  tagline: 'Your whole forest in one map.\nWith or without a signal.',
  email: 'E-mail',
  emailPlaceholder: 'name@example.com',
  password: 'Password',
  signIn: {
    title: 'Sign in',
    submit: 'Sign in',
    setUp: 'Set up a new company',
    sessionExpired:
      'Your session has ended. Sign in again; your unsent work is kept.',
  },
  setup: {
    title: 'Set up a new company',
    subtitle: 'You become its administrator. Names can be changed later.',
    accountSection: 'Your account',
    name: 'Your name',
    passwordHint: 'At least {{limit}} characters.',
    forestSection: 'Your forest',
    companyName: 'Company',
    operationName: 'First operation',
    operationHint: 'An estate or forest enterprise that you manage.',
    regionName: 'First region',
    regionHint: 'A range within it, with its own map.',
    submit: 'Create company',
  },
};
