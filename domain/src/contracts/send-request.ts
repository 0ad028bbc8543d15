import { z } from 'zod';
import { idSchema } from '../documents';

/** The body of `POST /contracts/:id/send`. */
export const sendContractRequestSchema = z.object({
  companyId: idSchema,
  /** The revision that the sender saw. Its `pdfAttachment` is uploaded. */
  rev: idSchema,
});

export type SendContractRequest = z.infer<typeof sendContractRequestSchema>;
