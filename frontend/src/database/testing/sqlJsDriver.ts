import { readFileSync } from 'node:fs';

import initSqlJs, { type Database } from 'sql.js';

import type {
  SqliteConnection,
  SqliteDriver,
  SqlValue,
} from '../../platform/sqlite';

function executeStatement(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): SqlValue[][] {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: SqlValue[][] = [];
    while (statement.step()) {
      rows.push(statement.get() as SqlValue[]);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite in memory. A closed database can be opened again, like a file. */
export function createSqlJsDriver(): SqliteDriver {
  const contentsByName = new Map<string, Uint8Array>();

  return {
    async openDatabase(name): Promise<SqliteConnection> {
      const wasmFile = readFileSync(
        require.resolve('sql.js/dist/sql-wasm.wasm'),
      );
      const sqlJs = await initSqlJs({
        wasmBinary: new Uint8Array(wasmFile).buffer,
      });
      const database = new sqlJs.Database(contentsByName.get(name));
      return {
        async executeScript(sql) {
          database.run(sql);
        },
        executeStatement: async (sql, parameters) =>
          executeStatement(database, sql, parameters),
        async close() {
          contentsByName.set(name, database.export());
          database.close();
        },
      };
    },
    async deleteDatabase(name) {
      contentsByName.delete(name);
    },
  };
}
