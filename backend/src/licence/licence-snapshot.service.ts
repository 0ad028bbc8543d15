import {
  describeAreaChange,
  isEntity,
  MAX_LISTED_CHANGE_COUNT,
  type Company,
  type LicenceSnapshot,
  type MemberActor,
} from '@standbook/domain';
import type { AppContext } from '../context';
import type { Executor } from '../database/database';
import { createDocumentReader } from '../documents/documents.repository';
import { getCompanyAccess } from '../members/memberships.service';
import { listChangedObjects } from './licence.repository';
import { getLicenceFigures } from './licence.service';

async function listAreaChanges(
  executor: Executor,
  { id: companyId, lastInvoiceDate }: Company,
  actor: MemberActor,
): Promise<Pick<LicenceSnapshot, 'changes' | 'hasMoreChanges'>> {
  if (lastInvoiceDate === null) {
    return { changes: [], hasMoreChanges: false };
  }
  const rows = await listChangedObjects(executor, {
    companyId,
    actor,
    limit: MAX_LISTED_CHANGE_COUNT + 1,
  });
  const listedRows = rows.slice(0, MAX_LISTED_CHANGE_COUNT);
  const objects = await createDocumentReader(executor, companyId).getDocuments(
    listedRows.map(({ id }) => id),
  );
  const changes = listedRows.flatMap(({ id, invoicedHa }) => {
    const object = objects.find((candidate) => candidate.id === id);
    return isEntity(object, 'geoObject')
      ? (describeAreaChange(object, invoicedHa, lastInvoiceDate) ?? [])
      : [];
  });
  return { changes, hasMoreChanges: rows.length > listedRows.length };
}

export function getLicenceSnapshot(
  { database }: AppContext,
  userId: string,
  companyId: string,
): Promise<LicenceSnapshot> {
  // One consistent read, so that totals and changes agree during a push.
  return database.transaction(
    async (executor) => {
      const { actor } = await getCompanyAccess(executor, userId, companyId);
      const { company, regions } = await getLicenceFigures(executor, companyId);
      return {
        lastInvoiceDate: company.lastInvoiceDate,
        lastInvoiceActiveHa: company.lastInvoiceActiveHa,
        regions,
        ...(await listAreaChanges(executor, company, actor)),
      };
    },
    { isolationLevel: 'repeatable read' },
  );
}
