// Loaded now, because the route context registers Jest hooks when it is imported.
import '@standbook/frontend/src/App';

import type { Position } from '@standbook/domain';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { setItemAsync } from 'expo-secure-store';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppRegistry } from 'react-native';

import {
  fillField,
  pressButton,
  submitSignIn,
  waitForSyncStatus,
} from '../screens/support/actions';
import { setUpServer } from '../screens/support/setUpServer';
import type * as Mocks from './nativeLibraryMocks';

function mockLibrary(name: keyof typeof Mocks): object {
  return jest.requireActual<typeof Mocks>('./nativeLibraryMocks')[name];
}

jest.mock('expo-crypto', () => mockLibrary('expoCrypto'));
jest.mock('expo-haptics', () => mockLibrary('expoHaptics'));
jest.mock('expo-location', () => mockLibrary('expoLocation'));
jest.mock('expo-network', () => mockLibrary('expoNetwork'));
jest.mock('expo-secure-store', () => mockLibrary('expoSecureStore'));
jest.mock('expo-splash-screen', () => mockLibrary('expoSplashScreen'));
jest.mock('expo-sqlite', () => mockLibrary('expoSqlite'));
jest.mock('react-native-maps', () => mockLibrary('reactNativeMaps'));
// These need their native module when imported, and this flow never calls them.
jest.mock('expo-media-library', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-webview', () => ({}));

// At 48° N, 0.001° spans 74.6 m east and 111.2 m north: 0.83 ha.
const CORNERS: Position[] = [
  [11, 48],
  [11.001, 48],
  [11.001, 48.001],
  [11, 48.001],
];

const app = setUpServer();

function launchPhoneEntry(): void {
  process.env.EXPO_PUBLIC_API_URL = app.server.url;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('@standbook/frontend/index');
  const RootComponent = registerComponent.mock.lastCall?.[1]();
  if (!RootComponent) {
    throw new Error('frontend/index.tsx registered no root component.');
  }
  render(<RootComponent />);
}

async function tapMap([longitude, latitude]: Position): Promise<void> {
  fireEvent.press(await screen.findByTestId('google-map'), {
    nativeEvent: { coordinate: { longitude, latitude } },
  });
}

it('signs in, draws a stand and saves it through the native adapters', async () => {
  launchPhoneEntry();
  await submitSignIn(app.company.administrator);
  await waitForSyncStatus('synced');

  await pressButton('Add an object');
  await pressButton('Stand');
  await screen.findByRole('button', { name: 'Add point' });
  for (const corner of CORNERS) {
    await tapMap(corner);
  }
  await pressButton('Save');
  await fillField('Name', 'Eichhalde 4 a');
  await pressButton('Save');

  await screen.findByText('Eichhalde 4 a saved');
  await waitFor(async () =>
    expect(await app.company.pullDocuments('geoObject')).toMatchObject([
      { type: 'stand', name: 'Eichhalde 4 a', areaHa: 0.83 },
    ]),
  );
  await waitFor(() =>
    expect(screen.getAllByTestId('google-polygon')).not.toHaveLength(0),
  );
  expect(screen.getByTestId('google-map')).toHaveProp('provider', 'google');
  expect(hideSplashScreen).toHaveBeenCalled();
  expect(setItemAsync).toHaveBeenCalledTimes(1);
  expect(impactAsync).toHaveBeenCalledTimes(CORNERS.length);
});
