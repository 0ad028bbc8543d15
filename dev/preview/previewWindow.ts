import type { LocationPermission } from '@standbook/frontend/src/platform';

import type { FakeDevices } from '../fakes/createFakeDevices';
import type { FaultySqlite } from '../fakes/faultySqlite';

export interface PreviewConfig {
  apiUrl?: string;
  locationPermission?: LocationPermission;
}

declare global {
  interface Window {
    /** Set before the page loads, such as with Playwright's `addInitScript`. */
    previewConfig?: PreviewConfig;
    /** Drives the stand-ins from a test or the browser console. */
    fakeDevices: FakeDevices;
    /** Stalls or fails the queries on the device's database. */
    sqlite: FaultySqlite;
    /** Navigates like a deep link, without reloading the page. */
    openPath: (path: string) => void;
    /** Provided by a test through Playwright's `exposeFunction`. */
    renderPdfAsBase64?: (html: string) => Promise<string>;
  }
}
