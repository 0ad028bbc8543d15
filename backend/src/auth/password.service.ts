import {
  DomainError,
  emailSchema,
  PASSWORD_RESET_LIFETIME_MINUTES,
  type ChangePasswordRequest,
  type ResetPasswordRequest,
} from '@standbook/domain';
import { z } from 'zod';
import { createAppLinkUrl } from '../app-links/app-links.service';
import type { AppContext } from '../context';
import { runTransaction } from '../database/database';
import { defineJob } from '../jobs/job';
import { enqueueMail } from '../mail/mail.service';
import {
  consumeToken,
  countRecentTokens,
  issueToken,
  revokeTokens,
  type TokenType,
} from '../tokens/tokens.service';
import type { NewSessionDto } from './dto/session.dto';
import { createPasswordResetMail } from './password-reset-mail';
import { hashPassword, verifyPassword } from './passwords';
import { startSession, type Session } from './session.service';
import { deleteUserSessions } from './sessions.repository';
import {
  findUserByEmail,
  findUserById,
  lockUser,
  updateUser,
} from './users.repository';

/** Its subject is the user. */
const PASSWORD_RESET_TOKEN: TokenType<null> = {
  purpose: 'passwordReset',
  format: 'code',
  lifetimeMs: PASSWORD_RESET_LIFETIME_MINUTES * 60 * 1000,
  payloadSchema: z.null(),
};

/** Per user and code lifetime. A further request leaves the last code valid. */
const MAX_RESET_CODE_COUNT = 3;

async function issueResetCode(
  context: AppContext,
  { email }: { email: string },
): Promise<void> {
  const user = await findUserByEmail(context.database, email);
  if (!user) {
    return;
  }
  const { id, language } = user;
  await runTransaction(context.database, async (executor) => {
    await lockUser(executor, id);
    const codeCount = await countRecentTokens(
      executor,
      PASSWORD_RESET_TOKEN,
      id,
    );
    if (codeCount >= MAX_RESET_CODE_COUNT) {
      return;
    }
    const { token: code } = await issueToken(executor, PASSWORD_RESET_TOKEN, {
      subjectId: id,
      payload: null,
    });
    const url = createAppLinkUrl(context, {
      screen: 'reset-password',
      code,
      language,
    });
    await enqueueMail(executor, {
      to: email,
      language,
      content: createPasswordResetMail({ code, url }, language),
    });
  });
}

export const issueResetCodeJob = defineJob({
  kind: 'issueResetCode',
  payloadSchema: z.object({ email: emailSchema }),
  run: issueResetCode,
});

/** A job looks `email` up, so neither the response nor its timing shows whether it exists. */
export function requestPasswordReset(
  { database }: AppContext,
  email: string,
): Promise<void> {
  return issueResetCodeJob.enqueue(database, { email });
}

/** Ends all of the user's sessions and starts a new one. */
export async function resetPassword(
  context: AppContext,
  { code, newPassword }: ResetPasswordRequest,
): Promise<NewSessionDto> {
  const passwordHash = await hashPassword(context.config, newPassword);
  const user = await runTransaction(context.database, async (executor) => {
    const token = await consumeToken(executor, PASSWORD_RESET_TOKEN, code);
    await updateUser(executor, token.subjectId, { passwordHash });
    await deleteUserSessions(executor, token.subjectId);
    return findUserById(executor, token.subjectId);
  });
  if (!user) {
    throw new DomainError('TOKEN_INVALID');
  }
  return startSession(context, user);
}

export async function assertCurrentPassword(
  { config, database }: AppContext,
  userId: string,
  password: string,
): Promise<void> {
  const user = await findUserById(database, userId);
  if (!(await verifyPassword(config, password, user?.passwordHash))) {
    throw new DomainError('PASSWORD_INCORRECT');
  }
}

/** Ends the user's other sessions and revokes an open reset code. */
export async function changePassword(
  context: AppContext,
  { id: sessionId, user }: Session,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  await assertCurrentPassword(context, user.id, currentPassword);
  const passwordHash = await hashPassword(context.config, newPassword);
  await runTransaction(context.database, async (executor) => {
    await revokeTokens(executor, PASSWORD_RESET_TOKEN, user.id);
    await updateUser(executor, user.id, { passwordHash });
    await deleteUserSessions(executor, user.id, { exceptId: sessionId });
  });
}
