import type { SqliteDriver } from '@standbook/frontend/src/platform';

export interface TrackedSqliteDriver extends SqliteDriver {
  getOpenConnectionCount(): number;
}

export function trackConnections(driver: SqliteDriver): TrackedSqliteDriver {
  let openConnectionCount = 0;
  return {
    ...driver,
    async openDatabase(name) {
      const connection = await driver.openDatabase(name);
      openConnectionCount += 1;
      return {
        ...connection,
        async close() {
          await connection.close();
          openConnectionCount -= 1;
        },
      };
    },
    getOpenConnectionCount: () => openConnectionCount,
  };
}
