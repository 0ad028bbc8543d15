import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { CryptoService } from './crypto';
import type { FileStore } from './files';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { LocationService } from './location';
import type { SecureStorage } from './secureStorage';
import type { SqliteDriver } from './sqlite';

/** Everything that an entry point provides to the app. */
export interface Services {
  apiUrl: string;
  appVersion: string;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  crypto: CryptoService;
  files: FileStore;
  haptics: Haptics;
  keepAwake: KeepAwake;
  location: LocationService;
  secureStorage: SecureStorage;
  sqlite: SqliteDriver;
}
