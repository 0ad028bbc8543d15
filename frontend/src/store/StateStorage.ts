import type { SqliteConnection, SqliteDriver } from '../platform';

const DATABASE_NAME = 'state.db';

const SCHEMA = `
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS state (
    scope TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (scope, key)
  );`;

/** The scope of state that belongs to no user. Other scopes are user ids. */
export const DEVICE_SCOPE = 'device';

/** JSON values by scope and key. Operations run in the order of their calls. */
export class StateStorage {
  private connection: SqliteConnection | null = null;
  private queueTail: Promise<unknown> = Promise.resolve();
  private readonly latestValues = new Map<string, unknown>();

  constructor(private readonly sqlite: SqliteDriver) {}

  async readScope(scope: string): Promise<Record<string, unknown>> {
    const rows = await this.enqueueTask((connection) =>
      connection.executeStatement(
        'SELECT key, value FROM state WHERE scope = ?',
        [scope],
      ),
    );
    return Object.fromEntries(
      rows.map(([key, value]) => [String(key), JSON.parse(String(value))]),
    );
  }

  /** Skips a value that was replaced while it waited, so a burst of edits builds no backlog. */
  async writeValue(scope: string, key: string, value: unknown): Promise<void> {
    const path = `${scope}/${key}`;
    this.latestValues.set(path, value);
    await this.enqueueTask(async (connection) => {
      if (this.latestValues.get(path) === value) {
        await connection.executeStatement(
          'INSERT OR REPLACE INTO state VALUES (?, ?, ?)',
          [scope, key, JSON.stringify(value)],
        );
      }
    });
  }

  async deleteScope(scope: string): Promise<void> {
    await this.enqueueTask((connection) =>
      connection.executeStatement('DELETE FROM state WHERE scope = ?', [scope]),
    );
  }

  /** A later operation opens the database again. */
  close(): Promise<void> {
    return this.enqueueTask((connection) => {
      this.connection = null;
      return connection.close();
    });
  }

  private enqueueTask<Result>(
    task: (connection: SqliteConnection) => Promise<Result>,
  ): Promise<Result> {
    const result = this.queueTail.then(async () => {
      this.connection ??= await this.openConnection();
      return task(this.connection);
    });
    this.queueTail = Promise.allSettled([result]);
    return result;
  }

  private async openConnection(): Promise<SqliteConnection> {
    const connection = await this.sqlite.openDatabase(DATABASE_NAME);
    await connection.executeScript(SCHEMA);
    return connection;
  }
}
