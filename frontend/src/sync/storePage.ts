import { and, eq, lt, sql } from 'drizzle-orm';

import type { PullPage } from '../api';
import {
  deleteDocuments,
  documents,
  revisions,
  scopes,
  serverVersions,
  upsertDocuments,
  type Transaction,
} from '../database';
import { matchChangeSetStatus, setRevisionsQueued } from './queuedRevisions';
import { matchScopeDocuments, type Scope } from './scopes';

/** Returns the number of documents that became visible. */
async function writeServerVersions(
  transaction: Transaction,
  { id: scopeId, generation }: Scope,
  documentsJson: string,
): Promise<number> {
  const pageRows = sql`SELECT value AS body, ${generation} AS generation FROM json_each(${documentsJson})`;
  const queuedRows = await transaction
    .select({ id: serverVersions.id })
    .from(serverVersions)
    .where(eq(serverVersions.scopeId, scopeId))
    .limit(1);
  if (queuedRows.length === 0) {
    return upsertDocuments(transaction, pageRows);
  }
  const isQueued = sql`value ->> '$.id' IN (SELECT id FROM server_versions)`;
  await transaction.run(sql`
    REPLACE INTO server_versions (id, scope_id, generation, body)
    SELECT value ->> '$.id', ${scopeId}, ${generation}, value
    FROM json_each(${documentsJson}) WHERE ${isQueued}`);
  return upsertDocuments(transaction, sql`${pageRows} WHERE NOT (${isQueued})`);
}

/** Removes what the server did not send again after a reset. */
async function deleteStaleVersions(
  transaction: Transaction,
  scope: Scope,
): Promise<void> {
  await transaction
    .update(serverVersions)
    .set({ body: null })
    .where(
      and(
        eq(serverVersions.scopeId, scope.id),
        lt(serverVersions.generation, scope.generation),
      ),
    );
  await deleteDocuments(
    transaction,
    and(
      matchScopeDocuments(scope),
      lt(documents.generation, scope.generation),
      sql`${documents.id} NOT IN (SELECT id FROM server_versions)`,
    ),
  );
}

/**
 * Stores `page` and its cursor. The caller must not push while it pulls: a last
 * page confirms every applied change set, so it has to be requested after them.
 */
export async function storePage(
  transaction: Transaction,
  storedScope: Scope,
  page: PullPage,
): Promise<void> {
  const scope = page.isReset
    ? {
        ...storedScope,
        generation: storedScope.generation + 1,
        isResetting: true,
      }
    : storedScope;
  const count = await writeServerVersions(
    transaction,
    scope,
    page.documentsJson,
  );
  if (!page.hasMore) {
    if (scope.isResetting) {
      await deleteStaleVersions(transaction, scope);
    }
    await setRevisionsQueued(
      transaction,
      and(eq(revisions.scopeId, scope.id), matchChangeSetStatus('applied')),
      false,
    );
  }
  await transaction
    .update(scopes)
    .set({
      cursor: page.cursor,
      generation: scope.generation,
      isResetting: scope.isResetting && page.hasMore,
      isDownloaded: scope.isDownloaded || !page.hasMore,
      receivedCount: scope.receivedCount + (scope.isDownloaded ? 0 : count),
    })
    .where(eq(scopes.id, scope.id));
  if (!scope.isDownloaded) {
    transaction.markChanged(['syncState']);
  }
}
