import type { MemberActor, PullSource, SyncPosition } from '@standbook/domain';
import { and, eq, gt, inArray, isNull, lte } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Executor } from '../database/database';
import { companyCounters, databaseEpoch, documents } from '../database/schema';
import { matchReadable } from '../documents/documents.repository';

// Right after a bulk load, stale statistics make MySQL scan the whole company.
const SEQUENCE_INDEX = { forceIndex: 'documents_by_sequence' };

export async function getEpoch(executor: Executor): Promise<string> {
  const [row] = await executor.select().from(databaseEpoch);
  if (!row) {
    throw new Error('The table database_epoch is empty');
  }
  return row.epoch;
}

/** Run after restoring a backup: devices then push their recent edits again and pull anew. */
export async function rotateEpoch(executor: Executor): Promise<void> {
  await executor.update(databaseEpoch).set({ epoch: randomUUID() });
}

export function listPositions(
  executor: Executor,
  companyIds: string[],
): Promise<(SyncPosition & { companyId: string })[]> {
  const { companyId, sequence } = companyCounters;
  return executor
    .select({ companyId, sequence, epoch: databaseEpoch.epoch })
    .from(companyCounters)
    .crossJoin(databaseEpoch)
    .where(inArray(companyId, companyIds));
}

/** Without a `regionId`, the source holds the company scope. */
export function createPullSource(
  executor: Executor,
  actor: MemberActor,
  { companyId, regionId }: { companyId: string; regionId?: string },
): PullSource {
  const { sequence, sizeBytes, body } = documents;
  const isInScope = and(
    eq(documents.companyId, companyId),
    regionId ? eq(documents.regionId, regionId) : isNull(documents.regionId),
    matchReadable(actor),
  );
  return {
    listEntries: (afterSequence, limit) =>
      executor
        .select({ sequence, sizeBytes })
        .from(documents, SEQUENCE_INDEX)
        .where(and(isInScope, gt(sequence, afterSequence)))
        .orderBy(sequence)
        .limit(limit),
    async listBodies(afterSequence, lastSequence) {
      const rows = await executor
        .select({ body })
        .from(documents, SEQUENCE_INDEX)
        .where(
          and(
            isInScope,
            gt(sequence, afterSequence),
            lte(sequence, lastSequence),
          ),
        )
        .orderBy(sequence);
      return rows.map((row) => row.body);
    },
  };
}
