import { z } from 'zod';
import { emailSchema, idSchema, nameSchema } from '../documents';
import { LANGUAGES } from '../vocabulary';
import { newPasswordSchema } from './auth-requests';

export const INVITATION_LIFETIME_DAYS = 14;
export const PASSWORD_RESET_LIFETIME_MINUTES = 60;

/** Twelve letters or digits in any case, with optional spaces and hyphens. */
export const singleUseCodeSchema = z
  .string()
  .trim()
  .regex(/^(?:[\s-]?[0-9A-Za-z]){12}$/, 'CODE_MALFORMED');

const currentPasswordSchema = z.string().min(1);

export const inviteRequestSchema = z.object({
  email: emailSchema,
  roleId: idSchema,
  /** The mail's language, unless the address has an account with its own. */
  language: z.enum(LANGUAGES),
});

export const invitationCodeRequestSchema = z.object({
  code: singleUseCodeSchema,
});

export const invitedRegisterRequestSchema = z.object({
  code: singleUseCodeSchema,
  name: nameSchema,
  password: newPasswordSchema,
  language: z.enum(LANGUAGES),
});

export const forgotPasswordRequestSchema = z.object({ email: emailSchema });

export const resetPasswordRequestSchema = z.object({
  code: singleUseCodeSchema,
  newPassword: newPasswordSchema,
});

export const changePasswordRequestSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const updateProfileRequestSchema = z.object({
  name: nameSchema.optional(),
  language: z.enum(LANGUAGES).optional(),
});

export const deleteAccountRequestSchema = z.object({
  password: currentPasswordSchema,
});

export type InviteRequest = z.infer<typeof inviteRequestSchema>;
export type InvitedRegisterRequest = z.infer<
  typeof invitedRegisterRequestSchema
>;
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
export type UpdateProfileRequest = z.infer<typeof updateProfileRequestSchema>;
