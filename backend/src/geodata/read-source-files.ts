import { withTemporaryDirectory } from '../temporary-directory';
import type { ReadLayersInput, ReadLayersResult } from './read-layers';
import { runGeodataTask, type TaskOptions } from './run-geodata-task';

/** Runs `readLayers` in the worker, with a scratch directory for that run. */
export function readSourceFiles(
  input: Omit<ReadLayersInput, 'scratchDirectory'>,
  options: TaskOptions,
): Promise<ReadLayersResult> {
  return withTemporaryDirectory((scratchDirectory) =>
    runGeodataTask('readLayers', { ...input, scratchDirectory }, options),
  );
}
