import { DomainError, idSchema } from '@standbook/domain';
import { z } from 'zod';
import type { AppContext } from '../context';
import { isTransientError } from '../database/database-errors';
import { defineJob, type TypedJob } from '../jobs/job';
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
const payloadSchema = z.object({
  companyId: idSchema,
  importId: idSchema,
  userId: idSchema,
});

type Payload = z.infer<typeof payloadSchema>;

/** Ends the import with what it has written. */
function markFailed(
  context: AppContext,
  { importId }: Payload,
  { code, details } = new DomainError('INTERNAL_ERROR'),
): Promise<void> {
  return runImportTransaction(context, importId, ({ executor }, record) =>
    updateImport(executor, {
      ...record,
      status: 'failed',
      error: { code, details },
    }),
  );
}

/** Only a database outage is retried. */
function defineImportJob(
  kind: string,
  run: typeof runImport,
): TypedJob<Payload> {
  return defineJob({
    kind,
    payloadSchema,
    async run(context, payload) {
      const { importId, userId } = payload;
      try {
        await run(context, importId, userId);
      } catch (error) {
        if (isTransientError(error)) throw error;
        context.logger.error({ error, importId }, 'Import failed');
        await markFailed(
          context,
          payload,
          error instanceof DomainError ? error : undefined,
        );
      }
    },
    onFinalFailure: markFailed,
  });
}

export const runImportJob = defineImportJob('runImport', runImport);
export const undoImportJob = defineImportJob('undoImport', undoImport);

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
