import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ReadLayersInput, ReadLayersResult } from './read-layers';
import { runGeodataTask, type TaskLimits } from './run-geodata-task';

/** Runs `readLayers` in the worker, with a scratch directory for that run. */
export async function readSourceFiles(
  input: Omit<ReadLayersInput, 'scratchDirectory'>,
  limits?: Partial<TaskLimits>,
): Promise<ReadLayersResult> {
  const scratchDirectory = await mkdtemp(path.join(tmpdir(), 'standbook-'));
  try {
    return await runGeodataTask(
      'readLayers',
      { ...input, scratchDirectory },
      limits,
    );
  } finally {
    await rm(scratchDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
}
