import type {
  AnyDocument,
  Conflict,
  Region,
  Violation,
} from '@standbook/domain';
import { count, countDistinct, eq, ne, sql, type SQL } from 'drizzle-orm';

import {
  attachments,
  changeSets,
  getDocuments,
  listDocuments,
  parseDocument,
  revisions,
  scopes,
  type DatabaseReader,
} from '../database';
import { IS_READY_FOR_UPLOAD } from './attachmentQueue';
import { loadChangeSets } from './changeQueue';
import type { QueueCounts } from './syncStatus';

/** A change set, or the files of one document whose change set is applied. */
export interface QueueItem {
  id: string;
  companyId: string;
  action: 'create' | 'update' | 'delete' | 'upload';
  editedAt: string;
  documentCount: number;
  /** The first document; null for a file whose document left the device. */
  document: AnyDocument | null;
  error: Violation | null;
}

export interface RegionDownload {
  region: Region;
  state: 'notDownloaded' | 'downloading' | 'downloaded';
  /** Documents received by the first download. The total is unknown. */
  receivedCount: number;
}

const IS_REJECTED_ATTACHMENT = eq(attachments.status, 'rejected');

function getAction(
  document: AnyDocument,
  baseRev: string | null,
): QueueItem['action'] {
  if (document.deleted) {
    return 'delete';
  }
  return baseRev === null ? 'create' : 'update';
}

async function listChangeSetItems(
  reader: DatabaseReader,
  status: 'pending' | 'rejected',
): Promise<QueueItem[]> {
  const rows = await reader
    .select({
      entry: changeSets,
      baseRev: revisions.baseRev,
      body: revisions.body,
    })
    .from(changeSets)
    .innerJoin(
      revisions,
      sql`${revisions.position} = (
        SELECT min(position) FROM revisions WHERE change_set_id = ${changeSets.id})`,
    )
    .where(eq(changeSets.status, status))
    .orderBy(changeSets.position);
  return rows.map((row) => {
    const { id, companyId, editedAt, documentCount, error } = row.entry;
    const document = parseDocument(row);
    const action = getAction(document, row.baseRev);
    return { id, companyId, action, editedAt, documentCount, document, error };
  });
}

async function listUploadItems(
  reader: DatabaseReader,
  condition: SQL,
): Promise<QueueItem[]> {
  const rows = await reader
    .select()
    .from(attachments)
    .where(condition)
    .groupBy(attachments.documentId)
    .orderBy(attachments.updatedAt);
  const documents = await getDocuments(
    reader,
    rows.flatMap(({ documentId }) => documentId ?? []),
  );
  return rows.map(({ id, documentId, companyId, updatedAt, error }) => ({
    id: documentId ?? id,
    companyId,
    action: 'upload',
    editedAt: new Date(updatedAt).toISOString(),
    documentCount: 1,
    document: documents.find((document) => document.id === documentId) ?? null,
    error,
  }));
}

export async function listPendingItems(
  reader: DatabaseReader,
): Promise<QueueItem[]> {
  return [
    ...(await listChangeSetItems(reader, 'pending')),
    ...(await listUploadItems(reader, IS_READY_FOR_UPLOAD)),
  ];
}

/** The entries of "Needs attention". */
export async function listRejectedItems(
  reader: DatabaseReader,
): Promise<QueueItem[]> {
  return [
    ...(await listChangeSetItems(reader, 'rejected')),
    ...(await listUploadItems(reader, IS_REJECTED_ATTACHMENT)),
  ];
}

/** Returns the documents of a change set, for correcting a rejected one. */
export async function listChangeSetDocuments(
  reader: DatabaseReader,
  changeSetId: string,
): Promise<AnyDocument[]> {
  const rows = await reader
    .select({ body: revisions.body })
    .from(revisions)
    .where(eq(revisions.changeSetId, changeSetId))
    .orderBy(revisions.position);
  return rows.map((row) => parseDocument(row));
}

/** Lists the user's lost edits, newest first. */
export async function listConflicts(
  reader: DatabaseReader,
): Promise<Conflict[]> {
  const conflicts = await listDocuments(reader, 'conflict');
  return conflicts.sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
}

export async function listRegionDownloads(
  reader: DatabaseReader,
  companyId?: string,
): Promise<RegionDownload[]> {
  const regions = await listDocuments(reader, 'region', { companyId });
  const storedScopes = await reader.select().from(scopes);
  return regions.map((region) => {
    const scope = storedScopes.find(({ id }) => id === region.id);
    if (!scope) {
      return { region, state: 'notDownloaded', receivedCount: 0 };
    }
    const state = scope.isDownloaded ? 'downloaded' : 'downloading';
    return { region, state, receivedCount: scope.receivedCount };
  });
}

/** Returns the pending and rejected change sets as JSON text. */
export async function exportUnsentWork(
  reader: DatabaseReader,
): Promise<string> {
  const entries = await reader
    .select()
    .from(changeSets)
    .where(ne(changeSets.status, 'applied'))
    .orderBy(changeSets.position);
  return JSON.stringify(await loadChangeSets(reader, entries), null, 2);
}

async function countItems(
  reader: DatabaseReader,
  status: 'pending' | 'rejected',
  attachmentCondition: SQL,
): Promise<number> {
  const changeSetRows = await reader
    .select({ value: count() })
    .from(changeSets)
    .where(eq(changeSets.status, status));
  const uploadRows = await reader
    .select({ value: countDistinct(attachments.documentId) })
    .from(attachments)
    .where(attachmentCondition);
  return (changeSetRows[0]?.value ?? 0) + (uploadRows[0]?.value ?? 0);
}

export async function countQueueItems(
  reader: DatabaseReader,
): Promise<QueueCounts> {
  return {
    pendingCount: await countItems(reader, 'pending', IS_READY_FOR_UPLOAD),
    rejectedCount: await countItems(reader, 'rejected', IS_REJECTED_ATTACHMENT),
    conflictCount: (await listConflicts(reader)).length,
  };
}

/** Returns null when no first download is under way. */
export async function countDownloadedDocuments(
  reader: DatabaseReader,
): Promise<number | null> {
  const [row] = await reader
    .select({ value: sql<number | null>`sum(${scopes.receivedCount})` })
    .from(scopes)
    .where(eq(scopes.isDownloaded, false));
  return row?.value ?? null;
}
