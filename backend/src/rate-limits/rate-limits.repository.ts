import { eq, lte, sql } from 'drizzle-orm';
import {
  runTransaction,
  type Database,
  type Executor,
} from '../database/database';
import { rateLimitCounters } from '../database/schema';

type CounterRow = typeof rateLimitCounters.$inferSelect;

/** Counts one request. The first one, and the first after a window, opens a window of `windowMs`. */
export function incrementCounter(
  database: Database,
  counterKey: string,
  windowMs: number,
): Promise<CounterRow> {
  const now = new Date();
  const matchCounter = eq(rateLimitCounters.counterKey, counterKey);
  const emptyCounter = {
    counterKey,
    requestCount: 0,
    windowEnd: new Date(now.getTime() + windowMs),
  };
  return runTransaction(database, async (transaction) => {
    // Locks the row, whether or not it existed.
    await transaction
      .insert(rateLimitCounters)
      .values(emptyCounter)
      .onDuplicateKeyUpdate({ set: { counterKey } });
    const [stored] = await transaction
      .select()
      .from(rateLimitCounters)
      .where(matchCounter);
    const current = stored && stored.windowEnd > now ? stored : emptyCounter;
    const next = { ...current, requestCount: current.requestCount + 1 };
    await transaction.update(rateLimitCounters).set(next).where(matchCounter);
    return next;
  });
}

export async function decrementCounter(
  executor: Executor,
  counterKey: string,
): Promise<void> {
  await executor
    .update(rateLimitCounters)
    .set({ requestCount: sql`${rateLimitCounters.requestCount} - 1` })
    .where(eq(rateLimitCounters.counterKey, counterKey));
}

export async function deleteCounter(
  executor: Executor,
  counterKey: string,
): Promise<void> {
  await executor
    .delete(rateLimitCounters)
    .where(eq(rateLimitCounters.counterKey, counterKey));
}

export async function deleteExpiredCounters(executor: Executor): Promise<void> {
  await executor
    .delete(rateLimitCounters)
    .where(lte(rateLimitCounters.windowEnd, new Date()));
}
