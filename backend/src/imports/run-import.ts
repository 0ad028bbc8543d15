import type { ImportAccount, MemberActor } from '@standbook/domain';
import type { AppContext } from '../context';
import { createDocumentReader } from '../documents/documents.repository';
import { getCompanyAccess } from '../members/memberships.service';
import type { ImportChoiceDto } from './dto/import.dto';
import { iterateFeatureBatches, type FeatureBatch } from './feature-batches';
import {
  countProcessedFeatures,
  createEmptyAccount,
} from './import-accounting';
import { openLayer, removeImportFiles } from './import-files';
import { getImportRecord, runImportTransaction } from './import-transaction';
import {
  insertBatch,
  updateImport,
  type ImportRecord,
} from './imports.repository';
import { loadParentIndex, ParentIndex } from './parent-index';
import { processBatch, type BatchContext } from './process-batch';
import { createDryRunWriter, createMemberWriter } from './write-groups';

async function* readBatches(
  { config, database }: AppContext,
  record: ImportRecord,
  { layerIndex, mapping }: ImportChoiceDto,
): AsyncGenerator<FeatureBatch> {
  const source = await openLayer(config, record, layerIndex);
  yield* iterateFeatureBatches(database, record, source, mapping);
}

/** Returns the account that the import would give now, and stores nothing. */
export async function forecastAccount(
  context: AppContext,
  record: ImportRecord,
  choice: ImportChoiceDto,
  { actor, signal }: { actor: MemberActor; signal: AbortSignal },
): Promise<ImportAccount> {
  const { companyId, regionId } = record;
  const reader = createDocumentReader(context.database, companyId);
  const account = createEmptyAccount();
  for await (const batch of readBatches(context, record, choice)) {
    // Nobody reads the result once the client has disconnected.
    if (signal.aborted) break;
    await processBatch(batch, account, {
      regionId,
      reader,
      onMatch: choice.mapping.onMatch,
      write: createDryRunWriter({ companyId, actor, reader }),
      // Parents do not change the account.
      parentIndex: new ParentIndex(),
    });
  }
  return account;
}

interface PendingBatch extends Pick<BatchContext, 'onMatch' | 'parentIndex'> {
  importId: string;
  userId: string;
  batch: FeatureBatch;
  /** The number of features in the batches before this one. */
  featureOffset: number;
}

/** Documents, account and undo log commit together, so a repeated job skips the batch. */
function storeBatch(context: AppContext, pending: PendingBatch): Promise<void> {
  const { importId, userId, batch, featureOffset } = pending;
  return runImportTransaction(
    context,
    importId,
    async (transaction, record) => {
      const { executor, companyId } = transaction;
      const isDue =
        record.status === 'running' &&
        countProcessedFeatures(record.account) === featureOffset;
      if (!isDue) return;
      const { actor } = await getCompanyAccess(executor, userId, companyId);
      const writes = await processBatch(batch, record.account, {
        ...pending,
        regionId: record.regionId,
        reader: createDocumentReader(executor, companyId),
        write: createMemberWriter(transaction, actor),
      });
      if (writes.length > 0) {
        await insertBatch(executor, importId, featureOffset, writes);
      }
      await updateImport(executor, record);
    },
  );
}

export async function runImport(
  context: AppContext,
  importId: string,
  userId: string,
): Promise<void> {
  const record = await getImportRecord(context.database, importId);
  if (record.status !== 'running' || !record.choice) return;
  const { onMatch } = record.choice.mapping;

  let featureOffset = 0;
  let passType: FeatureBatch['passType'] | undefined;
  let parentIndex = new ParentIndex();
  for await (const batch of readBatches(context, record, record.choice)) {
    if (batch.passType !== passType) {
      passType = batch.passType;
      parentIndex = await loadParentIndex(context.database, record);
    }
    const position = { importId, userId, featureOffset };
    await storeBatch(context, { ...position, batch, onMatch, parentIndex });
    featureOffset += batch.features.length;
  }
  await runImportTransaction(
    context,
    importId,
    async ({ executor }, current) => {
      if (current.status !== 'running') return;
      await updateImport(executor, { ...current, status: 'finished' });
    },
  );
  await removeImportFiles(context.config, importId);
}
