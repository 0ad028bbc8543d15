import { DomainError } from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import type { Executor } from '../database/database';
import { isDuplicateKeyError } from '../database/database-errors';
import { insertUser, type UserRow } from './users.repository';

export async function createUser(
  executor: Executor,
  { email, name, language, passwordHash }: Omit<UserRow, 'id' | 'createdAt'>,
): Promise<UserRow> {
  const user = {
    id: randomUUID(),
    email,
    name,
    language,
    passwordHash,
    createdAt: new Date(),
  };
  try {
    await insertUser(executor, user);
  } catch (error) {
    throw isDuplicateKeyError(error)
      ? new DomainError('EMAIL_ALREADY_REGISTERED')
      : error;
  }
  return user;
}
