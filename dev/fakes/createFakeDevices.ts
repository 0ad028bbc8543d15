import type {
  DocumentPicker,
  LocationPermission,
  MapViewComponent,
  Printer,
} from '@standbook/frontend/src/platform';

import type { DeviceHost } from './deviceHost';
import {
  createFakeConnectivity,
  type FakeConnectivity,
} from './fakeConnectivity';
import {
  createFakeCrashReporter,
  type FakeCrashReporter,
} from './fakeCrashReporter';
import { createFakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeImagePicker, type FakeImagePicker } from './fakeImagePicker';
import { createFakeKeepAwake, type FakeKeepAwake } from './fakeKeepAwake';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import {
  createFakePhotoLibrary,
  type FakePhotoLibrary,
} from './fakePhotoLibrary';
import { createFakeShareSheet, type FakeShareSheet } from './fakeShareSheet';
import { createFakeMap, type FakeMap } from './map/createFakeMap';

/** The stand-ins that the preview and Jest share, with their controls. */
export interface FakeDevices {
  connectivity: FakeConnectivity;
  crashReporter: FakeCrashReporter;
  documentPicker: DocumentPicker;
  haptics: FakeHaptics;
  imagePicker: FakeImagePicker;
  keepAwake: FakeKeepAwake;
  location: FakeLocation;
  map: FakeMap;
  MapView: MapViewComponent;
  photoLibrary: FakePhotoLibrary;
  printer: Printer;
  shareSheet: FakeShareSheet;
}

export function createFakeDevices(
  host: DeviceHost,
  locationPermission?: LocationPermission,
): FakeDevices {
  const connectivity = createFakeConnectivity();
  const map = createFakeMap(connectivity);
  return {
    connectivity,
    crashReporter: createFakeCrashReporter(),
    documentPicker: createFakeDocumentPicker(host.chooseDocuments),
    haptics: createFakeHaptics(),
    imagePicker: createFakeImagePicker(host.chooseImages),
    keepAwake: createFakeKeepAwake(),
    location: createFakeLocation(locationPermission),
    map,
    MapView: map.MapView,
    photoLibrary: createFakePhotoLibrary(host.downloadFile),
    printer: { loadFonts: host.loadFonts, printToPdf: host.renderPdf },
    shareSheet: createFakeShareSheet(host.downloadFile),
  };
}
