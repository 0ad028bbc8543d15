import {
  ACTIVE_AREA_TYPES,
  type GeoObject,
  type LicenceSnapshot,
} from '@standbook/domain';
import { and, desc, eq, sql } from 'drizzle-orm';

import { matchAnyOf, parseDocument } from './documentQueries';
import type { DatabaseReader, Transaction } from './localDatabase';
import { documents, scopes, serverVersions, settings } from './schema';
import { getSetting, setSetting } from './settings';

export interface StoredLicenceSnapshot extends LicenceSnapshot {
  receivedAt: string;
}

export interface QueuedArea {
  current: GeoObject;
  /** Null for an object that no pull has delivered yet. */
  serverVersion: GeoObject | null;
}

function getSnapshotKey(companyId: string): string {
  return `licenceSnapshot:${companyId}`;
}

export async function findLicenceSnapshot(
  reader: DatabaseReader,
  companyId: string,
): Promise<StoredLicenceSnapshot | null> {
  const text = await getSetting(reader, getSnapshotKey(companyId));
  return text === null ? null : (JSON.parse(text) as StoredLicenceSnapshot);
}

export async function storeLicenceSnapshot(
  transaction: Transaction,
  companyId: string,
  snapshot: StoredLicenceSnapshot,
): Promise<void> {
  await setSetting(
    transaction,
    getSnapshotKey(companyId),
    JSON.stringify(snapshot),
  );
  transaction.markChanged(['licenceEvent']);
}

export async function deleteLicenceSnapshot(
  transaction: Transaction,
  companyId: string,
): Promise<void> {
  await transaction
    .delete(settings)
    .where(eq(settings.key, getSnapshotKey(companyId)));
}

/** During a reset, a region still lacks what the role has just become able to read. */
export async function listCompleteScopeIds(
  reader: DatabaseReader,
): Promise<string[]> {
  const rows = await reader
    .select({ id: scopes.id })
    .from(scopes)
    .where(and(eq(scopes.isDownloaded, true), eq(scopes.isResetting, false)));
  return rows.map(({ id }) => id);
}

/** Returns hectares. The literals must match the partial index, which alone is read. */
export async function sumActiveArea(
  reader: DatabaseReader,
  regionId: string,
): Promise<number> {
  const [row] = await reader.values<[number | null]>(sql`
    SELECT sum(area_hundredths) FROM documents INDEXED BY documents_by_active_area
    WHERE region_id = ${regionId} AND active_forest = 1 AND deleted = 0 AND archived = 0`);
  return (row?.[0] ?? 0) / 100;
}

/** Lists the largest stands and other areas that show an edit which no pull has confirmed. */
export async function listQueuedAreas(
  reader: DatabaseReader,
  regionIds: string[],
  limit: number,
): Promise<QueuedArea[]> {
  const rows = await reader
    .select({ body: documents.body, serverBody: serverVersions.body })
    .from(serverVersions)
    // A cross join fixes the join order, so that the short queue is the outer loop.
    .crossJoin(documents)
    .where(
      and(
        eq(documents.id, serverVersions.id),
        matchAnyOf(serverVersions.scopeId, regionIds),
        matchAnyOf(documents.objectType, ACTIVE_AREA_TYPES),
      ),
    )
    .orderBy(desc(documents.areaHundredths))
    .limit(limit);
  return rows.map(({ body, serverBody }) => ({
    current: parseDocument<GeoObject>({ body }),
    serverVersion:
      serverBody === null
        ? null
        : parseDocument<GeoObject>({ body: serverBody }),
  }));
}
