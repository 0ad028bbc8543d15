import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { CryptoService } from './crypto';
import type { DocumentPicker } from './documentPicker';
import type { PhotoLibrary, ShareSheet } from './exportFile';
import type { FileStore } from './files';
import type { Haptics } from './haptics';
import type { ImagePicker } from './imagePicker';
import type { KeepAwake } from './keepAwake';
import type { LocationService } from './location';
import type { MapViewComponent } from './mapView';
import type { Printer } from './printer';
import type { SecureStorage } from './secureStorage';
import type { SqliteDriver } from './sqlite';
import type { ViewCapture } from './viewCapture';
import type { WebViewComponent } from './webView';

/** Everything that an entry point provides to the app. */
export interface Services {
  apiUrl: string;
  appVersion: string;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  crypto: CryptoService;
  documentPicker: DocumentPicker;
  files: FileStore;
  haptics: Haptics;
  imagePicker: ImagePicker;
  keepAwake: KeepAwake;
  location: LocationService;
  MapView: MapViewComponent;
  photoLibrary: PhotoLibrary;
  printer: Printer;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  sqlite: SqliteDriver;
  viewCapture: ViewCapture;
  WebView: WebViewComponent;
}
