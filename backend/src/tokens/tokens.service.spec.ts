import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { setUpServer } from '../../test/suite-server';
import { runTransaction, type Database } from '../database/database';
import { singleUseTokens } from '../database/schema';
import {
  consumeToken,
  inspectToken,
  issueToken,
  type TokenType,
} from './tokens.service';

const CODE: TokenType<{ note: string }> = {
  purpose: 'test',
  format: 'code',
  lifetimeMs: 3_600_000,
  payloadSchema: z.object({ note: z.string() }),
};
const TOKEN_INVALID = { code: 'TOKEN_INVALID' };

const getServer = setUpServer();
let database: Database;
let subjectId: string;

beforeEach(() => {
  ({ database } = getServer().context);
  subjectId = randomUUID();
});

async function issueTestToken(type = CODE): Promise<string> {
  return (
    await issueToken(database, type, { subjectId, payload: { note: 'Hello' } })
  ).token;
}

it.each([
  { format: 'code', pattern: /^[2-9A-Z]{4}-[2-9A-Z]{4}-[2-9A-Z]{4}$/ },
  { format: 'link', pattern: /^[2-9A-Z]{32}$/ },
] as const)(
  'issues a $format that matches $pattern',
  async ({ format, pattern }) => {
    expect(await issueTestToken({ ...CODE, format })).toMatch(pattern);
  },
);

it('stores the token only as a hash', async () => {
  const token = await issueTestToken({ ...CODE, format: 'link' });

  const rows = await database
    .select()
    .from(singleUseTokens)
    .where(eq(singleUseTokens.subjectId, subjectId));

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(token);
});

it('accepts a code typed in lower case with spaces', async () => {
  const typedCode = ` ${(await issueTestToken()).toLowerCase().replaceAll('-', ' ')} `;

  expect(await consumeToken(database, CODE, typedCode)).toEqual({
    subjectId,
    payload: { note: 'Hello' },
  });
});

it('lets one of two simultaneous uses succeed', async () => {
  const token = await issueTestToken();

  const results = await Promise.allSettled([
    consumeToken(database, CODE, token),
    consumeToken(database, CODE, token),
  ]);

  expect(results.map(({ status }) => status).toSorted()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});

it('refuses an expired token', async () => {
  const token = await issueTestToken({ ...CODE, lifetimeMs: -1 });

  await expect(consumeToken(database, CODE, token)).rejects.toMatchObject(
    TOKEN_INVALID,
  );
});

it('refuses a token of another purpose', async () => {
  const token = await issueTestToken({ ...CODE, purpose: 'other' });

  await expect(consumeToken(database, CODE, token)).rejects.toMatchObject(
    TOKEN_INVALID,
  );
});

it('revokes the earlier token when another is issued', async () => {
  const earlierToken = await issueTestToken();

  await issueTestToken();

  expect(await inspectToken(database, CODE, earlierToken)).toMatchObject({
    status: 'revoked',
  });
});

it('keeps a token valid when the action that uses it fails', async () => {
  const token = await issueTestToken();

  const action = runTransaction(database, async (transaction) => {
    await consumeToken(transaction, CODE, token);
    throw new Error('The action failed');
  });

  await expect(action).rejects.toThrow('The action failed');
  expect(await inspectToken(database, CODE, token)).toMatchObject({
    status: 'valid',
  });
});
