import { DomainError } from '@standbook/domain';
import { randomInt } from 'node:crypto';
import type { ZodType } from 'zod';
import type { Executor } from '../database/database';
import { computeSha256 } from '../media/media-storage';
import {
  countUnexpiredTokens,
  findToken,
  insertToken,
  markTokensRevoked,
  markTokenUsed,
} from './tokens.repository';

/** 32 characters, without those that are mistaken for each other: 0, 1, I and O. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
/** 60 bits for a typed code, whose route must be rate limited, and 160 for a link. */
const LENGTH_BY_FORMAT = { code: 12, link: 32 };

export interface TokenType<Payload> {
  purpose: string;
  format: keyof typeof LENGTH_BY_FORMAT;
  lifetimeMs: number;
  payloadSchema: ZodType<Payload>;
}

export interface TokenContent<Payload> {
  /** The user, member or contract that the token is for. */
  subjectId: string;
  payload: Payload;
}

export interface InspectedToken<Payload> extends TokenContent<Payload> {
  status: 'valid' | 'used' | 'revoked' | 'expired';
  expiresAt: Date;
}

function generateToken(format: TokenType<unknown>['format']): string {
  const characters = Array.from({ length: LENGTH_BY_FORMAT[format] }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
  return format === 'code'
    ? characters.replace(/(.{4})(?!$)/g, '$1-')
    : characters;
}

function hashToken(token: string): string {
  return computeSha256(token.replace(/[\s-]/g, '').toUpperCase());
}

export function revokeTokens(
  executor: Executor,
  { purpose }: TokenType<unknown>,
  subjectId: string,
): Promise<void> {
  return markTokensRevoked(executor, { purpose, subjectId });
}

/** Counts the tokens issued to `subjectId` within the last `lifetimeMs`. */
export function countRecentTokens(
  executor: Executor,
  { purpose }: TokenType<unknown>,
  subjectId: string,
): Promise<number> {
  return countUnexpiredTokens(executor, { purpose, subjectId });
}

/** Revokes the subject's earlier tokens of this type. Only the hash is stored. */
export async function issueToken<Payload>(
  executor: Executor,
  type: TokenType<Payload>,
  { subjectId, payload }: TokenContent<Payload>,
): Promise<{ token: string; expiresAt: Date }> {
  const token = generateToken(type.format);
  const expiresAt = new Date(Date.now() + type.lifetimeMs);
  await revokeTokens(executor, type, subjectId);
  await insertToken(executor, {
    tokenHash: hashToken(token),
    purpose: type.purpose,
    subjectId,
    payload: JSON.stringify(payload),
    status: 'valid',
    expiresAt,
  });
  return { token, expiresAt };
}

/** Changes nothing. Returns null for an unknown token. */
export async function inspectToken<Payload>(
  executor: Executor,
  { purpose, payloadSchema }: TokenType<Payload>,
  token: string,
): Promise<InspectedToken<Payload> | null> {
  const row = await findToken(executor, {
    tokenHash: hashToken(token),
    purpose,
  });
  if (!row) {
    return null;
  }
  const { subjectId, status, expiresAt } = row;
  return {
    subjectId,
    payload: payloadSchema.parse(JSON.parse(row.payload)),
    status: status === 'valid' && expiresAt <= new Date() ? 'expired' : status,
    expiresAt,
  };
}

/**
 * Uses the token up, or throws `TOKEN_INVALID`. Pass the transaction of the
 * action that it authorises, so that a failed action leaves the token valid.
 */
export async function consumeToken<Payload>(
  executor: Executor,
  type: TokenType<Payload>,
  token: string,
): Promise<TokenContent<Payload>> {
  const inspected = await inspectToken(executor, type, token);
  if (!inspected || !(await markTokenUsed(executor, hashToken(token)))) {
    throw new DomainError('TOKEN_INVALID');
  }
  return { subjectId: inspected.subjectId, payload: inspected.payload };
}
