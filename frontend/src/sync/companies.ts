import { and, eq, ne, sql } from 'drizzle-orm';

import {
  attachments,
  changeSets,
  companies,
  deleteLicenceSnapshot,
  revisions,
  scopes,
  type DatabaseReader,
  type Transaction,
} from '../database';
import { deleteAttachments } from './attachmentFiles';
import { updateAttachments } from './attachmentQueue';
import { markChangeSetsRejected } from './changeQueue';
import { matchChangeSetStatus, setRevisionsQueued } from './queuedRevisions';
import { addScopes, deleteScope } from './scopes';
import type { SyncContext } from './syncContext';

export async function addCompanies(
  transaction: Transaction,
  companyIds: string[],
): Promise<void> {
  for (const id of companyIds) {
    await transaction
      .insert(companies)
      .values({ id, isMember: true })
      .onConflictDoUpdate({ target: companies.id, set: { isMember: true } });
    await addScopes(transaction, [{ id, companyId: id }]);
  }
}

export async function listCompanyIds(
  reader: DatabaseReader,
): Promise<string[]> {
  const rows = await reader
    .select({ id: companies.id })
    .from(companies)
    .where(eq(companies.isMember, true));
  return rows.map(({ id }) => id);
}

export async function getEpoch(
  reader: DatabaseReader,
  companyId: string,
): Promise<string | null> {
  const [company] = await reader
    .select({ epoch: companies.epoch })
    .from(companies)
    .where(eq(companies.id, companyId));
  return company?.epoch ?? null;
}

/**
 * A new epoch means that the server's database was restored. Everything that it
 * acknowledged is queued again; positions keep it ahead of newer change sets.
 * Unsent ones count as replays too, since they can refer to lost documents.
 */
export async function adoptEpoch(
  transaction: Transaction,
  companyId: string,
  epoch: string,
): Promise<void> {
  await transaction
    .update(companies)
    .set({ epoch })
    .where(eq(companies.id, companyId));
  await transaction
    .update(changeSets)
    .set({ status: 'pending', isReplay: true })
    .where(
      and(
        ne(changeSets.status, 'rejected'),
        eq(changeSets.companyId, companyId),
      ),
    );
  await setRevisionsQueued(
    transaction,
    and(
      matchChangeSetStatus('pending'),
      sql`${revisions.scopeId} IN (SELECT id FROM scopes WHERE company_id = ${companyId})`,
    ),
    true,
  );
  await updateAttachments(
    transaction,
    and(
      eq(attachments.status, 'uploaded'),
      eq(attachments.companyId, companyId),
    ),
    { status: 'pending' },
  );
}

/**
 * Deletes a company's data after the user's removal. Unsent change sets move to
 * "Needs attention". The user's own applied ones are kept for their usual time,
 * because a database restore can also make a membership disappear.
 */
export async function removeCompany(
  context: SyncContext,
  companyId: string,
): Promise<void> {
  await deleteAttachments(
    context,
    and(eq(attachments.companyId, companyId), eq(attachments.status, 'cached')),
  );
  await context.database.write(async (transaction) => {
    const pendingRows = await transaction
      .select({ id: changeSets.id })
      .from(changeSets)
      .where(
        and(
          eq(changeSets.status, 'pending'),
          eq(changeSets.companyId, companyId),
        ),
      );
    await markChangeSetsRejected(
      transaction,
      pendingRows.map(({ id }) => id),
      { code: 'NOT_A_MEMBER' },
    );
    const companyScopes = await transaction
      .select()
      .from(scopes)
      .where(eq(scopes.companyId, companyId));
    for (const scope of companyScopes) {
      await deleteScope(transaction, scope);
    }
    await deleteLicenceSnapshot(transaction, companyId);
    await transaction
      .update(companies)
      .set({ isMember: false })
      .where(eq(companies.id, companyId));
  });
}
