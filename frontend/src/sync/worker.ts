import { DomainError } from '@standbook/domain';

import { isApiError, NetworkError } from '../api';
import { getBackoffMs } from './backoff';
import type { SyncFacts } from './syncStatus';

type Failure = SyncFacts['failure'];

export interface WorkerRun {
  signal: AbortSignal;
  isRerunRequested(): boolean;
  requestRerun(): void;
  /** Signals that the server answered, which ends the offline state. */
  reportProgress(): void;
}

interface WorkerOptions {
  task: (run: WorkerRun) => Promise<void>;
  /** False while a failure should wait for the next explicit run. */
  shouldRetry: () => boolean;
  onStateChange: () => void;
  reportError: (error: unknown) => void;
}

/** Runs one task, never concurrently, and retries it with backoff. */
export interface Worker {
  /** Resolves after a run that started after this call. Never rejects. */
  run(): Promise<void>;
  abort(): Promise<void>;
  isRunning(): boolean;
  getFailure(): Failure;
}

function classifyFailure(error: unknown): Failure {
  if (error instanceof NetworkError) {
    return 'network';
  }
  if (!(error instanceof DomainError) || error.code === 'STORAGE_FULL') {
    return 'storage';
  }
  return error.code === 'UNAUTHENTICATED' ? 'session' : 'server';
}

export function createWorker(options: WorkerOptions): Worker {
  let activeLoop: Promise<void> | null = null;
  let controller: AbortController | null = null;
  let isRequested = false;
  let failure: Failure = null;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function recordFailure(error: unknown): void {
    if (!isApiError(error) && failureCount === 0) {
      options.reportError(error);
    }
    failure = classifyFailure(error);
    failureCount += 1;
    if (failure !== 'session' && options.shouldRetry()) {
      retryTimer = setTimeout(
        () => void requestRun(),
        getBackoffMs(failureCount),
      );
    }
  }

  async function runTask(): Promise<void> {
    clearTimeout(retryTimer);
    isRequested = false;
    controller = new AbortController();
    const { signal } = controller;
    try {
      await options.task({
        signal,
        isRerunRequested: () => isRequested,
        requestRerun() {
          isRequested ||= !signal.aborted;
        },
        reportProgress() {
          if (failure === 'network') {
            failure = null;
            options.onStateChange();
          }
        },
      });
      failure = null;
      failureCount = 0;
    } catch (error) {
      if (!signal.aborted) {
        recordFailure(error);
      }
    }
  }

  async function runLoop(): Promise<void> {
    while (isRequested) {
      await runTask();
    }
    activeLoop = null;
    options.onStateChange();
  }

  function requestRun(): Promise<void> {
    isRequested = true;
    if (!activeLoop) {
      activeLoop = runLoop();
      options.onStateChange();
    }
    return activeLoop;
  }

  return {
    run: requestRun,
    async abort() {
      clearTimeout(retryTimer);
      isRequested = false;
      controller?.abort();
      await activeLoop;
    },
    isRunning: () => activeLoop !== null,
    getFailure: () => failure,
  };
}
