import { z } from 'zod';
import { emailSchema, nameSchema } from '../documents';
import { LANGUAGES } from '../vocabulary';

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores input past this length. */
export const MAX_PASSWORD_BYTES = 72;

export function countUtf8Bytes(text: string): number {
  let byteCount = 0;
  for (const character of text) {
    const codePoint = character.codePointAt(0) ?? 0;
    if (codePoint < 0x80) byteCount += 1;
    else if (codePoint < 0x800) byteCount += 2;
    else byteCount += codePoint < 0x10000 ? 3 : 4;
  }
  return byteCount;
}

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .superRefine((password, context) => {
    if (countUtf8Bytes(password) > MAX_PASSWORD_BYTES) {
      context.addIssue({
        code: 'too_big',
        origin: 'string',
        maximum: MAX_PASSWORD_BYTES,
        inclusive: true,
      });
    }
  });

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: z.string().min(1),
});

export const registerRequestSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  companyName: nameSchema,
  operationName: nameSchema,
  regionName: nameSchema,
  language: z.enum(LANGUAGES).default('en'),
});

export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type RegisterRequest = z.infer<typeof registerRequestSchema>;
