import type { ApiClient } from '../api';
import type { LocalDatabase } from '../database';
import type { Services } from '../platform';
import type { SyncClient } from '../sync';
import type { StateStorage } from './StateStorage';

/** What is open while a user is signed in. */
export interface UserResources {
  userId: string;
  /** `api` sends this token, which the server can replace during a session. */
  credentials: { token: string };
  api: ApiClient;
  database: LocalDatabase;
  syncClient: SyncClient;
  /** Detaches the store from `database` and `syncClient`. */
  unsubscribe: () => void;
}

/** The extra argument of thunks and local queries. */
export interface StoreContext {
  readonly services: Services;
  readonly stateStorage: StateStorage;
  user: UserResources | null;
  /** Settles when the last requested start or end of a session has finished. */
  sessionTransition: Promise<unknown>;
}

export function getUserResources({ user }: StoreContext): UserResources {
  if (!user) {
    throw new Error('The operation requires a signed-in user.');
  }
  return user;
}
