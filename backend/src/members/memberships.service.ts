import { DomainError, isEntity, type DocumentChange } from '@standbook/domain';
import type { Executor } from '../database/database';
import type { CompanyTransaction } from '../documents/company-transaction';
import {
  findCompanyAccess,
  replaceMemberships,
  type CompanyAccess,
} from './memberships.repository';

/** Every route that touches a company starts here. Throws `NOT_A_MEMBER`. */
export async function getCompanyAccess(
  executor: Executor,
  userId: string,
  companyId: string,
): Promise<CompanyAccess> {
  const access = await findCompanyAccess(executor, userId, companyId);
  if (!access) {
    throw new DomainError('NOT_A_MEMBER');
  }
  return access;
}

/** A write listener that keeps the memberships table equal to the member documents. */
export async function updateMemberships(
  { executor, companyId }: CompanyTransaction,
  changes: DocumentChange[],
): Promise<void> {
  const members = changes
    .map(({ next }) => next)
    .filter((next) => isEntity(next, 'member'));
  if (members.length > 0) {
    await replaceMemberships(executor, companyId, members);
  }
}
