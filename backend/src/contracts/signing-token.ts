import {
  emailSchema,
  idSchema,
  LANGUAGES,
  SIGNING_LINK_VALIDITY_DAYS,
} from '@standbook/domain';
import { z } from 'zod';
import type { TokenType } from '../tokens/tokens.service';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The values at the time of sending, since the contract can change after the link is revoked. */
const payloadSchema = z.object({
  companyId: idSchema,
  language: z.enum(LANGUAGES),
  sellerName: z.string(),
  recipient: emailSchema,
});

export type SigningTokenPayload = z.infer<typeof payloadSchema>;

/** Its subject is the contract. */
export const SIGNING_TOKEN: TokenType<SigningTokenPayload> = {
  purpose: 'contractSigning',
  format: 'link',
  lifetimeMs: SIGNING_LINK_VALIDITY_DAYS * DAY_MS,
  payloadSchema,
};
