import type { AppContext } from '../context';
import type { Job } from './job';
import { claimJob } from './jobs.repository';
import { getLeaseEnd, runJob } from './run-job';

const MAX_CONCURRENCY = 3;

export interface JobWorker {
  /** Resolves once the running jobs have finished. */
  stop(): Promise<void>;
}

/** Runs due jobs of the kinds in `jobs`. Any number of workers can share the queue. */
export function startJobWorker(context: AppContext, jobs: Job[]): JobWorker {
  const jobsByKind = new Map(jobs.map((job) => [job.kind, job]));
  const activeLoops = new Set<Promise<void>>();
  let isStopped = false;

  async function runDueJobs(): Promise<void> {
    while (!isStopped) {
      const row = await claimJob(
        context.database,
        [...jobsByKind.keys()],
        getLeaseEnd(),
      );
      const job = row && jobsByKind.get(row.kind);
      if (!job) return;
      await runJob(context, job, row);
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
