import { DomainError } from '@standbook/domain';
import { DrizzleQueryError } from 'drizzle-orm';

const DISK_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|enough space|out of space/i;

/** Maps a full disk to `STORAGE_FULL` and strips query parameters from errors. */
export function toStorageError(error: unknown): unknown {
  // Drizzle's message lists the parameters, which hold the user's documents.
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return DISK_FULL_PATTERN.test(String(cause))
    ? new DomainError('STORAGE_FULL')
    : cause;
}
