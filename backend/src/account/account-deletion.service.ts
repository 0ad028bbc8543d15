import {
  DomainError,
  isLastAdministrator,
  type DocumentContent,
  type Member,
} from '@standbook/domain';
import { assertCurrentPassword } from '../auth/password.service';
import { deleteUser } from '../auth/users.repository';
import { getCompany } from '../companies/companies.service';
import type { AppContext } from '../context';
import type { Executor } from '../database/database';
import { writeDocuments } from '../documents/apply-change-set';
import {
  runCompanyTransaction,
  type CompanyTransaction,
} from '../documents/company-transaction';
import {
  createDocumentReader,
  listAllConflicts,
} from '../documents/documents.repository';
import { rewriteRevisions } from '../documents/revisions.repository';
import {
  getMember,
  toRemovedMember,
  type MemberKey,
} from '../members/members.service';
import { listMemberships } from '../members/memberships.repository';

/** Blanks a member, or the copy of one that a conflict holds. */
function anonymiseContent<Content extends DocumentContent>(
  content: Content,
): Content {
  const document: DocumentContent = content;
  return document.entity === 'conflict'
    ? { ...content, losingContent: anonymiseContent(document.losingContent) }
    : { ...content, email: null, name: '' };
}

/**
 * Returns the invitations that must be withdrawn because nobody would administer
 * them. Throws `ACCOUNT_IS_LAST_ADMINISTRATOR` if active members would be left so.
 */
async function checkDeparture(
  executor: Executor,
  { companyId, memberId }: MemberKey,
): Promise<Member[]> {
  const reader = createDocumentReader(executor, companyId);
  const members = await reader.listByEntity('member');
  const roles = await reader.listByEntity('role');
  const member = members.find(({ id }) => id === memberId);
  if (!member || !isLastAdministrator(member, members, roles)) {
    return [];
  }
  const otherMembers = members.filter(({ id }) => id !== memberId);
  if (otherMembers.some(({ status }) => status === 'active')) {
    const { name: companyName } = await getCompany(executor, companyId);
    throw new DomainError('ACCOUNT_IS_LAST_ADMINISTRATOR', { companyName });
  }
  return otherMembers.filter(({ status }) => status === 'invited');
}

async function anonymiseMember(
  transaction: CompanyTransaction,
  memberId: string,
): Promise<void> {
  const { executor, companyId } = transaction;
  const invitations = await checkDeparture(executor, { companyId, memberId });
  const member = await getMember(transaction, memberId);
  const conflicts = await listAllConflicts(executor, companyId);
  const personalDocuments = [
    toRemovedMember(member),
    ...conflicts.filter(({ losingContent }) => losingContent.id === memberId),
  ];
  await writeDocuments(transaction, [
    ...personalDocuments.map(anonymiseContent),
    ...invitations.map(toRemovedMember),
  ]);
  for (const { id } of personalDocuments) {
    await rewriteRevisions(executor, companyId, id, anonymiseContent);
  }
}

/** The companies keep their records, whose author is then a former member without a name. */
export async function deleteAccount(
  context: AppContext,
  userId: string,
  password: string,
): Promise<void> {
  await assertCurrentPassword(context, userId, password);
  const memberships = await listMemberships(context.database, userId);
  // Each company has its own transaction, so all are checked before any is changed.
  for (const membership of memberships) {
    await checkDeparture(context.database, membership);
  }
  for (const { companyId, memberId } of memberships) {
    await runCompanyTransaction(context, companyId, (transaction) =>
      anonymiseMember(transaction, memberId),
    );
  }
  await deleteUser(context.database, userId);
}
