import { createConnection, escapeId } from 'mysql2/promise';
import { randomBytes } from 'node:crypto';

const DEFAULT_SERVER_URL = 'mysql://root@127.0.0.1:3306';

async function runOnServer(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const databaseName = decodeURIComponent(
    new URL(databaseUrl).pathname.slice(1),
  );
  const serverUrl = new URL(databaseUrl);
  serverUrl.pathname = '';
  const connection = await createConnection(serverUrl.href);
  try {
    await connection.query(`${statement} ${escapeId(databaseName)}`);
  } finally {
    await connection.end();
  }
}

/** Returns the address of a database that does not exist yet, on the configured server. */
export function createTemporaryDatabaseUrl(): string {
  const { TEST_DATABASE_URL, DATABASE_URL } = process.env;
  const url = new URL(TEST_DATABASE_URL || DATABASE_URL || DEFAULT_SERVER_URL);
  url.pathname = `standbook_test_${randomBytes(6).toString('hex')}`;
  return url.href;
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runOnServer(databaseUrl, 'CREATE DATABASE IF NOT EXISTS');
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnServer(databaseUrl, 'DROP DATABASE IF EXISTS');
}
