import { z } from 'zod';
import { idSchema } from '../documents';

/** The text fields of the multipart upload; the bytes are in the field `file`. */
export const mediaUploadSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  /** The photo or contract that owns the file. */
  documentId: idSchema,
  sha256: z.hash('sha256').toLowerCase(),
});

export type MediaUpload = z.infer<typeof mediaUploadSchema>;
