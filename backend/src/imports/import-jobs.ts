import { DomainError, idSchema } from '@standbook/domain';
import { z } from 'zod';
import type { AppContext } from '../context';
import { isTransientError } from '../database/database-errors';
import { defineJob } from '../jobs/job';
import { removeImportFiles } from './import-files';
import { runImportTransaction } from './import-transaction';
import {
  deleteDraftImport,
  findImport,
  updateImport,
} from './imports.repository';
import { runImport } from './run-import';
import { undoImport } from './undo-import';

/** `userId` is the member who writes. */
const payloadSchema = z.object({ importId: idSchema, userId: idSchema });

/** Only a database outage is retried. Any other failure ends the import with what it has written. */
async function runOrFail(
  context: AppContext,
  { importId, userId }: z.infer<typeof payloadSchema>,
  run: typeof runImport,
): Promise<void> {
  try {
    await run(context, importId, userId);
  } catch (error) {
    if (isTransientError(error)) throw error;
    context.logger.error({ error, importId }, 'Import failed');
    const { code, details } =
      error instanceof DomainError ? error : new DomainError('INTERNAL_ERROR');
    await runImportTransaction(context, importId, ({ executor }, record) =>
      updateImport(executor, {
        ...record,
        status: 'failed',
        error: { code, details },
      }),
    );
  }
}

export const runImportJob = defineJob({
  kind: 'runImport',
  payloadSchema,
  run: (context, payload) => runOrFail(context, payload, runImport),
});

export const undoImportJob = defineJob({
  kind: 'undoImport',
  payloadSchema,
  run: (context, payload) => runOrFail(context, payload, undoImport),
});

/** Removes the uploaded files, and the import itself if it was never started. */
export const expireImportJob = defineJob({
  kind: 'expireImport',
  payloadSchema: z.object({ importId: idSchema }),
  async run({ database, config }, { importId }) {
    await deleteDraftImport(database, importId);
    const record = await findImport(database, importId);
    if (record?.status === 'running') {
      throw new Error(`The import ${importId} still reads its files`);
    }
    await removeImportFiles(config, importId);
  },
});
