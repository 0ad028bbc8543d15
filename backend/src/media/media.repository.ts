import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { media } from '../database/schema';

export type MediaRow = typeof media.$inferSelect;

export async function findMedia(
  executor: Executor,
  id: string,
): Promise<MediaRow | null> {
  const [row] = await executor.select().from(media).where(eq(media.id, id));
  return row ?? null;
}

/** Returns the stored row, which is an earlier one if `row.id` was taken. */
export async function insertMediaIfAbsent(
  executor: Executor,
  row: MediaRow,
): Promise<MediaRow> {
  await executor
    .insert(media)
    .values(row)
    .onDuplicateKeyUpdate({ set: { id: sql`${media.id}` } });
  return (await findMedia(executor, row.id)) ?? row;
}
