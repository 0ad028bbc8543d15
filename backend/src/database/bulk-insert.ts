import { getTableColumns, sql } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';
import type { Executor } from './database';

/** Leaves room for escaping below MariaDB's default packet limit of 16 MB. */
const MAX_BATCH_BYTES = 4 * 1024 * 1024;

function splitIntoBatches<Row extends { sizeBytes: number }>(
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

/**
 * Inserts `rows`, replacing those whose key exists. The values reach mysql2 as
 * one nested array, which is several times faster than Drizzle's insert builder
 * but skips its value mapping: use it for text, number and boolean columns only.
 */
export async function upsertRows<Table extends MySqlTable>(
  executor: Executor,
  table: Table,
  rows: (Table['$inferInsert'] & { sizeBytes: number })[],
): Promise<void> {
  const columnsByKey = getTableColumns(table);
  const keys = Object.keys(columnsByKey);
  const columns = Object.values(columnsByKey);
  // MariaDB has no row aliases.
  const assignments = columns.map(
    (column) => sql`${column} = values(${column})`,
  );
  for (const batch of splitIntoBatches(rows)) {
    const values = batch.map((row: Record<string, unknown>) =>
      keys.map((key) => row[key] ?? null),
    );
    await executor.execute(sql`
      INSERT INTO ${table} ${columns} VALUES ${sql.param(values)}
      ON DUPLICATE KEY UPDATE ${sql.join(assignments, sql`, `)}`);
  }
}
