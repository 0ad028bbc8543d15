import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from './actions';

/** The shortest edit that the app offers. It leaves the side menu open. */
export async function renameRegion(name: string): Promise<void> {
  await pressButton('Open menu');
  await pressButton('Rename region');
  await fillField('Region name', name);
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Rename region' });
}

/** Expects the side menu to be open. */
export async function confirmSignOut(): Promise<void> {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByLabelText('Password');
}
