import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { createPool, type Pool } from 'mysql2/promise';
import type { Config } from '../config/config';

export type Database = MySql2Database & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** Runs a query, inside a transaction or on its own. */
export type Executor = Database | Transaction;

export function openDatabase({
  databaseUrl,
  databasePoolSize,
}: Config): Database {
  const pool = createPool({
    uri: databaseUrl,
    connectionLimit: databasePoolSize,
    charset: 'utf8mb4_bin',
  });
  return drizzle(pool, { casing: 'snake_case' });
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}

/**
 * Uses READ COMMITTED, so that a read after a lock sees the latest commit.
 * Inside `work`, query only through `transaction`: waiting for a second
 * connection while holding one can exhaust the pool.
 */
export function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(work, { isolationLevel: 'read committed' });
}
