import { z } from 'zod';
import { labelSchema } from '../documents';

export const SUPPORT_TOPICS = [
  'question',
  'problem',
  'idea',
  'billing',
] as const;

const MAX_MESSAGE_LENGTH = 5000;

export const supportMessageSchema = z.object({
  topic: z.enum(SUPPORT_TOPICS),
  message: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
});

export const supportRequestSchema = supportMessageSchema.extend({
  appVersion: labelSchema,
  /** The operating system and its version. */
  platform: labelSchema,
});

export type SupportMessage = z.infer<typeof supportMessageSchema>;
export type SupportRequest = z.infer<typeof supportRequestSchema>;
