import type { AppContext } from '../context';
import { describeError } from '../logger';
import { PermanentJobError, type Job } from './job';
import { deleteJob, rescheduleJob, type JobRow } from './jobs.repository';

const LEASE_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 60 * 60 * 1000;
const MAX_STORED_ERROR_LENGTH = 4000;

export function getLeaseEnd(): Date {
  return new Date(Date.now() + LEASE_MS);
}

export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}

async function runWithLease(
  context: AppContext,
  job: Job,
  row: JobRow,
): Promise<void> {
  const renewalTimer = setInterval(() => {
    rescheduleJob(context.database, row, { runAt: getLeaseEnd() }).catch(
      (error: unknown) =>
        context.logger.warn(
          { error, jobId: row.id },
          'Renewing the job lease failed',
        ),
    );
  }, LEASE_MS / 3);
  try {
    await job.run(context, JSON.parse(row.payload));
  } finally {
    clearInterval(renewalTimer);
  }
}

async function recordFailure(
  context: AppContext,
  job: Job,
  row: JobRow,
  error: unknown,
): Promise<void> {
  const { database, logger } = context;
  const { id: jobId, kind, attemptCount } = row;
  const isFinal =
    error instanceof PermanentJobError || attemptCount >= job.maxAttemptCount;
  logger[isFinal ? 'error' : 'warn'](
    { error, jobId, kind, attemptCount, isFinal },
    'Job failed',
  );
  if (isFinal) {
    // If this throws, the lease ends and the job is attempted again.
    await job.onFinalFailure(context, JSON.parse(row.payload));
  }
  await rescheduleJob(database, row, {
    runAt: isFinal
      ? null
      : new Date(Date.now() + getRetryDelayMs(attemptCount)),
    lastError: JSON.stringify(describeError(error)).slice(
      0,
      MAX_STORED_ERROR_LENGTH,
    ),
  });
}

/** Runs a claimed job, then deletes it or schedules its next attempt. */
export async function runJob(
  context: AppContext,
  job: Job,
  row: JobRow,
): Promise<void> {
  // An attempt that ends its process, as by exhausting memory, records no failure.
  if (row.attemptCount > job.maxAttemptCount) {
    const error = new Error(
      `attemptCount exceeds maxAttemptCount ${job.maxAttemptCount}`,
    );
    return recordFailure(context, job, row, error);
  }
  try {
    await runWithLease(context, job, row);
  } catch (error) {
    return recordFailure(context, job, row, error);
  }
  await deleteJob(context.database, row.id);
}
