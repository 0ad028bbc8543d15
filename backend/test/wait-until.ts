import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 10;

export async function waitUntil(
  isMet: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (Date.now() > deadline) {
      throw new Error(`The condition was not met within ${TIMEOUT_MS} ms`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** A promise that the test resolves, to hold an operation at a chosen point. */
export function createDeferred(): {
  promise: Promise<void>;
  resolve: () => void;
} {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
