import { eq } from 'drizzle-orm';

import type { DatabaseReader, Transaction } from './localDatabase';
import { settings } from './schema';

export async function getSetting(
  reader: DatabaseReader,
  key: string,
): Promise<string | null> {
  const [row] = await reader
    .select({ value: settings.value })
    .from(settings)
    .where(eq(settings.key, key));
  return row?.value ?? null;
}

export async function setSetting(
  transaction: Transaction,
  key: string,
  value: string,
): Promise<void> {
  await transaction
    .insert(settings)
    .values({ key, value })
    .onConflictDoUpdate({ target: settings.key, set: { value } });
}
