import type { Conflict, DocumentChange } from '@standbook/domain';

import type { DocumentEdit } from './documentEdit';
import type { SyncStatus } from './syncStatus';

export interface CommitOptions {
  /** A rejected change set that this commit corrects, and removes. */
  replacesChangeSetId?: string;
}

export interface NewAttachment {
  companyId: string;
  bytes: Uint8Array;
  mimeType: string;
}

export interface SavedAttachment {
  id: string;
  sha256: string;
}

/** One signed-in user's access to the queue and the server. */
export interface SyncClient {
  /**
   * The only write path. Resolves once documents and queue entry are on disk,
   * or throws (a `DomainError` for a failed check) and writes nothing.
   */
  commitChangeSet(
    companyId: string,
    edits: DocumentEdit[],
    options?: CommitOptions,
  ): Promise<DocumentChange[]>;

  /** Starts syncing and long polling. Call it on entering the foreground. */
  start(): void;
  /** Aborts all requests and resolves when no sync work is running. */
  stop(): Promise<void>;
  /** Syncs without backoff. Never rejects: a failure shows in the status. */
  syncNow(): Promise<SyncStatus>;
  getStatus(): SyncStatus;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (status: SyncStatus) => void): () => void;

  /** Registers the companies that sign-in returned. */
  addCompanies(companyIds: string[]): Promise<void>;
  /** Schedules the download and keeps the region in sync. Idempotent. */
  downloadRegion(regionId: string): Promise<void>;
  downloadAllRegions(companyId: string): Promise<void>;
  /** Frees the region's storage. Throws `REGION_HAS_UNSENT_CHANGES`. */
  removeRegion(regionId: string): Promise<void>;

  /** `id` is that of an item from `listRejectedItems`. */
  retryRejectedItem(id: string): Promise<void>;
  discardRejectedItem(id: string): Promise<void>;
  restoreConflict(conflict: Conflict): Promise<void>;
  dismissConflict(conflict: Conflict): Promise<void>;

  /** Stores a file. It uploads once a committed document refers to its id. */
  saveAttachment(attachment: NewAttachment): Promise<SavedAttachment>;
  /** Returns the name in the `FileStore`, after downloading the file if needed. */
  loadAttachment(companyId: string, attachmentId: string): Promise<string>;

  /** Stops, and deletes this user's files. Close and delete the database next. */
  eraseFiles(): Promise<void>;
}
