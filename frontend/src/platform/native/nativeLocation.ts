import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type {
  LocationFix,
  LocationPermission,
  LocationService,
  LocationWatchOptions,
} from '../location';

// Without `distanceInterval`, Android reports a fix only every 100 m.
const WATCH_OPTIONS: Record<
  LocationWatchOptions['mode'],
  Location.LocationOptions
> = {
  map: {
    accuracy: Location.Accuracy.High,
    distanceInterval: 2,
    timeInterval: 2000,
  },
  walk: {
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
    timeInterval: 1000,
  },
};

function toPermission(
  response: Location.LocationPermissionResponse,
): LocationPermission {
  if (response.status === Location.PermissionStatus.UNDETERMINED) {
    return 'undetermined';
  }
  if (!response.granted) {
    return 'denied';
  }
  const isCoarse =
    response.android?.accuracy === 'coarse' ||
    response.ios?.accuracy === 'reduced';
  return isCoarse ? 'coarse' : 'precise';
}

function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    position: [coords.longitude, coords.latitude],
    accuracyM: coords.accuracy,
    timestamp,
  };
}

function watchPosition({
  mode,
  onFix,
  onError,
}: LocationWatchOptions): () => void {
  let isStopped = false;
  const reportFailure = (cause: unknown): void => {
    if (!isStopped) {
      onError(new Error(`Location watch in mode ${mode} failed.`, { cause }));
    }
  };
  const reportLocation = (location: Location.LocationObject): void => {
    if (!isStopped) {
      onFix(toFix(location));
    }
  };
  const pendingSubscription = Location.watchPositionAsync(
    WATCH_OPTIONS[mode],
    reportLocation,
    reportFailure,
  ).catch(reportFailure);
  return () => {
    isStopped = true;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}

export const nativeLocation: LocationService = {
  getPermission: async () =>
    toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermission(await Location.requestForegroundPermissionsAsync()),
  watchPosition,
  openSettings: () => Linking.openSettings(),
};
