import {
  deleteAccountRequestSchema,
  updateProfileRequestSchema,
} from '@standbook/domain';
import { userDto } from '../auth/dto/session.dto';
import { defineRoute } from '../http/route';
import { deleteAccount } from './account-deletion.service';
import { updateProfile } from './profile.service';

export const ACCOUNT_ROUTES = [
  defineRoute(
    {
      method: 'patch',
      path: '/account',
      operationId: 'updateProfile',
      summary: "Change the user's name or the language of their mails",
      body: updateProfileRequestSchema.meta({ id: 'UpdateProfileRequest' }),
      response: { status: 200, description: 'The user', schema: userDto },
    },
    ({ context, session, body }) => updateProfile(context, session.user, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/account/delete',
      operationId: 'deleteAccount',
      summary: 'Delete the account and anonymise its memberships',
      isRateLimited: true,
      body: deleteAccountRequestSchema,
      response: { status: 204, description: 'The account is deleted' },
      errors: ['PASSWORD_INCORRECT', 'ACCOUNT_IS_LAST_ADMINISTRATOR'],
    },
    ({ context, session, body }) =>
      deleteAccount(context, session.user.id, body.password),
  ),
];
