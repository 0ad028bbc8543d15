import { loginRequestSchema, registerRequestSchema } from '@standbook/domain';
import { definePublicRoute, defineRoute } from '../http/route';
import { logIn, registerAccount } from './auth.service';
import { newSessionDto, sessionDto } from './dto/session.dto';
import { describeSession, revokeSession } from './session.service';

export const AUTH_ROUTES = [
  definePublicRoute(
    {
      method: 'post',
      path: '/auth/register',
      operationId: 'register',
      summary: 'Create an account with its company, first operation and region',
      isRateLimited: true,
      body: registerRequestSchema.meta({ id: 'RegisterRequest' }),
      response: {
        status: 201,
        description: 'The new session',
        schema: newSessionDto,
      },
      errors: ['EMAIL_ALREADY_REGISTERED'],
    },
    ({ context, body }) => registerAccount(context, body),
  ),
  definePublicRoute(
    {
      method: 'post',
      path: '/auth/login',
      operationId: 'login',
      summary: 'Start a session, which lasts 90 days from its last use',
      isRateLimited: true,
      body: loginRequestSchema.meta({ id: 'LoginRequest' }),
      response: {
        status: 200,
        description: 'The new session',
        schema: newSessionDto,
      },
      errors: ['INVALID_CREDENTIALS'],
    },
    ({ context, body }) => logIn(context, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/auth/session',
      operationId: 'getSession',
      summary: 'Get the signed-in user and their companies',
      response: { status: 200, description: 'The session', schema: sessionDto },
    },
    ({ context, session }) => describeSession(context, session.user),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/logout',
      operationId: 'logout',
      summary: 'Revoke the session',
      isRateLimited: true,
      response: { status: 204, description: 'The session is revoked' },
    },
    ({ context, session }) => revokeSession(context, session),
  ),
];
