import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import {
  changeSets,
  deleteDocuments,
  documents,
  matchAnyOf,
  revisions,
  serverVersions,
  upsertDocuments,
  type Transaction,
} from '../database';

type ChangeSetStatus = (typeof changeSets.$inferSelect)['status'];

/** Matches the revisions whose change set has one of `statuses`. */
export function matchChangeSetStatus(...statuses: ChangeSetStatus[]): SQL {
  return sql`EXISTS (
    SELECT 1 FROM ${changeSets}
    WHERE ${changeSets.id} = ${revisions.changeSetId} AND ${inArray(changeSets.status, statuses)}
  )`;
}

/**
 * Restores the invariant for `documentIds`: `documents` holds the newest queued
 * revision with the server version set aside, or else the server version.
 */
export async function refreshShownDocuments(
  transaction: Transaction,
  documentIds: string[],
): Promise<void> {
  if (documentIds.length === 0) {
    return;
  }
  const isQueued = sql`${revisions.isQueued} = 1 AND ${matchAnyOf(revisions.documentId, documentIds)}`;
  await transaction.run(sql`
    INSERT INTO server_versions (id, scope_id, generation, body)
    SELECT document_id, scope_id, coalesce(documents.generation, 0), documents.body
    FROM revisions LEFT JOIN documents ON documents.id = document_id
    WHERE ${isQueued}
    ON CONFLICT (id) DO NOTHING`);
  await upsertDocuments(
    transaction,
    sql`SELECT body, 0 AS generation FROM revisions WHERE position IN (
      SELECT max(position) FROM revisions WHERE ${isQueued} GROUP BY document_id
    )`,
  );

  const isReleased = sql`${matchAnyOf(serverVersions.id, documentIds)}
    AND ${serverVersions.id} NOT IN (SELECT document_id FROM revisions WHERE ${isQueued})`;
  await upsertDocuments(
    transaction,
    sql`SELECT body, generation FROM server_versions WHERE ${isReleased} AND body IS NOT NULL`,
  );
  await deleteDocuments(
    transaction,
    sql`${documents.id} IN (SELECT id FROM server_versions WHERE ${isReleased} AND body IS NULL)`,
  );
  await transaction.delete(serverVersions).where(isReleased);
}

/** Adds the revisions that match `condition` to the queue, or releases them. */
export async function setRevisionsQueued(
  transaction: Transaction,
  condition: SQL | undefined,
  isQueued: boolean,
): Promise<void> {
  const rows = await transaction
    .update(revisions)
    .set({ isQueued })
    .where(and(eq(revisions.isQueued, !isQueued), condition))
    .returning({ documentId: revisions.documentId });
  await refreshShownDocuments(
    transaction,
    rows.map(({ documentId }) => documentId),
  );
}
