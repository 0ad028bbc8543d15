import {
  changePasswordRequestSchema,
  forgotPasswordRequestSchema,
  resetPasswordRequestSchema,
} from '@standbook/domain';
import { definePublicRoute, defineRoute } from '../http/route';
import { newSessionDto } from './dto/session.dto';
import {
  changePassword,
  requestPasswordReset,
  resetPassword,
} from './password.service';

export const PASSWORD_ROUTES = [
  definePublicRoute(
    {
      method: 'post',
      path: '/auth/forgot-password',
      operationId: 'requestPasswordReset',
      summary: 'Mail a reset code if the address has an account',
      isRateLimited: true,
      body: forgotPasswordRequestSchema,
      response: { status: 204, description: 'The same for every address' },
    },
    ({ context, body }) => requestPasswordReset(context, body.email),
  ),
  definePublicRoute(
    {
      method: 'post',
      path: '/auth/reset-password',
      operationId: 'resetPassword',
      summary: 'Set a password with a reset code, and end all other sessions',
      isRateLimited: true,
      body: resetPasswordRequestSchema.meta({ id: 'ResetPasswordRequest' }),
      response: {
        status: 200,
        description: 'The new session',
        schema: newSessionDto,
      },
      errors: ['TOKEN_INVALID'],
    },
    ({ context, body }) => resetPassword(context, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/change-password',
      operationId: 'changePassword',
      summary: 'Change the password, and end all other sessions',
      isRateLimited: true,
      body: changePasswordRequestSchema.meta({ id: 'ChangePasswordRequest' }),
      response: { status: 204, description: 'The password is changed' },
      errors: ['PASSWORD_INCORRECT'],
    },
    ({ context, session, body }) => changePassword(context, session, body),
  ),
];
