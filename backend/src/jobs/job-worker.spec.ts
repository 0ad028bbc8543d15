import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { setUpServer } from '../../test/suite-server';
import { createDeferred, waitUntil } from '../../test/wait-until';
import { runTransaction, type Database } from '../database/database';
import { jobs } from '../database/schema';
import { defineJob, PermanentJobError, type Job } from './job';
import { startJobWorker, type JobWorker } from './job-worker';
import { claimJob, type JobRow } from './jobs.repository';
import { getRetryDelayMs } from './run-job';

const getServer = setUpServer({
  JOB_POLL_INTERVAL_MS: '10',
  LOG_LEVEL: 'silent',
});
const workers: JobWorker[] = [];
let database: Database;

beforeEach(() => {
  ({ database } = getServer().context);
});

afterEach(() => Promise.all(workers.splice(0).map((worker) => worker.stop())));

function defineTestJob(
  run: (payload: number) => Promise<void>,
  maxAttemptCount?: number,
) {
  return defineJob({
    kind: randomUUID(),
    payloadSchema: z.number(),
    maxAttemptCount,
    run: (_context, payload) => run(payload),
  });
}

/** A claim skips a row while the server's own worker scans it. */
function waitUntilClaimed(
  { kind }: { kind: string },
  leaseEnd: Date,
): Promise<void> {
  return waitUntil(
    async () => (await claimJob(database, [kind], leaseEnd)) !== null,
  );
}

function startWorker(job: Job): void {
  workers.push(startJobWorker(getServer().context, [job]));
}

function listRows({ kind }: Job): Promise<JobRow[]> {
  return database.select().from(jobs).where(eq(jobs.kind, kind));
}

function waitUntilFinished(job: Job): Promise<void> {
  return waitUntil(async () => (await listRows(job)).length === 0);
}

function waitUntilFailed(job: Job): Promise<void> {
  return waitUntil(async () =>
    (await listRows(job)).some(({ lastError }) => lastError),
  );
}

it('runs each job once with several workers', async () => {
  const payloads = Array.from({ length: 30 }, (_, index) => index);
  const run = jest.fn<Promise<void>, [number]>();
  const job = defineTestJob(run);
  await Promise.all(payloads.map((payload) => job.enqueue(database, payload)));

  [job, job, job].forEach(startWorker);
  await waitUntilFinished(job);

  expect(run.mock.calls.flat().toSorted((a, b) => a - b)).toEqual(payloads);
});

it('drops a job whose transaction rolls back', async () => {
  const job = defineTestJob(jest.fn());

  const transaction = runTransaction(database, async (executor) => {
    await job.enqueue(executor, 1);
    throw new Error('Rolled back');
  });

  await expect(transaction).rejects.toThrow('Rolled back');
  expect(await listRows(job)).toEqual([]);
});

it('does not claim a job before its time', async () => {
  const job = defineTestJob(jest.fn());
  await job.enqueue(database, 1, { runAt: new Date('2999-01-01') });

  expect(await claimJob(database, [job.kind], new Date())).toBeNull();
});

it('runs a job again once the lease of a dead worker has ended', async () => {
  const run = jest.fn();
  const job = defineTestJob(run);
  await job.enqueue(database, 1);
  await waitUntilClaimed(job, new Date());

  startWorker(job);
  await waitUntilFinished(job);

  expect(run).toHaveBeenCalledTimes(1);
});

it('does not run a job again whose last attempt ended with its worker', async () => {
  const run = jest.fn();
  const job = defineTestJob(run, 1);
  await job.enqueue(database, 1);
  await waitUntilClaimed(job, new Date());

  startWorker(job);
  await waitUntilFailed(job);

  expect(run).not.toHaveBeenCalled();
  expect(await listRows(job)).toMatchObject([{ runAt: null }]);
});

it('runs other jobs while a slow one is running', async () => {
  const fastJobFinished = createDeferred();
  const job = defineTestJob(async (payload) =>
    payload === 1 ? fastJobFinished.promise : fastJobFinished.resolve(),
  );
  await job.enqueue(database, 1);
  await job.enqueue(database, 2);

  startWorker(job);

  await expect(waitUntilFinished(job)).resolves.toBeUndefined();
});

it('runs a company’s job while another company has queued three slow ones', async () => {
  const fastJobFinished = createDeferred();
  const job = defineJob({
    kind: randomUUID(),
    payloadSchema: z.object({ companyId: z.string() }),
    run: async (_context, { companyId }) =>
      companyId === 'busy'
        ? fastJobFinished.promise
        : fastJobFinished.resolve(),
  });
  for (const companyId of ['busy', 'busy', 'busy', 'other']) {
    await job.enqueue(database, { companyId });
  }

  startWorker(job);

  await expect(waitUntilFinished(job)).resolves.toBeUndefined();
});

describe('a deduplication key', () => {
  it('merges jobs that have not started', async () => {
    const job = defineTestJob(jest.fn());

    await job.enqueue(database, 1, { deduplicationKey: job.kind });
    await job.enqueue(database, 2, { deduplicationKey: job.kind });

    expect(await listRows(job)).toMatchObject([{ payload: '1' }]);
  });

  it('is free again once its job has started', async () => {
    const job = defineTestJob(jest.fn());
    await job.enqueue(database, 1, { deduplicationKey: job.kind });
    await waitUntilClaimed(job, new Date('2999-01-01'));

    await job.enqueue(database, 2, { deduplicationKey: job.kind });

    expect(await listRows(job)).toHaveLength(2);
  });
});

describe('a failing job', () => {
  it.each([
    {
      outcome: 'is scheduled again',
      error: new Error('Outage'),
      maxAttemptCount: 2,
      runAt: expect.any(Date),
    },
    {
      outcome: 'stops after its last attempt',
      error: new Error('Outage'),
      maxAttemptCount: 1,
      runAt: null,
    },
    {
      outcome: 'stops at a permanent error',
      error: new PermanentJobError('Refused'),
      maxAttemptCount: 2,
      runAt: null,
    },
  ])('$outcome', async ({ error, maxAttemptCount, runAt }) => {
    const job = defineTestJob(() => Promise.reject(error), maxAttemptCount);
    await job.enqueue(database, 1);

    startWorker(job);
    await waitUntilFailed(job);

    expect(await listRows(job)).toMatchObject([{ runAt }]);
  });

  it('waits twice as long each time, up to an hour', () => {
    expect([1, 2, 3, 50].map(getRetryDelayMs)).toEqual([
      5000, 10_000, 20_000, 3_600_000,
    ]);
  });
});
