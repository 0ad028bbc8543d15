import { z } from 'zod';
import { idSchema } from '../documents';
import type { DomainError } from '../errors';
import { createErrorBody, type ErrorBody } from './error-body';

/** Milliseconds since 1970, on every response. Devices correct their clock by it. */
export const SERVER_TIME_HEADER = 'Server-Time';

/** A page's metadata is in headers, so that its body can reach SQLite unparsed. */
export const PULL_HEADERS = {
  cursor: 'Sync-Cursor',
  hasMore: 'Sync-Has-More',
  isReset: 'Sync-Reset',
  epoch: 'Sync-Epoch',
  sequence: 'Sync-Sequence',
} as const;

/** The response headers that a browser on another origin has to be able to read. */
export const EXPOSED_HEADERS = [
  SERVER_TIME_HEADER,
  ...Object.values(PULL_HEADERS),
];

/** Below the idle timeout of common proxies and mobile networks. */
export const LONG_POLL_TIMEOUT_MS = 25_000;

export const pullQuerySchema = z
  .object({
    regionId: idSchema.optional(),
    companyId: idSchema.optional(),
    cursor: z.string().max(200).optional(),
  })
  .refine(
    ({ regionId, companyId }) => Boolean(regionId ?? companyId),
    'regionId or companyId is required',
  );

export const pushRequestSchema = z.object({
  companyId: idSchema,
  epoch: z.string().max(36),
  /** Each is validated on its own, so that a malformed one blocks no other. */
  changeSets: z.array(z.looseObject({ id: z.string().max(200) })),
  /** The change sets made before a database restore. Their rejection is not final. */
  replayIds: z.array(idSchema).optional(),
});

export const waitQuerySchema = z.object({
  companyId: idSchema,
  sequence: z.coerce.number().int().min(0),
  epoch: z.string().max(36),
});

export const historyQuerySchema = z.object({
  companyId: idSchema,
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});

export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type WaitQuery = z.infer<typeof waitQuerySchema>;
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

/** How far a company's change log has advanced, and in which database. */
export interface SyncPosition {
  sequence: number;
  epoch: string;
}

export type PushResult =
  | { changeSetId: string; status: 'applied' }
  | {
      changeSetId: string;
      status: 'rejected';
      error: ErrorBody['error'] & { status: number };
    };

export function createPushResult(
  changeSetId: string,
  error: DomainError | null,
): PushResult {
  if (!error) {
    return { changeSetId, status: 'applied' };
  }
  return {
    changeSetId,
    status: 'rejected',
    error: { status: error.status, ...createErrorBody(error).error },
  };
}

export function isSamePosition(
  first: SyncPosition,
  second: SyncPosition,
): boolean {
  return first.sequence === second.sequence && first.epoch === second.epoch;
}
