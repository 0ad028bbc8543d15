import { and, eq, inArray, lte, notInArray, sql } from 'drizzle-orm';
import {
  runTransaction,
  type Database,
  type Executor,
} from '../database/database';
import { jobs } from '../database/schema';

export type JobRow = typeof jobs.$inferSelect;

export async function insertJob(
  executor: Executor,
  job: typeof jobs.$inferInsert,
): Promise<void> {
  await executor
    .insert(jobs)
    .values(job)
    .onDuplicateKeyUpdate({ set: { id: sql`${jobs.id}` } });
}

// Binary, because the result of json_value has a collation of its own.
const PAYLOAD_COMPANY_ID = sql`cast(coalesce(json_value(${jobs.payload}, '$.companyId'), '') AS binary)`;

/** Takes the job that has been due longest, and hides it from other workers until `leaseEnd`. */
export function claimJob(
  database: Database,
  kinds: string[],
  leaseEnd: Date,
  excludedCompanyIds: string[] = [],
): Promise<JobRow | null> {
  return runTransaction(database, async (transaction) => {
    const [job] = await transaction
      .select()
      .from(jobs, { forceIndex: 'jobs_by_run_at' })
      .where(
        and(
          lte(jobs.runAt, new Date()),
          inArray(jobs.kind, kinds),
          notInArray(PAYLOAD_COMPANY_ID, excludedCompanyIds),
        ),
      )
      .orderBy(jobs.runAt)
      .limit(1)
      .for('update', { skipLocked: true });
    if (!job) {
      return null;
    }
    const claim = {
      runAt: leaseEnd,
      attemptCount: job.attemptCount + 1,
      deduplicationKey: null,
    };
    await transaction.update(jobs).set(claim).where(eq(jobs.id, job.id));
    return { ...job, ...claim };
  });
}

/** Does nothing if another worker has claimed the job since. */
export async function rescheduleJob(
  executor: Executor,
  { id, attemptCount }: JobRow,
  changes: { runAt: Date | null; lastError?: string },
): Promise<void> {
  await executor
    .update(jobs)
    .set(changes)
    .where(and(eq(jobs.id, id), eq(jobs.attemptCount, attemptCount)));
}

export async function deleteJob(executor: Executor, id: number): Promise<void> {
  await executor.delete(jobs).where(eq(jobs.id, id));
}
