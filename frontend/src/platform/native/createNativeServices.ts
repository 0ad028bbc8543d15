import Constants from 'expo-constants';

import { version } from '../../../package.json';
import type { Services } from '../services';
import { nativeConnectivity } from './nativeConnectivity';
import { createNativeCrashReporter } from './nativeCrashReporter';
import { nativeCrypto } from './nativeCrypto';
import { nativeFiles } from './nativeFiles';
import { createNativeHaptics } from './nativeHaptics';
import { createNativeKeepAwake } from './nativeKeepAwake';
import { nativeLocation } from './nativeLocation';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeSqlite } from './nativeSqlite';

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
    files: nativeFiles,
    haptics: createNativeHaptics(crashReporter),
    keepAwake: createNativeKeepAwake(crashReporter),
    location: nativeLocation,
    secureStorage: nativeSecureStorage,
    sqlite: nativeSqlite,
  };
}
