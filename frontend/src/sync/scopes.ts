import {
  DomainError,
  type DocumentChange,
  type Region,
} from '@standbook/domain';
import { and, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';

import {
  deleteDocuments,
  documents,
  getDocument,
  revisions,
  scopes,
  serverVersions,
  type DatabaseReader,
  type Transaction,
} from '../database';
import { matchChangeSetStatus } from './queuedRevisions';

export type Scope = typeof scopes.$inferSelect;

export function isCompanyScope(scope: Scope): boolean {
  return scope.id === scope.companyId;
}

export function matchScopeDocuments(scope: Scope): SQL | undefined {
  return isCompanyScope(scope)
    ? and(isNull(documents.regionId), eq(documents.companyId, scope.id))
    : eq(documents.regionId, scope.id);
}

export async function findScope(
  reader: DatabaseReader,
  id: string,
): Promise<Scope | null> {
  const [scope] = await reader.select().from(scopes).where(eq(scopes.id, id));
  return scope ?? null;
}

export async function addScopes(
  transaction: Transaction,
  rows: (typeof scopes.$inferInsert)[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const addedRows = await transaction
    .insert(scopes)
    .values(rows)
    .onConflictDoNothing()
    .returning({ id: scopes.id });
  if (addedRows.length > 0) {
    transaction.markChanged(['syncState']);
  }
}

export function addRegionScopes(
  transaction: Transaction,
  regions: Region[],
): Promise<void> {
  return addScopes(
    transaction,
    regions.map(({ id, companyId }) => ({ id, companyId })),
  );
}

/** Only a pull confirms a change, so its region must be kept in sync. */
export function addScopesForChanges(
  transaction: Transaction,
  changes: DocumentChange[],
): Promise<void> {
  const newRegions = changes
    .filter(({ previous, next }) => next.entity === 'region' && !previous)
    .map(({ next: { id, companyId } }) => ({
      id,
      companyId,
      isDownloaded: true,
    }));
  const companyIdByScopeId = new Map(
    changes.map(({ next }) => [
      next.regionId ?? next.companyId,
      next.companyId,
    ]),
  );
  return addScopes(transaction, [
    ...newRegions,
    ...[...companyIdByScopeId].map(([id, companyId]) => ({ id, companyId })),
  ]);
}

/** Deletes the scope's documents. Its change sets stay, but are no longer shown. */
export async function deleteScope(
  transaction: Transaction,
  scope: Scope,
): Promise<void> {
  await transaction
    .update(revisions)
    .set({ isQueued: false })
    .where(and(eq(revisions.isQueued, true), eq(revisions.scopeId, scope.id)));
  await transaction
    .delete(serverVersions)
    .where(eq(serverVersions.scopeId, scope.id));
  await deleteDocuments(transaction, matchScopeDocuments(scope));
  await transaction.delete(scopes).where(eq(scopes.id, scope.id));
  transaction.markChanged(['syncState']);
}

async function hasPendingRevisions(
  reader: DatabaseReader,
  scopeId: string,
): Promise<boolean> {
  const rows = await reader
    .select({ position: revisions.position })
    .from(revisions)
    .where(and(eq(revisions.scopeId, scopeId), matchChangeSetStatus('pending')))
    .limit(1);
  return rows.length > 0;
}

export async function removeRegionScope(
  transaction: Transaction,
  regionId: string,
): Promise<void> {
  if (await hasPendingRevisions(transaction, regionId)) {
    throw new DomainError('REGION_HAS_UNSENT_CHANGES');
  }
  const scope = await findScope(transaction, regionId);
  if (scope) {
    await deleteScope(transaction, scope);
  }
}

/** Regions with an unfinished first download come last. */
function listRegionScopes(
  reader: DatabaseReader,
  companyId: string,
): Promise<Scope[]> {
  return reader
    .select()
    .from(scopes)
    .where(and(eq(scopes.companyId, companyId), ne(scopes.id, companyId)))
    .orderBy(sql`${scopes.isDownloaded} DESC, rowid`);
}

/** Deletes the scopes of removed regions, and returns those that can be pulled. */
export async function reconcileRegionScopes(
  transaction: Transaction,
  companyId: string,
): Promise<Scope[]> {
  const pullableScopes: Scope[] = [];
  for (const scope of await listRegionScopes(transaction, companyId)) {
    const [serverVersion] = await transaction
      .select({ body: serverVersions.body })
      .from(serverVersions)
      .where(eq(serverVersions.id, scope.id));
    const region = await getDocument(transaction, 'region', scope.id);
    if (region && !region.deleted) {
      // A region that was created here is unknown to the server until pushed.
      if (serverVersion?.body !== null) {
        pullableScopes.push(scope);
      }
    } else if (
      !serverVersion &&
      !(await hasPendingRevisions(transaction, scope.id))
    ) {
      await deleteScope(transaction, scope);
    }
  }
  return pullableScopes;
}
