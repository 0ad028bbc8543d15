import { requestApi } from '@standbook/dev/company/account';
import { createSqlJsDriver } from '@standbook/frontend/src/database/testing';
import {
  closeStore,
  createAppStore,
  preferencesChanged,
} from '@standbook/frontend/src/store';
import { screen, waitFor } from '@testing-library/react-native';

import {
  confirmSignOut,
  fillField,
  openPath,
  pressButton,
  renameRegion,
  setUpApp,
  submitSignIn,
  type TestDevice,
  waitForSyncStatus,
} from './support';
import { trackConnections } from './support/trackConnections';

const app = setUpApp();

async function readDeviceToken({ services }: TestDevice): Promise<string> {
  const text = await services.secureStorage.getItem('standbook.session');
  return (JSON.parse(text ?? '') as { token: string }).token;
}

async function expectRegionNameOnServer(name: string): Promise<void> {
  await waitFor(async () =>
    expect(await app.company.pullDocuments('region')).toMatchObject([{ name }]),
  );
}

describe('signing out', () => {
  it('erases the local database when everything has been sent', async () => {
    const { administrator } = app.company;
    const device = await app.openDevice(administrator);
    const deleteDatabase = jest.spyOn(device.services.sqlite, 'deleteDatabase');

    await pressButton('Open menu');
    await confirmSignOut();

    await waitFor(() =>
      expect(deleteDatabase).toHaveBeenCalledWith(
        `standbook-${administrator.userId}.db`,
      ),
    );
  });

  it('revokes the token', async () => {
    const device = await app.openDevice(app.company.administrator);
    const session = {
      apiUrl: app.server.url,
      token: await readDeviceToken(device),
    };

    await pressButton('Open menu');
    await confirmSignOut();

    await waitFor(() =>
      expect(requestApi(session, '/auth/session')).rejects.toMatchObject({
        code: 'UNAUTHENTICATED',
      }),
    );
  });

  it("keeps unsent work for that user's next sign-in", async () => {
    await app.openDevice(app.company.administrator);
    app.setOnline(false);
    await renameRegion('East range');
    await confirmSignOut();

    app.setOnline(true);
    await submitSignIn(app.company.administrator);

    await expectRegionNameOnServer('East range');
  });

  it("hides one user's unsent work from the next user", async () => {
    const forester = await app.company.addMember('forester');
    await app.openDevice(app.company.administrator);
    app.setOnline(false);
    await renameRegion('East range');
    await confirmSignOut();

    app.setOnline(true);
    await submitSignIn(forester);

    await screen.findByLabelText('Map of North range');
    await waitForSyncStatus('synced');
    await expectRegionNameOnServer('North range');
  });
});

describe('a link that is opened while signed out', () => {
  it('continues after sign-in', async () => {
    const [stand] = await app.company.addObjects([{ name: '12 a' }]);
    app.createDevice().launch();
    await screen.findByLabelText('Password');
    openPath(`/objects/${stand.id}`);

    await submitSignIn(app.company.administrator);

    expect(
      await screen.findByRole('heading', { name: '12 a' }),
    ).toBeOnTheScreen();
  });
});

describe('a revoked session', () => {
  async function revokeToken(device: TestDevice): Promise<void> {
    const token = await readDeviceToken(device);
    await requestApi({ apiUrl: app.server.url, token }, '/auth/logout', {});
  }

  async function reconnectUntilRefused(): Promise<void> {
    app.setOnline(true);
    await screen.findByRole('heading', { name: 'Your session has ended' });
  }

  async function signInAgain(): Promise<void> {
    await fillField('Password', app.company.administrator.password);
    await pressButton('Sign in');
  }

  async function revokeSessionWhileTyping(text: string): Promise<TestDevice> {
    const device = await app.openDevice(app.company.administrator, {
      path: '/settings/address',
    });
    await fillField('Address', text);
    await revokeToken(device);
    app.setOnline(false);
    await reconnectUntilRefused();
    return device;
  }

  it('returns to sign-in and sends the unsent work afterwards', async () => {
    const device = await app.openDevice(app.company.administrator);
    await revokeToken(device);
    app.setOnline(false);
    await renameRegion('East range');
    await reconnectUntilRefused();

    await signInAgain();

    await expectRegionNameOnServer('East range');
  });

  it('hides an open form until its user signs in again', async () => {
    await revokeSessionWhileTyping('Mill Lane 4');
    expect(screen.queryByDisplayValue('Mill Lane 4')).toBeNull();

    await signInAgain();

    expect(await screen.findByDisplayValue('Mill Lane 4')).toBeOnTheScreen();
  });

  it('discards an open form when another user signs in', async () => {
    const forester = await app.company.addMember('forester');
    await revokeSessionWhileTyping('Mill Lane 4');

    await pressButton('Use another account');
    await pressButton('Sign out');
    await submitSignIn(forester);

    await screen.findByLabelText('Map of North range');
    expect(
      screen.queryByDisplayValue('Mill Lane 4', {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });

  it('is not restored by a restart', async () => {
    const device = await revokeSessionWhileTyping('Mill Lane 4');
    app.setOnline(false);

    await device.restart();

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });
});

describe('starting the app', () => {
  it('uses the language that was chosen on this device', async () => {
    const device = app.createDevice();
    const store = createAppStore(device.services);
    store.dispatch(preferencesChanged({ language: 'de' }));
    await store.dispatch(closeStore());

    device.launch();

    expect(await screen.findByLabelText('Passwort')).toBeOnTheScreen();
  });

  it('ignores a session that the keychain kept through a reinstall', async () => {
    const device = app.createDevice();
    await device.storeSession(app.company.administrator);
    device.services.sqlite = trackConnections(createSqlJsDriver());

    device.launch();

    await screen.findByLabelText('Password');
    expect(
      await device.services.secureStorage.getItem('standbook.session'),
    ).toBeNull();
  });

  it('waits for a connection when the company is not on the device yet', async () => {
    const device = app.createDevice();
    await device.storeSession(app.company.administrator);
    app.setOnline(false);
    device.launch();
    await screen.findByText(/Your company is not on this device yet/);

    app.setOnline(true);

    expect(
      await screen.findByLabelText('Map of North range'),
    ).toBeOnTheScreen();
  });
});
