import { z } from 'zod';
import { idSchema } from '../documents';
import { LANGUAGES } from '../vocabulary';

export const reportRequestSchema = z.object({
  /** The id of a region, an operation or the company. */
  scopeId: idSchema,
  language: z.enum(LANGUAGES),
});

export type ReportRequest = z.infer<typeof reportRequestSchema>;
