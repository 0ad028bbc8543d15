import { eq } from 'drizzle-orm';
import {
  runTransaction,
  type Database,
  type Transaction,
} from '../src/database/database';
import {
  changeSetResults,
  companyCounters,
  documents,
  invoicedAreas,
  media,
  memberships,
  revisions,
} from '../src/database/schema';
import { rotateEpoch } from '../src/sync/sync.repository';

/** The counter comes first, because its row lock waits for running pushes. */
const COMPANY_TABLES = [
  companyCounters,
  memberships,
  documents,
  revisions,
  changeSetResults,
  invoicedAreas,
  media,
];

async function backUpTable(
  source: Transaction,
  table: (typeof COMPANY_TABLES)[number],
  companyId: string,
): Promise<(target: Transaction) => Promise<void>> {
  const isOfCompany = eq(table.companyId, companyId);
  const rows = await source
    .select()
    .from(table)
    .where(isOfCompany)
    .for('update');
  return async (target) => {
    await target.delete(table).where(isOfCompany);
    if (rows.length > 0) {
      await target.insert(table).values(rows);
    }
  };
}

/** Copies one company's rows into memory, and returns a function that restores them. */
export function backUpCompany(
  database: Database,
  companyId: string,
): Promise<() => Promise<void>> {
  return runTransaction(database, async (source) => {
    const restoreSteps: ((target: Transaction) => Promise<void>)[] = [];
    for (const table of COMPANY_TABLES) {
      restoreSteps.push(await backUpTable(source, table, companyId));
    }
    return () =>
      runTransaction(database, async (target) => {
        for (const restoreTable of restoreSteps) {
          await restoreTable(target);
        }
        await rotateEpoch(target);
      });
  });
}
