import type { Entity } from '@standbook/domain';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type {
  SqliteConnection,
  SqliteDriver,
  SqlValue,
} from '../platform/sqlite';
import { applyMigrations } from './migrations';
import { toStorageError } from './storageError';

/** `syncState` covers the queue, attachments and region downloads. */
export type ChangeTopic = Entity | 'syncState';

export type DatabaseReader = SqliteRemoteDatabase;

export type Transaction = DatabaseReader & {
  /** Subscribers receive `topics` if the transaction commits. */
  markChanged(topics: Iterable<ChangeTopic>): void;
};

export interface WriteOptions {
  /** False skips the disk flush, for data that the server can send again. */
  isDurable?: boolean;
}

/**
 * Runs one `read` or `write` at a time, so no query joins another's transaction.
 * Calling either from inside a callback deadlocks: pass the argument on instead.
 */
export interface LocalDatabase {
  read<T>(query: (reader: DatabaseReader) => PromiseLike<T>): Promise<T>;
  write<T>(
    work: (transaction: Transaction) => PromiseLike<T>,
    options?: WriteOptions,
  ): Promise<T>;
  /** True while a `read` or `write` is queued behind the running one. */
  hasWaitingTasks(): boolean;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (topics: ChangeTopic[]) => void): () => void;
  close(): Promise<void>;
}

// The page size applies to new files only. Large pages hold whole outlines.
// The 16 MB cache holds the indexes of 100,000 objects, which each pull page touches.
// Each multi-row insert has a statement journal, which `temp_store` keeps off the disk.
// Each pull page rewrites many index pages; a checkpoint per 64 MB copies them less often.
export const CONNECTION_PRAGMAS = `
  PRAGMA page_size = 8192;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -16384;
  PRAGMA temp_store = MEMORY;
  PRAGMA wal_autocheckpoint = 8000;
`;

export function getDatabaseName(userId: string): string {
  return `standbook-${userId}.db`;
}

function createReader(connection: SqliteConnection): DatabaseReader {
  return drizzle(async (sql, parameters, method) => {
    const rows = await connection.executeStatement(
      sql,
      parameters as SqlValue[],
    );
    // For `get`, Drizzle expects the row itself, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}

async function runTransaction<T>(
  connection: SqliteConnection,
  work: () => PromiseLike<T>,
  { isDurable = true }: WriteOptions,
): Promise<T> {
  await connection.executeScript(
    `PRAGMA synchronous = ${isDurable ? 'FULL' : 'NORMAL'}; BEGIN IMMEDIATE`,
  );
  try {
    const result = await work();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and ROLLBACK fails.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}

function createLocalDatabase(connection: SqliteConnection): LocalDatabase {
  const reader = createReader(connection);
  const listeners = new Set<(topics: ChangeTopic[]) => void>();
  let queueTail: Promise<unknown> = Promise.resolve();
  let waitingTaskCount = 0;

  function enqueueTask<T>(task: () => PromiseLike<T>): Promise<T> {
    waitingTaskCount += 1;
    const result = queueTail
      .then(() => {
        waitingTaskCount -= 1;
        return task();
      })
      .catch((error: unknown) => {
        throw toStorageError(error);
      });
    queueTail = Promise.allSettled([result]);
    return result;
  }

  return {
    read: (query) => enqueueTask(() => query(reader)),
    async write(work, options = {}) {
      const changedTopics = new Set<ChangeTopic>();
      const transaction = Object.assign(createReader(connection), {
        markChanged(topics: Iterable<ChangeTopic>) {
          for (const topic of topics) changedTopics.add(topic);
        },
      });
      const result = await enqueueTask(() =>
        runTransaction(connection, () => work(transaction), options),
      );
      if (changedTopics.size > 0) {
        listeners.forEach((listener) => listener([...changedTopics]));
      }
      return result;
    },
    hasWaitingTasks: () => waitingTaskCount > 0,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueueTask(() => connection.close()),
  };
}

/** Opens and migrates the database of `userId`. */
export async function openLocalDatabase(
  driver: SqliteDriver,
  userId: string,
): Promise<LocalDatabase> {
  const connection = await driver.openDatabase(getDatabaseName(userId));
  try {
    await connection.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(connection);
  } catch (error) {
    await connection.close();
    throw toStorageError(error);
  }
  return createLocalDatabase(connection);
}
