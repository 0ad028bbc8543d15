import {
  createCompanyDrafts,
  DomainError,
  type LoginRequest,
  type RegisterRequest,
} from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../context';
import { writeDocuments } from '../documents/apply-change-set';
import { runNewCompanyTransaction } from '../documents/company-transaction';
import type { NewSessionDto } from './dto/session.dto';
import { hashPassword, verifyPassword } from './passwords';
import { startSession } from './session.service';
import { findUserByEmail, findUserById } from './users.repository';
import { createUser } from './users.service';

export async function registerAccount(
  context: AppContext,
  request: RegisterRequest,
): Promise<NewSessionDto> {
  const passwordHash = await hashPassword(context.config, request.password);
  const user = await runNewCompanyTransaction(context, async (transaction) => {
    const newUser = await createUser(transaction.executor, {
      ...request,
      passwordHash,
    });
    const setup = {
      ...request,
      companyId: transaction.companyId,
      user: newUser,
    };
    await writeDocuments(
      transaction,
      createCompanyDrafts(setup, randomUUID),
      newUser.id,
    );
    return newUser;
  });
  return startSession(context, user);
}

export async function logIn(
  context: AppContext,
  { email, password }: LoginRequest,
): Promise<NewSessionDto> {
  const user = await findUserByEmail(context.database, email);
  const isValid = await verifyPassword(
    context.config,
    password,
    user?.passwordHash,
  );
  if (!user || !isValid) {
    throw new DomainError('INVALID_CREDENTIALS');
  }
  const session = await startSession(context, user);
  // A password change during the slow comparison could not revoke this session.
  const currentUser = await findUserById(context.database, user.id);
  if (currentUser?.passwordHash !== user.passwordHash) {
    throw new DomainError('INVALID_CREDENTIALS');
  }
  return session;
}
