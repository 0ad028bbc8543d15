import {
  readHistoryPage,
  type HistoryPage,
  type HistoryQuery,
} from '@standbook/domain';
import type { AppContext } from '../context';
import { getCompanyAccess } from '../members/memberships.service';
import { findDocument } from './documents.repository';
import {
  listRevisionDocuments,
  listRevisionEntries,
} from './revisions.repository';

export async function getHistoryPage(
  { database }: AppContext,
  userId: string,
  { companyId, documentId, cursor }: HistoryQuery & { documentId: string },
): Promise<HistoryPage> {
  const { actor } = await getCompanyAccess(database, userId, companyId);
  return readHistoryPage(
    {
      getCurrent: () => findDocument(database, companyId, documentId),
      listEntries: () => listRevisionEntries(database, companyId, [documentId]),
      listDocuments: (revs) =>
        listRevisionDocuments(database, companyId, documentId, revs),
    },
    { actor, cursor },
  );
}
