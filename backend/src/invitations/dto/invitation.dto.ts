import { BUILTIN_ROLE_KEYS, idSchema } from '@standbook/domain';
import { z } from 'zod';

export const invitationDto = z
  .object({
    companyId: idSchema,
    companyName: z.string(),
    email: z.string(),
    role: z.object({
      name: z.string(),
      builtinKey: z.enum(BUILTIN_ROLE_KEYS).nullable(),
    }),
    hasAccount: z.boolean().describe('Whether `email` has an account.'),
  })
  .meta({ id: 'Invitation' });

export type InvitationDto = z.infer<typeof invitationDto>;
