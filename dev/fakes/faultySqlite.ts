import type { SqliteDriver } from '@standbook/frontend/src/platform';

/** `stall` holds each query back until the fault changes; `fail` rejects it. */
export type QueryFault = 'stall' | 'fail' | null;

export interface FaultySqlite extends SqliteDriver {
  setQueryFault(fault: QueryFault): void;
}

/** Wraps `driver`, so that a test can show the loading and error states of local queries. */
export function createFaultySqlite(driver: SqliteDriver): FaultySqlite {
  let fault: QueryFault = null;
  const stalledQueries: (() => void)[] = [];

  async function applyFault(): Promise<void> {
    if (fault === 'stall')
      await new Promise<void>((resume) => stalledQueries.push(resume));
    if (fault === 'fail') throw new Error('Simulated query failure');
  }

  return {
    deleteDatabase: (name) => driver.deleteDatabase(name),
    async openDatabase(name) {
      const connection = await driver.openDatabase(name);
      return {
        ...connection,
        async executeStatement(sql, parameters) {
          if (fault && /^select/i.test(sql)) await applyFault();
          return connection.executeStatement(sql, parameters);
        },
      };
    },
    setQueryFault(nextFault) {
      fault = nextFault;
      for (const resume of stalledQueries.splice(0)) resume();
    },
  };
}
