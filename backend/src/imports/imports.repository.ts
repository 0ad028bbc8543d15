import type {
  AnyDocument,
  Bounds,
  ImportAccount,
  ImportError,
  ImportMapping,
} from '@standbook/domain';
import { and, desc, eq, inArray, ne, type SQL } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { importBatches, imports, revisions } from '../database/schema';
import { parseBody } from '../documents/documents.repository';
import type { ImportChoiceDto, ImportScopeDto } from './dto/import.dto';

const LISTED_IMPORT_COUNT = 20;

export interface ImportState {
  fileNames: string[];
  /** Names the directory of the last successful reading. */
  readingId: string | null;
  choice: ImportChoiceDto | null;
  featureCount: number;
  bounds: Bounds | null;
  account: ImportAccount;
  revertedCount: number;
  keptCount: number;
  error: ImportError | null;
}

export type ImportRecord = Omit<typeof imports.$inferSelect, 'state'> &
  ImportState;

export interface WrittenRevision {
  id: string;
  rev: string;
  baseRev: string | null;
}

/** The revisions that one feature caused: of its object, then of its land uses. */
export type FeatureWrite = WrittenRevision[];

function toRow(record: ImportRecord): typeof imports.$inferInsert {
  const { id, companyId, regionId, userId, ...rest } = record;
  const { status, layerSignature, createdAt, ...state } = rest;
  const columns = { id, companyId, regionId, userId, status, createdAt };
  return { ...columns, layerSignature, state: JSON.stringify(state) };
}

async function selectImports(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<ImportRecord[]> {
  const rows = await executor
    .select()
    .from(imports)
    .where(condition)
    .orderBy(desc(imports.createdAt))
    .limit(limit);
  return rows.map(({ state, ...columns }) => ({
    ...columns,
    ...(JSON.parse(state) as ImportState),
  }));
}

function matchScope({ companyId, regionId }: ImportScopeDto): SQL | undefined {
  return and(eq(imports.companyId, companyId), eq(imports.regionId, regionId));
}

export async function insertImport(
  executor: Executor,
  record: ImportRecord,
): Promise<void> {
  await executor.insert(imports).values(toRow(record));
}

/** Call it under the company's lock, on a record read under that lock. */
export async function updateImport(
  executor: Executor,
  record: ImportRecord,
): Promise<void> {
  await executor
    .update(imports)
    .set(toRow(record))
    .where(eq(imports.id, record.id));
}

export async function deleteDraftImport(
  executor: Executor,
  id: string,
): Promise<void> {
  await executor
    .delete(imports)
    .where(and(eq(imports.id, id), eq(imports.status, 'draft')));
}

export async function findImport(
  executor: Executor,
  id: string,
): Promise<ImportRecord | null> {
  const [record] = await selectImports(executor, eq(imports.id, id), 1);
  return record ?? null;
}

/** Newest first. Lists everybody's imports if `userId` is null. */
export function listStartedImports(
  executor: Executor,
  scope: ImportScopeDto,
  userId: string | null,
): Promise<ImportRecord[]> {
  const condition = and(
    matchScope(scope),
    ne(imports.status, 'draft'),
    userId === null ? undefined : eq(imports.userId, userId),
  );
  return selectImports(executor, condition, LISTED_IMPORT_COUNT);
}

export async function hasWritingImport(
  executor: Executor,
  scope: ImportScopeDto,
): Promise<boolean> {
  const condition = and(
    matchScope(scope),
    inArray(imports.status, ['running', 'undoing']),
  );
  return (await selectImports(executor, condition, 1)).length > 0;
}

export async function findRememberedMapping(
  executor: Executor,
  companyId: string,
  layerSignature: string,
): Promise<ImportMapping | null> {
  const condition = and(
    eq(imports.companyId, companyId),
    eq(imports.layerSignature, layerSignature),
  );
  const [record] = await selectImports(executor, condition, 1);
  return record?.choice?.mapping ?? null;
}

export async function insertBatch(
  executor: Executor,
  importId: string,
  batchIndex: number,
  writes: FeatureWrite[],
): Promise<void> {
  await executor
    .insert(importBatches)
    .values({ importId, batchIndex, writes: JSON.stringify(writes) });
}

/** Deletes the newest batch and returns its writes, or null if none is left. */
export async function popBatch(
  executor: Executor,
  importId: string,
): Promise<FeatureWrite[] | null> {
  const matchImport = eq(importBatches.importId, importId);
  const [batch] = await executor
    .select()
    .from(importBatches)
    .where(matchImport)
    .orderBy(desc(importBatches.batchIndex))
    .limit(1);
  if (!batch) return null;
  await executor
    .delete(importBatches)
    .where(and(matchImport, eq(importBatches.batchIndex, batch.batchIndex)));
  return JSON.parse(batch.writes) as FeatureWrite[];
}

/** Returns the documents as they were before `writes`. */
export async function listBaseRevisions(
  executor: Executor,
  companyId: string,
  writes: WrittenRevision[],
): Promise<AnyDocument[]> {
  const baseRevsById = new Map(
    writes.flatMap(({ id, baseRev }) => (baseRev ? [[id, baseRev]] : [])),
  );
  const rows = await executor
    .select({ body: revisions.body })
    .from(revisions)
    .where(
      and(
        eq(revisions.companyId, companyId),
        inArray(revisions.documentId, [...baseRevsById.keys()]),
        inArray(revisions.rev, [...new Set(baseRevsById.values())]),
      ),
    );
  return rows
    .map((row) => parseBody(row))
    .filter(({ id, rev }) => baseRevsById.get(id) === rev);
}
