import { version } from '@standbook/frontend/package.json';
import type { Services } from '@standbook/frontend/src/platform';
import { nativeCrypto } from '@standbook/frontend/src/platform/native/nativeCrypto';
import { nativeSqlite } from '@standbook/frontend/src/platform/native/nativeSqlite';

import { browserFiles } from '../fakes/browserFiles';
import { browserHost } from '../fakes/browserHost';
import { browserSecureStorage } from '../fakes/browserSecureStorage';
import { browserViewCapture } from '../fakes/browserViewCapture';
import { BrowserWebView } from '../fakes/BrowserWebView';
import { createFakeDevices } from '../fakes/createFakeDevices';
import { createFaultySqlite } from '../fakes/faultySqlite';
import type { PreviewConfig } from './previewWindow';

export function createPreviewServices(config: PreviewConfig): Services {
  const devices = createFakeDevices(browserHost, config.locationPermission);
  window.fakeDevices = devices;
  window.sqlite = createFaultySqlite(nativeSqlite);
  window.addEventListener('online', () =>
    devices.connectivity.setConnected(true),
  );
  window.addEventListener('offline', () =>
    devices.connectivity.setConnected(false),
  );
  return {
    ...devices,
    apiUrl:
      config.apiUrl ??
      process.env.EXPO_PUBLIC_API_URL ??
      window.location.origin,
    appVersion: version,
    crypto: nativeCrypto,
    files: browserFiles,
    secureStorage: browserSecureStorage,
    sqlite: window.sqlite,
    viewCapture: browserViewCapture,
    WebView: BrowserWebView,
  };
}
