import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 100;

type NodeProcessOptions = Pick<SpawnOptions, 'cwd' | 'stdio'> & {
  env: Record<string, string>;
};

export interface NodeProcess {
  processId: number;
  /** Resolves with a description of the exit, for error messages. */
  exited: Promise<string>;
  /** Rejects when the process exits first. */
  waitUntilResponding(url: string): Promise<void>;
  close(): Promise<void>;
  /** Ends the process as a crash would. */
  kill(): Promise<void>;
}

/** Starts Node with `args`. `options.env` is added to this process's environment. */
export function startNodeProcess(
  name: string,
  args: string[],
  options: NodeProcessOptions,
): NodeProcess {
  const child = spawn(process.execPath, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: { ...process.env, ...options.env },
  });
  const stopChild = (): boolean => child.kill('SIGTERM');
  process.once('exit', stopChild);
  const exited = once(child, 'exit').then(([code, signal]) => {
    process.off('exit', stopChild);
    return `${name} exited with ${String(signal ?? `code ${code}`)}`;
  });

  return {
    processId: child.pid ?? NaN,
    exited,
    async waitUntilResponding(url) {
      const deadline = Date.now() + START_TIMEOUT_MS;
      while (!(await isResponding(url))) {
        const exitDescription = await Promise.race([
          exited,
          delay(POLL_INTERVAL_MS),
        ]);
        if (exitDescription) throw new Error(exitDescription);
        if (Date.now() > deadline) {
          throw new Error(
            `${name} did not answer at ${url} within ${START_TIMEOUT_MS} ms`,
          );
        }
      }
    },
    async close() {
      stopChild();
      const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      await exited;
      clearTimeout(timer);
    },
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

export function isResponding(url: string): Promise<boolean> {
  return fetch(url, { signal: AbortSignal.timeout(START_TIMEOUT_MS) }).then(
    (response) => response.ok,
    () => false,
  );
}
