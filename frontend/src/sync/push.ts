import { DomainError } from '@standbook/domain';

import {
  hasErrorCode,
  isRejection,
  toDomainError,
  type PushResult,
} from '../api';
import { listRequiredAttachments } from './attachmentQueue';
import { uploadAttachment } from './attachmentUpload';
import {
  listNextBatch,
  loadChangeSets,
  markApplied,
  markRejected,
  rejectWithDependents,
  toViolation,
  type QueueEntry,
} from './changeQueue';
import type { SyncContext } from './syncContext';

interface PushTarget {
  companyId: string;
  epoch: string;
}

function storeResults(
  { database, clock }: SyncContext,
  results: PushResult[],
): Promise<void> {
  return database.write(async (transaction) => {
    const appliedIds = results
      .filter(({ status }) => status === 'applied')
      .map(({ changeSetId }) => changeSetId);
    await markApplied(transaction, appliedIds, clock.getTime());
    for (const result of results) {
      if (result.status === 'rejected') {
        const error = toDomainError(result.error.status, result.error);
        await markRejected(
          transaction,
          [result.changeSetId],
          toViolation(error),
        );
      }
    }
  });
}

async function sendBatch(
  context: SyncContext,
  target: PushTarget,
  batch: QueueEntry[],
  signal: AbortSignal,
): Promise<void> {
  const { database, api } = context;
  const batchIds = batch.map(({ id }) => id);
  const requiredAttachments = await database.read((reader) =>
    listRequiredAttachments(reader, batchIds),
  );
  for (const attachment of requiredAttachments) {
    await uploadAttachment(context, attachment, signal);
  }
  const changeSets = await database.read((reader) =>
    loadChangeSets(reader, batch),
  );
  const results = await api.sync.push({ ...target, changeSets }, signal);
  if (!results.some(({ changeSetId }) => changeSetId === batchIds[0])) {
    throw new DomainError('INTERNAL_ERROR');
  }
  await storeResults(context, results);
}

/** A change set with files starts a batch, so that earlier ones never wait for them. */
async function selectBatch(
  { database }: SyncContext,
  companyId: string,
): Promise<QueueEntry[]> {
  return database.read(async (reader) => {
    const batch = await listNextBatch(reader, companyId);
    const laterAttachments = await listRequiredAttachments(
      reader,
      batch.slice(1).map(({ id }) => id),
    );
    const endIndex = batch.findIndex(({ id }) =>
      laterAttachments.some(({ changeSetId }) => changeSetId === id),
    );
    return endIndex === -1 ? batch : batch.slice(0, endIndex);
  });
}

/** Pushes until the company's queue is empty. Any thrown error leaves it intact. */
export async function pushChangeSets(
  context: SyncContext,
  target: PushTarget,
  signal: AbortSignal,
): Promise<void> {
  // After the server refuses a whole request, single pushes find the cause.
  let maxBatchLength = Infinity;
  for (;;) {
    const batch = (await selectBatch(context, target.companyId)).slice(
      0,
      maxBatchLength,
    );
    if (batch.length === 0) {
      return;
    }
    try {
      await sendBatch(context, target, batch, signal);
    } catch (error) {
      if (
        !isRejection(error) ||
        hasErrorCode(error, 'EPOCH_MISMATCH', 'NOT_A_MEMBER')
      ) {
        throw error;
      }
      maxBatchLength = 1;
      if (batch.length === 1) {
        const batchIds = batch.map(({ id }) => id);
        await context.database.write((transaction) =>
          rejectWithDependents(transaction, batchIds, toViolation(error)),
        );
      }
    }
  }
}
