import { eq } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { users } from '../database/schema';

export type UserRow = typeof users.$inferSelect;

export async function findUserByEmail(
  executor: Executor,
  email: string,
): Promise<UserRow | null> {
  const [user] = await executor
    .select()
    .from(users)
    .where(eq(users.email, email));
  return user ?? null;
}

export async function insertUser(
  executor: Executor,
  user: UserRow,
): Promise<void> {
  await executor.insert(users).values(user);
}

export async function findUserById(
  executor: Executor,
  id: string,
): Promise<UserRow | null> {
  const [user] = await executor.select().from(users).where(eq(users.id, id));
  return user ?? null;
}

/** Holds the user's row lock until the transaction ends. */
export async function lockUser(executor: Executor, id: string): Promise<void> {
  await executor
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, id))
    .for('update');
}

export async function updateUser(
  executor: Executor,
  id: string,
  fields: Partial<Pick<UserRow, 'name' | 'language' | 'passwordHash'>>,
): Promise<void> {
  await executor.update(users).set(fields).where(eq(users.id, id));
}

/** The foreign key deletes the user's sessions. */
export async function deleteUser(
  executor: Executor,
  id: string,
): Promise<void> {
  await executor.delete(users).where(eq(users.id, id));
}
