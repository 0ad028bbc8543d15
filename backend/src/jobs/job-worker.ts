import limitConcurrency from 'p-limit';
import type { AppContext } from '../context';
import type { Job } from './job';
import { claimJob, type JobRow } from './jobs.repository';
import { getLeaseEnd, runJob } from './run-job';

const MAX_CONCURRENCY = 3;

export interface JobWorker {
  /** Resolves once the running jobs have finished. */
  stop(): Promise<void>;
}

function getCompanyId({ payload }: JobRow): string | undefined {
  return (JSON.parse(payload) as { companyId?: string }).companyId;
}

/**
 * Runs due jobs of the kinds in `jobs`. Any number of workers can share the queue.
 * Jobs with the same `companyId` in their payload take turns, so that one company
 * cannot occupy the whole worker.
 */
export function startJobWorker(context: AppContext, jobs: Job[]): JobWorker {
  const jobsByKind = new Map(jobs.map((job) => [job.kind, job]));
  const activeLoops = new Set<Promise<void>>();
  const companyIdsByJobId = new Map<number, string>();
  const runExclusive = limitConcurrency(1);
  let isStopped = false;

  async function claimNextJob(): Promise<JobRow | null> {
    const row = await claimJob(
      context.database,
      [...jobsByKind.keys()],
      getLeaseEnd(),
      [...companyIdsByJobId.values()],
    );
    const companyId = row && getCompanyId(row);
    if (companyId) companyIdsByJobId.set(row.id, companyId);
    return row;
  }

  async function runDueJobs(): Promise<void> {
    while (!isStopped) {
      const row = await runExclusive(claimNextJob);
      const job = row && jobsByKind.get(row.kind);
      if (!job) return;
      await runJob(context, job, row).finally(() =>
        companyIdsByJobId.delete(row.id),
      );
    }
  }

  const pollTimer = setInterval(() => {
    if (activeLoops.size >= MAX_CONCURRENCY) return;
    const loop: Promise<void> = runDueJobs()
      .catch((error: unknown) =>
        context.logger.warn({ error }, 'The job queue is unavailable'),
      )
      .finally(() => activeLoops.delete(loop));
    activeLoops.add(loop);
  }, context.config.jobPollIntervalMs);

  return {
    async stop() {
      isStopped = true;
      clearInterval(pollTimer);
      await Promise.all(activeLoops);
    },
  };
}
