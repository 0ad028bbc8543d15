import {
  invitationCodeRequestSchema,
  invitedRegisterRequestSchema,
  inviteRequestSchema,
} from '@standbook/domain';
import { newSessionDto } from '../auth/dto/session.dto';
import { companyParamsDto } from '../http/common.dto';
import { definePublicRoute, defineRoute } from '../http/route';
import {
  acceptInvitation,
  describeInvitation,
  registerInvitedUser,
} from './acceptance.service';
import { invitationDto } from './dto/invitation.dto';
import { inviteMember } from './invitations.service';

export const INVITATION_ROUTES = [
  defineRoute(
    {
      method: 'post',
      path: '/companies/{companyId}/invitations',
      operationId: 'inviteMember',
      summary: 'Mail an invitation code, which replaces any earlier one',
      isRateLimited: true,
      params: companyParamsDto,
      body: inviteRequestSchema.meta({ id: 'InviteRequest' }),
      response: { status: 204, description: 'The mail is queued' },
      errors: [
        'NOT_A_MEMBER',
        'PERMISSION_DENIED',
        'NOT_FOUND',
        'ALREADY_A_MEMBER',
        'REFERENCE_NOT_FOUND',
      ],
    },
    ({ context, session, params, body }) =>
      inviteMember(context, session.user, { ...params, ...body }),
  ),
  definePublicRoute(
    {
      method: 'post',
      path: '/invitations/inspect',
      operationId: 'inspectInvitation',
      summary: 'Describe the invitation of a code without using it up',
      isRateLimited: true,
      body: invitationCodeRequestSchema,
      response: {
        status: 200,
        description: 'The invitation',
        schema: invitationDto,
      },
      errors: ['TOKEN_INVALID'],
    },
    ({ context, body }) => describeInvitation(context, body.code),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/invitations/accept',
      operationId: 'acceptInvitation',
      summary: 'Join the company as the signed-in user',
      isRateLimited: true,
      body: invitationCodeRequestSchema,
      response: { status: 204, description: 'The user is a member' },
      errors: ['TOKEN_INVALID', 'INVITATION_EMAIL_MISMATCH'],
    },
    ({ context, session, body }) =>
      acceptInvitation(context, session.user, body.code),
  ),
  definePublicRoute(
    {
      method: 'post',
      path: '/invitations/register',
      operationId: 'registerInvitedUser',
      summary: 'Create an account for the invited address and join the company',
      isRateLimited: true,
      body: invitedRegisterRequestSchema.meta({ id: 'InvitedRegisterRequest' }),
      response: {
        status: 201,
        description: 'The new session',
        schema: newSessionDto,
      },
      errors: ['TOKEN_INVALID', 'EMAIL_ALREADY_REGISTERED'],
    },
    ({ context, body }) => registerInvitedUser(context, body),
  ),
];
