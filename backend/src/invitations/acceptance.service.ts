import {
  DomainError,
  isEntity,
  type InvitedRegisterRequest,
  type Member,
} from '@standbook/domain';
import type { NewSessionDto, UserDto } from '../auth/dto/session.dto';
import { hashPassword } from '../auth/passwords';
import { startSession } from '../auth/session.service';
import { findUserByEmail } from '../auth/users.repository';
import { createUser } from '../auth/users.service';
import { getCompany } from '../companies/companies.service';
import type { AppContext } from '../context';
import type { Executor } from '../database/database';
import { writeDocuments } from '../documents/apply-change-set';
import { runCompanyTransaction } from '../documents/company-transaction';
import { findDocument } from '../documents/documents.repository';
import { consumeToken, inspectToken } from '../tokens/tokens.service';
import type { InvitationDto } from './dto/invitation.dto';
import { INVITATION_TOKEN } from './invitation-token';
import { getRole } from './invitations.service';

/** Throws `TOKEN_INVALID` unless `code` belongs to an open invitation. */
async function getInvitedMember(
  executor: Executor,
  code: string,
): Promise<Member & { email: string }> {
  const token = await inspectToken(executor, INVITATION_TOKEN, code);
  const member =
    token?.status === 'valid'
      ? await findDocument(executor, token.payload.companyId, token.subjectId)
      : null;
  if (
    !isEntity(member, 'member') ||
    member.status !== 'invited' ||
    member.email === null
  ) {
    throw new DomainError('TOKEN_INVALID');
  }
  return { ...member, email: member.email };
}

/** Activates the invited member for the user that `resolveUser` returns. */
async function redeemInvitation(
  context: AppContext,
  code: string,
  resolveUser: (executor: Executor, email: string) => Promise<UserDto>,
): Promise<UserDto> {
  const { companyId } = await getInvitedMember(context.database, code);
  return runCompanyTransaction(context, companyId, async (transaction) => {
    const { executor } = transaction;
    // Read again under the company's lock, which a withdrawal also takes.
    const member = await getInvitedMember(executor, code);
    const user = await resolveUser(executor, member.email);
    if (user.email !== member.email) {
      throw new DomainError('INVITATION_EMAIL_MISMATCH');
    }
    await consumeToken(executor, INVITATION_TOKEN, code);
    const activeMember: Member = {
      ...member,
      userId: user.id,
      name: user.name,
      status: 'active',
      invitationExpiresAt: null,
    };
    await writeDocuments(transaction, [activeMember], user.id);
    return user;
  });
}

/** Only the owner of the mailbox has `code`, so `hasAccount` tells nobody else. */
export async function describeInvitation(
  { database }: AppContext,
  code: string,
): Promise<InvitationDto> {
  const { companyId, email, roleId } = await getInvitedMember(database, code);
  const company = await getCompany(database, companyId);
  return {
    companyId,
    companyName: company.name,
    email,
    role: await getRole(database, companyId, roleId),
    hasAccount: (await findUserByEmail(database, email)) !== null,
  };
}

export async function acceptInvitation(
  context: AppContext,
  user: UserDto,
  code: string,
): Promise<void> {
  await redeemInvitation(context, code, () => Promise.resolve(user));
}

export async function registerInvitedUser(
  context: AppContext,
  { code, name, password, language }: InvitedRegisterRequest,
): Promise<NewSessionDto> {
  const passwordHash = await hashPassword(context.config, password);
  const user = await redeemInvitation(context, code, (executor, email) =>
    createUser(executor, { email, name, language, passwordHash }),
  );
  return startSession(context, user);
}
