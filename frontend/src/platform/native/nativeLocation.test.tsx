import * as Location from 'expo-location';

import { nativeLocation } from './nativeLocation';

jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const requestPermissions = jest.mocked(
  Location.requestForegroundPermissionsAsync,
);
const watchPositionAsync = jest.mocked(Location.watchPositionAsync);
const remove = jest.fn();
const onFix = jest.fn();
const onError = jest.fn();

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

beforeEach(() => {
  jest.clearAllMocks();
  watchPositionAsync.mockResolvedValue({ remove });
});

describe('nativeLocation', () => {
  it.each([
    ['precise', { status: 'granted', granted: true }],
    ['denied', { status: 'denied', granted: false }],
    ['undetermined', { status: 'undetermined', granted: false }],
    [
      'coarse',
      { status: 'granted', granted: true, android: { accuracy: 'coarse' } },
    ],
    [
      'coarse',
      { status: 'granted', granted: true, ios: { accuracy: 'reduced' } },
    ],
  ])('reports %s for %j', async (expected, response) => {
    requestPermissions.mockResolvedValue(
      response as Location.LocationPermissionResponse,
    );

    expect(await nativeLocation.requestPermission()).toBe(expected);
  });

  it('walks with navigation accuracy and no distance filter', () => {
    nativeLocation.watchPosition({ mode: 'walk', onFix, onError });

    expect(watchPositionAsync.mock.calls[0]?.[0]).toMatchObject({
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
    });
  });

  it('delivers a fix with the longitude first', () => {
    nativeLocation.watchPosition({ mode: 'map', onFix, onError });

    watchPositionAsync.mock.calls[0]?.[1]({
      coords: { latitude: 48.1, longitude: 11.5, accuracy: 6 },
      timestamp: 1000,
    } as Location.LocationObject);

    expect(onFix).toHaveBeenCalledWith({
      position: [11.5, 48.1],
      accuracyM: 6,
      timestamp: 1000,
    });
  });

  it('removes a subscription that starts after the watch was stopped', async () => {
    nativeLocation.watchPosition({ mode: 'map', onFix, onError })();
    await flushPromises();

    expect(remove).toHaveBeenCalledTimes(1);
  });

  it('reports a watch that cannot start', async () => {
    watchPositionAsync.mockRejectedValue(new Error('Provider disabled'));

    nativeLocation.watchPosition({ mode: 'map', onFix, onError });
    await flushPromises();

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
