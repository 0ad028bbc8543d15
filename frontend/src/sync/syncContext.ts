import type { ApiClient } from '../api';
import type { LocalDatabase } from '../database';
import type { CryptoService } from '../platform/crypto';
import type { FileStore } from '../platform/files';
import type { ServerClock } from './serverClock';

export interface SyncClientOptions {
  userId: string;
  database: LocalDatabase;
  api: ApiClient;
  files: FileStore;
  crypto: CryptoService;
  /** Receives errors that are neither the network's nor the server's. */
  reportError: (error: unknown) => void;
  /** Defaults to `Date.now`. */
  getDeviceTime?: () => number;
}

export interface SyncContext extends SyncClientOptions {
  clock: ServerClock;
}
