import { eq, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../database/database';
import { companyCounters } from '../database/schema';

export async function insertCounter(
  transaction: Transaction,
  companyId: string,
): Promise<void> {
  await transaction.insert(companyCounters).values({ companyId, sequence: 0 });
}

export async function listAllCompanyIds(executor: Executor): Promise<string[]> {
  const rows = await executor
    .select({ companyId: companyCounters.companyId })
    .from(companyCounters);
  return rows.map(({ companyId }) => companyId);
}

/** Returns false if the company does not exist. */
export async function lockCounter(
  transaction: Transaction,
  companyId: string,
): Promise<boolean> {
  const rows = await transaction
    .select({ sequence: companyCounters.sequence })
    .from(companyCounters)
    .where(eq(companyCounters.companyId, companyId))
    .for('update');
  return rows.length > 0;
}

/** Reserves `count` consecutive sequence numbers and returns the first. */
export async function allocateSequences(
  transaction: Transaction,
  companyId: string,
  count: number,
): Promise<number> {
  // LAST_INSERT_ID(value) makes the update report the new value.
  const [{ insertId: lastSequence }] = await transaction
    .update(companyCounters)
    .set({
      sequence: sql`last_insert_id(${companyCounters.sequence} + ${count})`,
    })
    .where(eq(companyCounters.companyId, companyId));
  return lastSequence - count + 1;
}
