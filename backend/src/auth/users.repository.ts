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
