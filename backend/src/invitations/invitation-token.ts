import { idSchema, INVITATION_LIFETIME_DAYS } from '@standbook/domain';
import { z } from 'zod';
import type { TokenType } from '../tokens/tokens.service';

const DAY_MS = 24 * 60 * 60 * 1000;

const payloadSchema = z.object({ companyId: idSchema });

/** Its subject is the invited member. It counts only while that member has the status `invited`. */
export const INVITATION_TOKEN: TokenType<z.infer<typeof payloadSchema>> = {
  purpose: 'invitation',
  format: 'code',
  lifetimeMs: INVITATION_LIFETIME_DAYS * DAY_MS,
  payloadSchema,
};
