import { deleteExpiredSessions } from '../auth/session.service';
import type { AppContext } from '../context';
import { runTransaction, type Database } from '../database/database';
import { deleteExpiredCounters } from '../rate-limits/rate-limits.repository';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

/** READ COMMITTED transactions keep these table scans from locking the rows that stay. */
export async function deleteExpiredRows(database: Database): Promise<void> {
  await runTransaction(database, deleteExpiredCounters);
  await runTransaction(database, deleteExpiredSessions);
}

/** Every instance runs it, since a repeated deletion changes nothing. */
export function startCleanupTimer({
  database,
  logger,
}: AppContext): NodeJS.Timeout {
  return setInterval(() => {
    deleteExpiredRows(database).catch((error: unknown) =>
      logger.warn({ error }, 'Deleting expired rows failed'),
    );
  }, CLEANUP_INTERVAL_MS);
}
