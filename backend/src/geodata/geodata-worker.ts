import { DomainError } from '@standbook/domain';
import { inspect } from 'node:util';
import {
  GEODATA_TASKS,
  type TaskRequest,
  type TaskResponse,
} from './geodata-tasks';

async function runTask({ name, input }: TaskRequest): Promise<TaskResponse> {
  try {
    const result = await GEODATA_TASKS[name](input as never);
    return { status: 'succeeded', result };
  } catch (error) {
    return error instanceof DomainError
      ? { status: 'refused', code: error.code, details: error.details }
      : { status: 'failed', message: inspect(error) };
  }
}

process.once('message', (request: TaskRequest) => {
  void runTask(request).then((response) => process.send?.(response));
});
process.once('disconnect', () => process.exit());
