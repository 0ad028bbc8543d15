import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config/config';
import { getDriverError } from './database/database-errors';

const MAX_LOGGED_QUERY_LENGTH = 300;

/** Leaves out the message of a failed query, which quotes the query's values. */
export function describeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) {
    const query = error.query.slice(0, MAX_LOGGED_QUERY_LENGTH);
    return { type: 'QueryError', code: getDriverError(error).code, query };
  }
  if (error instanceof Error) {
    return { type: error.name, message: error.message, stack: error.stack };
  }
  return { message: String(error) };
}

/** Log errors under the key `error`, so that `describeError` filters them. */
export function createLogger(
  { logLevel }: Config,
  destination?: DestinationStream,
): Logger {
  return pino(
    { level: logLevel, serializers: { error: describeError } },
    destination,
  );
}
