import { idSchema, LANGUAGES } from '@standbook/domain';
import { z } from 'zod';

export const userDto = z
  .object({
    id: idSchema,
    email: z.string(),
    name: z.string(),
    language: z.enum(LANGUAGES),
  })
  .meta({ id: 'User' });

export const sessionDto = z
  .object({
    user: userDto,
    companyIds: z
      .array(idSchema)
      .describe('The companies in which the user is an active member.'),
  })
  .meta({ id: 'Session' });

export const newSessionDto = z
  .object({ token: z.string(), ...sessionDto.shape })
  .meta({ id: 'NewSession' });

export type UserDto = z.infer<typeof userDto>;
export type SessionDto = z.infer<typeof sessionDto>;
export type NewSessionDto = z.infer<typeof newSessionDto>;
