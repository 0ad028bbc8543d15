import { screen } from '@testing-library/react-native';
import { fillField, pressButton, setUpApp, submitSignIn } from './support';

const app = setUpApp();

describe('sign-in', () => {
  it('says that the password is wrong and keeps the address', async () => {
    const { email } = app.company.administrator;
    app.createDevice().launch();

    await submitSignIn({ email, password: 'not the password' });

    expect(
      await screen.findByText('The e-mail address or password is not right.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  });

  it('asks for a connection when the server is unreachable', async () => {
    app.createDevice().launch();
    app.setOnline(false);

    await submitSignIn(app.company.administrator);

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  });
});

describe('account setup', () => {
  it('says that an address is already registered', async () => {
    app.createDevice().launch();
    await pressButton('Set up a new company');
    await fillField('Your name', 'Marta Holzer');
    await fillField('E-mail', app.company.administrator.email);
    await fillField('Password', 'correct horse battery');
    await fillField('Company', 'Mühlau Forestry');
    await fillField('First operation', 'Valley estate');
    await fillField('First region', 'River woods');

    await pressButton('Create company');

    expect(
      await screen.findByText(
        'This address already has an account. Sign in instead.',
      ),
    ).toBeOnTheScreen();
  });

  it('names the operation after the company', async () => {
    app.createDevice().launch();
    await pressButton('Set up a new company');

    await fillField('Company', 'Mühlau');
    await fillField('Company', 'Mühlau Forestry');

    expect(screen.getByLabelText('First operation')).toHaveDisplayValue(
      'Mühlau Forestry',
    );
  });

  it('keeps an operation name that the user typed', async () => {
    app.createDevice().launch();
    await pressButton('Set up a new company');
    await fillField('First operation', 'Valley estate');

    await fillField('Company', 'Mühlau Forestry');

    expect(screen.getByLabelText('First operation')).toHaveDisplayValue(
      'Valley estate',
    );
  });

  it('asks before discarding what was typed', async () => {
    app.createDevice().launch();
    await pressButton('Set up a new company');
    await fillField('Your name', 'Marta Holzer');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
