import { DomainError } from '@standbook/domain';
import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import limitConcurrency from 'p-limit';
import { KeyedMutex } from '../database/keyed-mutex';
import { PACKAGE_DIRECTORY } from '../paths';
import type {
  TaskInput,
  TaskName,
  TaskRequest,
  TaskResponse,
  TaskResult,
} from './geodata-tasks';

interface TaskLimits {
  timeoutMs: number;
  /** Applies to the JavaScript heap and to GDAL's WebAssembly memory, each. */
  memoryMb: number;
}

export interface TaskOptions extends Partial<TaskLimits> {
  companyId: string;
}

const DEFAULT_LIMITS: TaskLimits = { timeoutMs: 180_000, memoryMb: 1024 };
const WASM_PAGES_PER_MB = 16;
const MAX_PROCESS_COUNT = 2;

// The worker is a second entry point: TypeScript beside this source file, JavaScript beside the bundle.
const EXTENSION = path.extname(__filename);
const WORKER_PATH = path.join(__dirname, `geodata-worker${EXTENSION}`);
const LOADER_ARGUMENTS = EXTENSION === '.ts' ? ['--import', 'tsx'] : [];

const runInProcessSlot = limitConcurrency(MAX_PROCESS_COUNT);
/** A company holds one slot at a time, which leaves a slot for the others. */
const companyMutex = new KeyedMutex();

function startWorker({ memoryMb }: TaskLimits): ChildProcess {
  return fork(WORKER_PATH, {
    // gdal3.js finds its WebAssembly files relative to the working directory.
    cwd: PACKAGE_DIRECTORY,
    // The worker parses untrusted files, so it gets none of the server's secrets.
    env: { NODE_ENV: process.env.NODE_ENV },
    execArgv: [
      ...LOADER_ARGUMENTS,
      `--max-old-space-size=${memoryMb}`,
      `--wasm-max-mem-pages=${memoryMb * WASM_PAGES_PER_MB}`,
    ],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
}

async function requestTask(
  request: TaskRequest,
  limits: TaskLimits,
): Promise<TaskResponse> {
  const worker = startWorker(limits);
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<TaskResponse>((resolve, reject) => {
      timer = setTimeout(
        () => reject(new DomainError('GEODATA_TIMEOUT')),
        limits.timeoutMs,
      );
      worker.once('message', resolve);
      worker.on('error', reject);
      // V8 aborts the process when the heap reaches its limit.
      worker.once('exit', (exitCode, signal) =>
        reject(
          signal
            ? new DomainError('GEODATA_OUT_OF_MEMORY')
            : new Error(`The geodata worker exited with code ${exitCode}`),
        ),
      );
      worker.send(request);
    });
  } finally {
    clearTimeout(timer);
    worker.kill('SIGKILL');
  }
}

/** Runs a task of `GEODATA_TASKS` in a new child process. Rethrows its `DomainError`. */
export async function runGeodataTask<Name extends TaskName>(
  name: Name,
  input: TaskInput<Name>,
  { companyId, ...limits }: TaskOptions,
): Promise<TaskResult<Name>> {
  const response = await companyMutex.runExclusive(companyId, () =>
    runInProcessSlot(() =>
      requestTask({ name, input }, { ...DEFAULT_LIMITS, ...limits }),
    ),
  );
  switch (response.status) {
    case 'succeeded':
      return response.result as TaskResult<Name>;
    case 'refused':
      throw new DomainError(response.code, response.details);
    case 'failed':
      throw new Error(`The geodata task ${name} failed: ${response.message}`);
  }
}
