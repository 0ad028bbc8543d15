import type { Credentials } from '@standbook/dev/company/account';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

/** Waits until the button is enabled, then presses the topmost one of that name. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', {
    name,
    disabled: false,
  });
  buttons.slice(-1).forEach((button) => fireEvent.press(button));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignIn({
  email,
  password,
}: Credentials): Promise<void> {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export function openPath(path: string): void {
  act(() => router.navigate(path));
}

/** Reads the sync banner, which stays mounted below other screens. */
export async function waitForSyncStatus(
  kind: 'synced' | 'offline' | 'error',
): Promise<void> {
  await screen.findAllByTestId(`sync-status-${kind}`, {
    includeHiddenElements: true,
  });
}
