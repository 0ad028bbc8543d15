import { z } from 'zod';
import {
  emailSchema,
  idSchema,
  labelSchema,
  nameSchema,
  regionScopedShape,
  shortTextSchema,
  timestampSchema,
} from './field-schemas';

const partySchema = z.object({
  name: labelSchema,
  address: shortTextSchema.default(''),
  email: emailSchema.nullable().default(null),
});

const signatureSchema = z.object({
  method: z.enum(['device', 'email', 'paper']),
  signerName: nameSchema,
  signedAt: timestampSchema,
  imageAttachment: idSchema.nullable(),
  hash: z.hash('sha256'),
});

export const contractSchema = z.object({
  ...regionScopedShape,
  entity: z.literal('contract'),
  kind: z.enum(['stumpage', 'usage']),
  ownerObjectId: idSchema,
  parties: z.object({ seller: partySchema, buyer: partySchema }),
  status: z.enum(['draft', 'sent', 'signed', 'void']).default('draft'),
  pdfAttachment: idSchema.nullable().default(null),
  signature: signatureSchema.nullable().default(null),
});
