import type { Credentials } from '@standbook/dev/company/account';
import type { LocationPermission } from '@standbook/frontend/src/platform';

import { openPath, waitForSyncStatus } from './actions';
import { createTestServices } from './createTestServices';
import { type ServerFixture, setUpServer } from './setUpServer';
import { TestDevice } from './TestDevice';

interface OpenDeviceOptions {
  path?: string;
  locationPermission?: LocationPermission;
}

export interface AppFixture extends ServerFixture {
  /** Returns a device on which the app has never run. */
  createDevice(locationPermission?: LocationPermission): TestDevice;
  /** Launches the app signed in as `account`, and waits for the first sync. */
  openDevice(
    account: Credentials,
    options?: OpenDeviceOptions,
  ): Promise<TestDevice>;
  setOnline(isOnline: boolean): void;
}

/** Runs the real routes, store and sync client with stand-ins for the device. */
export function setUpApp(): AppFixture {
  const fixture = setUpServer();
  const devices: TestDevice[] = [];

  afterEach(async () => {
    for (const device of devices.splice(0)) {
      await device.quit();
      expect(device.services.crashReporter.errors).toEqual([]);
    }
  });

  function createDevice(locationPermission?: LocationPermission): TestDevice {
    const device = new TestDevice(
      createTestServices(fixture.server.url, locationPermission),
    );
    devices.push(device);
    return device;
  }

  async function openDevice(
    account: Credentials,
    { path, locationPermission }: OpenDeviceOptions = {},
  ): Promise<TestDevice> {
    const device = createDevice(locationPermission);
    await device.storeSession(account);
    device.launch();
    await waitForSyncStatus('synced');
    if (path) {
      openPath(path);
    }
    return device;
  }

  function setOnline(isOnline: boolean): void {
    fixture.server.setFaults({ isOffline: !isOnline });
    devices.forEach(({ services }) =>
      services.connectivity.setConnected(isOnline),
    );
  }

  return Object.assign(fixture, { createDevice, openDevice, setOnline });
}
