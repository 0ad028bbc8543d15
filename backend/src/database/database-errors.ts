import { DrizzleQueryError } from 'drizzle-orm';

interface DriverError {
  code?: string;
  errno?: number;
  sqlState?: string;
  fatal?: boolean;
}

/** SQLSTATE classes 22 (data exception) and 23 (integrity constraint violation). */
const DATA_ERROR_STATE = /^2[23]/;

export function getDriverError(error: unknown): DriverError {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return typeof cause === 'object' && cause !== null ? cause : {};
}

export function isDuplicateKeyError(error: unknown): boolean {
  return getDriverError(error).code === 'ER_DUP_ENTRY';
}

/** True if the database, network or disk failed, so that the same input may succeed later. */
export function isTransientError(error: unknown): boolean {
  const { errno, sqlState = '', fatal = false } = getDriverError(error);
  if (DATA_ERROR_STATE.test(sqlState)) {
    return false;
  }
  return error instanceof DrizzleQueryError || errno !== undefined || fatal;
}
