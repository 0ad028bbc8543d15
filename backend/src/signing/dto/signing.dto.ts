import { LANGUAGES, nameSchema } from '@standbook/domain';
import { z } from 'zod';

export const tokenParamsDto = z.object({ token: z.string() });

/** A mail program may append or mangle parameters, which must not break the page. */
export const signingPageQueryDto = z.object({
  language: z
    .enum(LANGUAGES)
    .optional()
    .catch(undefined)
    .meta({ type: 'string', enum: [...LANGUAGES] }),
});

export const signatureRequestDto = z
  .object({
    signerName: nameSchema,
    isConfirmed: z.literal(true),
    image: z.base64().meta({ description: 'A PNG of up to 1200 x 600 pixels' }),
  })
  .meta({ id: 'SignatureRequest' });

export type SignatureRequestDto = z.infer<typeof signatureRequestDto>;
