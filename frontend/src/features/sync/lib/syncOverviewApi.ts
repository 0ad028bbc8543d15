import type { AnyDocument, Conflict } from '@standbook/domain';
import { getDocuments, type DatabaseReader } from '../../../database';
import { localApi } from '../../../store';
import {
  listConflicts,
  listPendingItems,
  listRejectedItems,
  type QueueItem,
} from '../../../sync';

export interface ConflictEntry {
  conflict: Conflict;
  /** Null when the document's region is not on the device. */
  current: AnyDocument | null;
}

export interface SyncOverview {
  pendingItems: QueueItem[];
  rejectedItems: QueueItem[];
  conflictEntries: ConflictEntry[];
}

async function loadSyncOverview(reader: DatabaseReader): Promise<SyncOverview> {
  const conflicts = await listConflicts(reader);
  const currentDocuments = await getDocuments(
    reader,
    conflicts.map(({ documentId }) => documentId),
  );

  return {
    pendingItems: await listPendingItems(reader),
    rejectedItems: await listRejectedItems(reader),
    conflictEntries: conflicts.map((conflict) => ({
      conflict,
      current:
        currentDocuments.find(({ id }) => id === conflict.documentId) ?? null,
    })),
  };
}

export const { useGetSyncOverviewQuery, useGetDocumentsByIdQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      getSyncOverview: build.query<SyncOverview, void>({
        query: () => loadSyncOverview,
        providesTags: ['syncState', 'conflict', 'geoObject'],
      }),
      getDocumentsById: build.query<AnyDocument[], string[]>({
        query: (ids) => (reader) => getDocuments(reader, ids),
      }),
    }),
  });
