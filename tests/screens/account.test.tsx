import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, setUpApp } from './support';

const app = setUpApp();

beforeEach(() =>
  app.openDevice(app.company.administrator, { path: '/settings/account' }),
);

it('changes the language offline, and says that mails keep theirs', async () => {
  app.setOnline(false);

  fireEvent.press(await screen.findByRole('radio', { name: 'Deutsch' }));

  expect(await screen.findByText('Mein Konto')).toBeOnTheScreen();
  expect(await screen.findByText(/^Um auch E-Mails/)).toBeOnTheScreen();
});

it('tells the last administrator why they cannot leave', async () => {
  await pressButton('Leave company');

  expect(
    await screen.findByText(/^You are the only administrator of /),
  ).toBeOnTheScreen();
});
