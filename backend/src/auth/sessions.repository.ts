import { and, eq, gt, lt, ne } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { sessions, users } from '../database/schema';
import type { UserDto } from './dto/session.dto';

export async function insertSession(
  executor: Executor,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await executor.insert(sessions).values(session);
}

export async function findSessionUsedAfter(
  executor: Executor,
  id: string,
  usedAfter: Date,
): Promise<{ lastUsedAt: Date; user: UserDto } | null> {
  const [session] = await executor
    .select({
      lastUsedAt: sessions.lastUsedAt,
      user: {
        id: users.id,
        email: users.email,
        name: users.name,
        language: users.language,
      },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, id), gt(sessions.lastUsedAt, usedAfter)));
  return session ?? null;
}

export async function updateLastUse(
  executor: Executor,
  id: string,
  lastUsedAt: Date,
): Promise<void> {
  await executor
    .update(sessions)
    .set({ lastUsedAt })
    .where(eq(sessions.id, id));
}

export async function deleteSession(
  executor: Executor,
  id: string,
): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.id, id));
}

export async function deleteUserSessions(
  executor: Executor,
  userId: string,
  { exceptId }: { exceptId?: string } = {},
): Promise<void> {
  await executor
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        exceptId ? ne(sessions.id, exceptId) : undefined,
      ),
    );
}

export async function deleteSessionsUsedBefore(
  executor: Executor,
  usedBefore: Date,
): Promise<void> {
  await executor.delete(sessions).where(lt(sessions.lastUsedAt, usedBefore));
}
