import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';

/** Leaves room for escaping below MariaDB's default packet limit of 16 MB. */
const MAX_BATCH_BYTES = 4 * 1024 * 1024;

export function splitIntoBatches<Row extends { sizeBytes: number }>(
  rows: Row[],
): Row[][] {
  const batches: Row[][] = [];
  let batchBytes = 0;
  for (const row of rows) {
    const batch = batches.at(-1);
    if (batch && batchBytes + row.sizeBytes <= MAX_BATCH_BYTES) {
      batch.push(row);
      batchBytes += row.sizeBytes;
    } else {
      batches.push([row]);
      batchBytes = row.sizeBytes;
    }
  }
  return batches;
}

/** The `set` of an upsert that replaces the whole row. MariaDB has no row aliases. */
export function selectInsertedValues(table: MySqlTable): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([key, column]) => [
      key,
      sql`values(${column})`,
    ]),
  );
}
