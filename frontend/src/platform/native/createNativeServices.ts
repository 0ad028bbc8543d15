import Constants from 'expo-constants';

import { version } from '../../../package.json';
import type { Services } from '../services';
import { nativeConnectivity } from './nativeConnectivity';
import { createNativeCrashReporter } from './nativeCrashReporter';
import { nativeCrypto } from './nativeCrypto';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFiles } from './nativeFiles';
import { createNativeHaptics } from './nativeHaptics';
import { nativeImagePicker } from './nativeImagePicker';
import { createNativeKeepAwake } from './nativeKeepAwake';
import { nativeLocation } from './nativeLocation';
import { NativeMapView } from './NativeMapView';
import { nativePhotoLibrary } from './nativePhotoLibrary';
import { nativePrinter } from './nativePrinter';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeShareSheet } from './nativeShareSheet';
import { nativeSqlite } from './nativeSqlite';
import { nativeViewCapture } from './nativeViewCapture';
import { NativeWebView } from './NativeWebView';

function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled.');
  }
  return apiUrl;
}

export function createNativeServices(): Services {
  const crashReporter = createNativeCrashReporter(
    Constants.expoConfig?.extra?.hasFirebase === true,
  );
  return {
    apiUrl: getApiUrl(),
    appVersion: version,
    connectivity: nativeConnectivity,
    crashReporter,
    crypto: nativeCrypto,
    documentPicker: nativeDocumentPicker,
    files: nativeFiles,
    haptics: createNativeHaptics(crashReporter),
    imagePicker: nativeImagePicker,
    keepAwake: createNativeKeepAwake(crashReporter),
    location: nativeLocation,
    MapView: NativeMapView,
    photoLibrary: nativePhotoLibrary,
    printer: nativePrinter,
    secureStorage: nativeSecureStorage,
    shareSheet: nativeShareSheet,
    sqlite: nativeSqlite,
    viewCapture: nativeViewCapture,
    WebView: NativeWebView,
  };
}
