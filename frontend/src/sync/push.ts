import { DomainError } from '@standbook/domain';
import { and, eq, gt, type SQL } from 'drizzle-orm';

import {
  hasErrorCode,
  isRejection,
  toDomainError,
  type PushResult,
} from '../api';
import { changeSets } from '../database';
import { listRequiredAttachments } from './attachmentQueue';
import { uploadAttachment } from './attachmentUpload';
import {
  listNextBatch,
  loadChangeSets,
  markChangeSetsApplied,
  markChangeSetsRejected,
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
    await markChangeSetsApplied(transaction, appliedIds, clock.getTime());
    for (const result of results) {
      if (result.status === 'rejected') {
        const error = toDomainError(result.error.status, result.error);
        await markChangeSetsRejected(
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
): Promise<PushResult[]> {
  const { database, api } = context;
  const batchIds = batch.map(({ id }) => id);
  const requiredAttachments = await database.read((reader) =>
    listRequiredAttachments(reader, batchIds),
  );
  for (const attachment of requiredAttachments) {
    await uploadAttachment(context, attachment, signal);
  }
  const request = {
    ...target,
    changeSets: await database.read((reader) => loadChangeSets(reader, batch)),
    replayIds: batch.filter(({ isReplay }) => isReplay).map(({ id }) => id),
  };
  const results = await api.sync.push(request, signal);
  if (!results.some(({ changeSetId }) => changeSetId === batchIds[0])) {
    throw new DomainError('INTERNAL_ERROR');
  }
  await storeResults(context, results);
  return results;
}

/** A change set with files starts a batch, so that earlier ones never wait for them. */
async function selectBatch(
  { database }: SyncContext,
  condition: SQL | undefined,
): Promise<QueueEntry[]> {
  return database.read(async (reader) => {
    const batch = await listNextBatch(reader, condition);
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

/** Pushes each change set that matches `condition`, and returns the server's results. */
async function pushMatchingChangeSets(
  context: SyncContext,
  target: PushTarget,
  condition: SQL | undefined,
  signal: AbortSignal,
): Promise<PushResult[]> {
  const results: PushResult[] = [];
  let answeredPosition = 0;
  // After the server refuses a whole request, single pushes find the cause.
  let maxBatchLength = Infinity;
  for (;;) {
    const isUnanswered = and(
      condition,
      eq(changeSets.companyId, target.companyId),
      gt(changeSets.position, answeredPosition),
    );
    const batch = (await selectBatch(context, isUnanswered)).slice(
      0,
      maxBatchLength,
    );
    if (batch.length === 0) {
      return results;
    }
    try {
      const batchResults = await sendBatch(context, target, batch, signal);
      results.push(...batchResults);
      answeredPosition = batch[batchResults.length - 1]?.position ?? 0;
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

/** Pushes until the company's queue is empty. Any thrown error leaves it intact. */
export async function pushChangeSets(
  context: SyncContext,
  target: PushTarget,
  signal: AbortSignal,
): Promise<void> {
  await pushMatchingChangeSets(
    context,
    target,
    eq(changeSets.status, 'pending'),
    signal,
  );
}

/**
 * Devices replay in any order after a restore, so a rejected replay can apply
 * once another device has caught up. Returns true if one did.
 */
export async function retryRejectedReplays(
  context: SyncContext,
  target: PushTarget,
  signal: AbortSignal,
): Promise<boolean> {
  const results = await pushMatchingChangeSets(
    context,
    target,
    and(eq(changeSets.status, 'rejected'), eq(changeSets.isReplay, true)),
    signal,
  );
  return results.some(({ status }) => status === 'applied');
}
