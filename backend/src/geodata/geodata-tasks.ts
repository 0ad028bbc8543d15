import type { ErrorCode, ErrorDetails } from '@standbook/domain';
import { convertFiles } from './convert-files';
import { readLayers } from './read-layers';

/** What the worker can run. Inputs and results must survive JSON; bulk data goes through files. */
export const GEODATA_TASKS = { convertFiles, readLayers };

export type TaskName = keyof typeof GEODATA_TASKS;
export type TaskInput<Name extends TaskName> = Parameters<
  (typeof GEODATA_TASKS)[Name]
>[0];
export type TaskResult<Name extends TaskName> = Awaited<
  ReturnType<(typeof GEODATA_TASKS)[Name]>
>;

export interface TaskRequest {
  name: TaskName;
  input: unknown;
}

export type TaskResponse =
  | { status: 'succeeded'; result: unknown }
  | { status: 'refused'; code: ErrorCode; details: ErrorDetails }
  | { status: 'failed'; message: string };
