import { drizzle } from 'drizzle-orm/mysql2';
import { migrate } from 'drizzle-orm/mysql2/migrator';
import { createConnection, type RowDataPacket } from 'mysql2/promise';
import path from 'node:path';
import { PACKAGE_DIRECTORY } from '../paths';

const LOCK_TIMEOUT_SECONDS = 600;

/** Applies pending migrations. Instances that start together take turns. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const connection = await createConnection(databaseUrl);
  try {
    const [[lock]] = await connection.query<RowDataPacket[]>(
      "SELECT GET_LOCK(LEFT(CONCAT('migrate:', DATABASE()), 64), ?) AS isAcquired",
      [LOCK_TIMEOUT_SECONDS],
    );
    if (lock?.isAcquired !== 1) {
      throw new Error(
        `The migration lock was not acquired within ${LOCK_TIMEOUT_SECONDS} s`,
      );
    }
    await migrate(drizzle(connection), {
      migrationsFolder: path.join(PACKAGE_DIRECTORY, 'migrations'),
    });
  } finally {
    // Ending the session releases its lock.
    await connection.end();
  }
}
