import type { Position } from '@standbook/domain';
import type {
  LocationFix,
  LocationPermission,
  LocationService,
  LocationWatchOptions,
} from '@standbook/frontend/src/platform';

export interface FakeLocation extends LocationService {
  /** Sets the current permission and the answer to later requests. */
  setPermission(permission: LocationPermission): void;
  /** Delivers a fix; by default it is current and accurate to 4 m. */
  emitFix(position: Position, overrides?: Partial<LocationFix>): void;
  emitError(message: string): void;
  getWatchModes(): LocationWatchOptions['mode'][];
  getSettingsOpenCount(): number;
}

export function createFakeLocation(
  initialPermission: LocationPermission = 'undetermined',
): FakeLocation {
  const watches = new Set<LocationWatchOptions>();
  let permission = initialPermission;
  let settingsOpenCount = 0;
  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      if (permission === 'undetermined') {
        permission = 'precise';
      }
      return Promise.resolve(permission);
    },
    watchPosition(options) {
      watches.add(options);
      return () => watches.delete(options);
    },
    openSettings() {
      settingsOpenCount += 1;
      return Promise.resolve();
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    emitFix(position, overrides) {
      const fix = {
        position,
        accuracyM: 4,
        timestamp: Date.now(),
        ...overrides,
      };
      watches.forEach((watch) => watch.onFix(fix));
    },
    emitError(message) {
      watches.forEach((watch) => watch.onError(new Error(message)));
    },
    getWatchModes: () => [...watches].map((watch) => watch.mode),
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
