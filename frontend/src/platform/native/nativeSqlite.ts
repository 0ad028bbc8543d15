import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import type { SqliteDriver, SqlValue } from '../sqlite';

async function executeStatement(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  let rows: SqlValue[][];
  try {
    const result =
      await statement.executeForRawResultAsync<Record<string, SqlValue>>(
        parameters,
      );
    rows = await result.getAllAsync();
  } catch (error) {
    // Finalizing a failed statement fails too, and would hide the cause.
    await Promise.allSettled([statement.finalizeAsync()]);
    throw error;
  }
  await statement.finalizeAsync();
  return rows;
}

export const nativeSqlite: SqliteDriver = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    return {
      executeScript: (sql) => database.execAsync(sql),
      executeStatement: (sql, parameters) =>
        executeStatement(database, sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
