import {
  createFakeDevices,
  type FakeDevices,
} from '@standbook/dev/fakes/createFakeDevices';
import type { DeviceHost } from '@standbook/dev/fakes/deviceHost';
import { createMemoryFiles } from '@standbook/dev/fakes/memoryFiles';
import { createMemorySecureStorage } from '@standbook/dev/fakes/memorySecureStorage';
import { nodeCrypto } from '@standbook/dev/fakes/nodeCrypto';
import { createSqlJsDriver } from '@standbook/frontend/src/database/testing';
import type {
  LocationPermission,
  Services,
  WebViewProps,
} from '@standbook/frontend/src/platform';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { trackConnections, type TrackedSqliteDriver } from './trackConnections';

export type TestServices = Services &
  FakeDevices & { sqlite: TrackedSqliteDriver };

const PNG_SIGNATURE = Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10);

// Nothing renders here, so outputs are only recognisable as their file type.
const headlessHost: DeviceHost = {
  chooseDocuments: async () => [],
  chooseImages: async () => ({ status: 'cancelled' }),
  downloadFile: () => {},
  loadFonts: async () => ({ medium: 'data:,', bold: 'data:,' }),
  renderPdf: async (html) => new TextEncoder().encode(`%PDF-1.7\n${html}`),
};

/** Exposes its props, so a test can read `html` or call `fireEvent(view, 'message', text)`. */
function HeadlessWebView(props: WebViewProps): ReactElement {
  return <View testID="web-view" {...props} />;
}

export function createTestServices(
  apiUrl: string,
  locationPermission?: LocationPermission,
): TestServices {
  return {
    ...createFakeDevices(headlessHost, locationPermission),
    apiUrl,
    appVersion: '1.0.0',
    crypto: nodeCrypto,
    files: createMemoryFiles(),
    secureStorage: createMemorySecureStorage(),
    sqlite: trackConnections(createSqlJsDriver()),
    viewCapture: { capturePng: async () => PNG_SIGNATURE },
    WebView: HeadlessWebView,
  };
}
