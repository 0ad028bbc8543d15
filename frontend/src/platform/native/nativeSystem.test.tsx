import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import { waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener } from 'expo-network';

import { nativeConnectivity } from './nativeConnectivity';
import { createNativeCrashReporter } from './nativeCrashReporter';
import { createNativeHaptics } from './nativeHaptics';
import { createNativeKeepAwake } from './nativeKeepAwake';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const crashReporter = { reportError: jest.fn() };

beforeEach(() => jest.clearAllMocks());

describe('createNativeCrashReporter', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

  it('installs the crash handlers at start', () => {
    createNativeCrashReporter(true);

    expect(getCrashlytics).toHaveBeenCalledTimes(1);
  });

  it('records a thrown value as an error', () => {
    createNativeCrashReporter(true).reportError('timeout');

    expect(recordError).toHaveBeenCalledWith(
      'crashlytics',
      new Error('timeout'),
    );
  });

  it('does not throw when Crashlytics fails', () => {
    jest.mocked(recordError).mockImplementationOnce(() => {
      throw new Error('Service unavailable');
    });

    expect(() =>
      createNativeCrashReporter(true).reportError('x'),
    ).not.toThrow();
  });

  it('never calls Firebase in a build without it', () => {
    createNativeCrashReporter(false).reportError(new Error('timeout'));

    expect(getCrashlytics).not.toHaveBeenCalled();
  });
});

describe('createNativeHaptics', () => {
  it('plays success as a notification', () => {
    createNativeHaptics(crashReporter).playFeedback('success');

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });
});

describe('createNativeKeepAwake', () => {
  it('releases only the lock that was released', async () => {
    const keepAwake = createNativeKeepAwake(crashReporter);
    const releaseFirstLock = keepAwake.acquireLock();
    keepAwake.acquireLock();

    releaseFirstLock();

    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('standbook-2');
    await waitFor(() =>
      expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([
        ['standbook-1'],
      ]),
    );
  });
});

describe('nativeConnectivity', () => {
  it('reports a connection whose reachability is still unknown', () => {
    const listener = jest.fn();
    nativeConnectivity.subscribe(listener);

    jest
      .mocked(addNetworkStateListener)
      .mock.calls[0]?.[0]({ isConnected: true });

    expect(listener).toHaveBeenCalledWith(true);
  });
});
