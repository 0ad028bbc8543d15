import {
  DomainError,
  isEntity,
  type DraftOf,
  type InviteRequest,
  type Role,
} from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import { createAppLinkUrl } from '../app-links/app-links.service';
import type { UserDto } from '../auth/dto/session.dto';
import { findUserByEmail } from '../auth/users.repository';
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
  findDocument,
} from '../documents/documents.repository';
import { enqueueMail } from '../mail/mail.service';
import { assertAdministrator } from '../members/members.service';
import { issueToken } from '../tokens/tokens.service';
import { createInvitationMail } from './invitation-mail';
import { INVITATION_TOKEN } from './invitation-token';

export async function getRole(
  executor: Executor,
  companyId: string,
  roleId: string,
): Promise<Role> {
  const role = await findDocument(executor, companyId, roleId);
  if (!isEntity(role, 'role') || role.deleted) {
    throw new DomainError('REFERENCE_NOT_FOUND', { referenceId: roleId });
  }
  return role;
}

/** Reuses the document of an earlier invitation or membership of that address. */
async function createInvitedMember(
  { executor, companyId }: CompanyTransaction,
  { email, roleId }: InviteRequest,
): Promise<DraftOf<'member'>> {
  const reader = createDocumentReader(executor, companyId);
  const members = await reader.listByEntity('member');
  const existing = members.find((member) => member.email === email);
  if (existing?.status === 'active') {
    throw new DomainError('ALREADY_A_MEMBER');
  }
  return {
    entity: 'member',
    id: randomUUID(),
    userId: null,
    ...existing,
    email,
    roleId,
    status: 'invited',
  };
}

async function enqueueInvitationMail(
  { context, executor, companyId }: CompanyTransaction,
  request: InviteRequest,
  { inviterName, code }: { inviterName: string; code: string },
): Promise<void> {
  const company = await getCompany(executor, companyId);
  const role = await getRole(executor, companyId, request.roleId);
  const recipient = await findUserByEmail(executor, request.email);
  const language = recipient?.language ?? request.language;
  const url = createAppLinkUrl(context, { screen: 'join', code, language });
  await enqueueMail(executor, {
    to: request.email,
    language,
    content: createInvitationMail(
      { companyName: company.name, inviterName, role, code, url },
      language,
    ),
  });
}

/** Inviting an address again sends a new code and revokes the earlier one. */
export function inviteMember(
  context: AppContext,
  inviter: UserDto,
  { companyId, ...request }: InviteRequest & { companyId: string },
): Promise<void> {
  return runCompanyTransaction(context, companyId, async (transaction) => {
    await assertAdministrator(transaction, inviter.id);
    const member = await createInvitedMember(transaction, request);
    const { token, expiresAt } = await issueToken(
      transaction.executor,
      INVITATION_TOKEN,
      { subjectId: member.id, payload: { companyId } },
    );
    await writeDocuments(
      transaction,
      [{ ...member, invitationExpiresAt: expiresAt.toISOString() }],
      inviter.id,
    );
    await enqueueInvitationMail(transaction, request, {
      inviterName: inviter.name,
      code: token,
    });
  });
}
