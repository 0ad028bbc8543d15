import {
  DomainError,
  isAdministrator,
  isEntity,
  type Member,
} from '@standbook/domain';
import type { AppContext } from '../context';
import { writeDocuments } from '../documents/apply-change-set';
import {
  runCompanyTransaction,
  type CompanyTransaction,
} from '../documents/company-transaction';
import { findDocument } from '../documents/documents.repository';
import { getCompanyAccess } from './memberships.service';

export interface MemberKey {
  companyId: string;
  memberId: string;
}

/** Throws `NOT_A_MEMBER` or `PERMISSION_DENIED`. */
export async function assertAdministrator(
  { executor, companyId }: CompanyTransaction,
  userId: string,
): Promise<void> {
  const { actor } = await getCompanyAccess(executor, userId, companyId);
  if (!isAdministrator(actor.role)) {
    throw new DomainError('PERMISSION_DENIED');
  }
}

export async function getMember(
  { executor, companyId }: CompanyTransaction,
  memberId: string,
): Promise<Member> {
  const member = await findDocument(executor, companyId, memberId);
  if (!isEntity(member, 'member')) {
    throw new DomainError('NOT_FOUND', { memberId });
  }
  return member;
}

export function toRemovedMember(member: Member): Member {
  return { ...member, status: 'removed', invitationExpiresAt: null };
}

/** An administrator may remove anybody, and every member themselves. */
export function removeMember(
  context: AppContext,
  userId: string,
  { companyId, memberId }: MemberKey,
): Promise<void> {
  return runCompanyTransaction(context, companyId, async (transaction) => {
    const { actor } = await getCompanyAccess(
      transaction.executor,
      userId,
      companyId,
    );
    const member = await getMember(transaction, memberId);
    if (member.userId !== userId && !isAdministrator(actor.role)) {
      throw new DomainError('PERMISSION_DENIED');
    }
    await writeDocuments(transaction, [toRemovedMember(member)], userId);
  });
}
