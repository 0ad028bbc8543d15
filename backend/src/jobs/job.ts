import type { z, ZodType } from 'zod';
import type { AppContext } from '../context';
import type { Executor } from '../database/database';
import { insertJob } from './jobs.repository';

/** With the worker's backoff, about half a day. */
const DEFAULT_MAX_ATTEMPT_COUNT = 20;

export interface Job {
  kind: string;
  maxAttemptCount: number;
  run(context: AppContext, payload: unknown): Promise<void>;
  onFinalFailure(context: AppContext, payload: unknown): Promise<void>;
}

export interface EnqueueOptions {
  /** Defaults to now. */
  runAt?: Date;
  /** While a job with this key waits to start, enqueueing another does nothing. */
  deduplicationKey?: string;
}

export interface TypedJob<Payload> extends Job {
  /** Pass the transaction that causes the job, so that both commit or neither does. */
  enqueue(
    executor: Executor,
    payload: Payload,
    options?: EnqueueOptions,
  ): Promise<void>;
}

/** Thrown by a job that no retry can help. */
export class PermanentJobError extends Error {
  override name = 'PermanentJobError';
}

/** `run` is called at least once: again after it throws, or if its server dies. */
export function defineJob<Schema extends ZodType>(definition: {
  kind: string;
  payloadSchema: Schema;
  maxAttemptCount?: number;
  run(context: AppContext, payload: z.output<Schema>): Promise<void>;
  /** Called when `run` has thrown and will not be retried. */
  onFinalFailure?(
    context: AppContext,
    payload: z.output<Schema>,
  ): Promise<void>;
}): TypedJob<z.input<Schema>> {
  const {
    kind,
    payloadSchema,
    maxAttemptCount = DEFAULT_MAX_ATTEMPT_COUNT,
  } = definition;
  return {
    kind,
    maxAttemptCount,
    run: (context, payload) =>
      definition.run(context, payloadSchema.parse(payload)),
    onFinalFailure: async (context, payload) =>
      definition.onFinalFailure?.(context, payloadSchema.parse(payload)),
    async enqueue(
      executor,
      payload,
      { runAt = new Date(), deduplicationKey } = {},
    ) {
      // An invalid payload fails its cause now instead of the worker later.
      payloadSchema.parse(payload);
      await insertJob(executor, {
        kind,
        payload: JSON.stringify(payload),
        runAt,
        deduplicationKey,
      });
    },
  };
}
