import type { LocationPermission } from '@standbook/frontend/src/platform';

import {
  createFakeConnectivity,
  type FakeConnectivity,
} from './fakeConnectivity';
import {
  createFakeCrashReporter,
  type FakeCrashReporter,
} from './fakeCrashReporter';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeKeepAwake, type FakeKeepAwake } from './fakeKeepAwake';
import { createFakeLocation, type FakeLocation } from './fakeLocation';

/** The stand-ins that the preview and Jest share, with their controls. */
export interface FakeDevices {
  connectivity: FakeConnectivity;
  crashReporter: FakeCrashReporter;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  location: FakeLocation;
}

export function createFakeDevices(
  locationPermission?: LocationPermission,
): FakeDevices {
  return {
    connectivity: createFakeConnectivity(),
    crashReporter: createFakeCrashReporter(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    location: createFakeLocation(locationPermission),
  };
}
