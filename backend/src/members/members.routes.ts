import { idSchema } from '@standbook/domain';
import { z } from 'zod';
import { defineRoute } from '../http/route';
import { removeMember } from './members.service';

export const MEMBER_ROUTES = [
  defineRoute(
    {
      method: 'delete',
      path: '/companies/{companyId}/members/{memberId}',
      operationId: 'removeMember',
      summary: 'Remove a member, withdraw an invitation or leave the company',
      params: z.object({ companyId: idSchema, memberId: idSchema }),
      response: { status: 204, description: 'The member is removed' },
      errors: [
        'NOT_A_MEMBER',
        'PERMISSION_DENIED',
        'NOT_FOUND',
        'LAST_ADMINISTRATOR',
      ],
    },
    ({ context, session, params }) =>
      removeMember(context, session.user.id, params),
  ),
];
