import { and, count, eq, gt } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { singleUseTokens } from '../database/schema';

export type TokenRow = typeof singleUseTokens.$inferSelect;

const { tokenHash, purpose, subjectId, status, expiresAt } = singleUseTokens;

export async function insertToken(
  executor: Executor,
  row: TokenRow,
): Promise<void> {
  await executor.insert(singleUseTokens).values(row);
}

export async function findToken(
  executor: Executor,
  key: Pick<TokenRow, 'tokenHash' | 'purpose'>,
): Promise<TokenRow | null> {
  const [row] = await executor
    .select()
    .from(singleUseTokens)
    .where(and(eq(tokenHash, key.tokenHash), eq(purpose, key.purpose)));
  return row ?? null;
}

/** Returns true for exactly one of any number of concurrent callers. */
export async function markTokenUsed(
  executor: Executor,
  hash: string,
): Promise<boolean> {
  const [{ affectedRows }] = await executor
    .update(singleUseTokens)
    .set({ status: 'used' })
    .where(
      and(eq(tokenHash, hash), eq(status, 'valid'), gt(expiresAt, new Date())),
    );
  return affectedRows === 1;
}

export async function markTokensRevoked(
  executor: Executor,
  key: Pick<TokenRow, 'subjectId' | 'purpose'>,
): Promise<void> {
  await executor
    .update(singleUseTokens)
    .set({ status: 'revoked' })
    .where(
      and(
        eq(subjectId, key.subjectId),
        eq(purpose, key.purpose),
        eq(status, 'valid'),
      ),
    );
}

/** Counts used and revoked tokens too. */
export async function countUnexpiredTokens(
  executor: Executor,
  key: Pick<TokenRow, 'subjectId' | 'purpose'>,
): Promise<number> {
  const [row] = await executor
    .select({ tokenCount: count() })
    .from(singleUseTokens)
    .where(
      and(
        eq(subjectId, key.subjectId),
        eq(purpose, key.purpose),
        gt(expiresAt, new Date()),
      ),
    );
  return row?.tokenCount ?? 0;
}
