import {
  DomainError,
  isAdministrator,
  type ImportStatus,
  type MemberActor,
} from '@standbook/domain';
import type { AppContext } from '../context';
import { findCompanyAccess } from '../members/memberships.repository';
import { getImportRecord } from './import-transaction';
import type { ImportRecord } from './imports.repository';

/** An import exists only for the member who uploaded it, and for administrators. */
export async function getImportAccess(
  { database }: AppContext,
  userId: string,
  importId: string,
): Promise<{ record: ImportRecord; actor: MemberActor }> {
  const record = await getImportRecord(database, importId);
  const access = await findCompanyAccess(database, userId, record.companyId);
  if (
    !access ||
    (record.userId !== userId && !isAdministrator(access.actor.role))
  ) {
    throw new DomainError('NOT_FOUND', { importId });
  }
  return { record, actor: access.actor };
}

export function checkStatus(
  { status }: ImportRecord,
  allowedStatuses: ImportStatus[],
): void {
  if (!allowedStatuses.includes(status)) {
    throw new DomainError('IMPORT_STATUS_CONFLICT', { status });
  }
}
