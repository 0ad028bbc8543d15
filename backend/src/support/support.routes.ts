import { supportRequestSchema } from '@standbook/domain';
import { companyParamsDto } from '../http/common.dto';
import { defineRoute } from '../http/route';
import { requestProTier, sendSupportRequest } from './support.service';

export const SUPPORT_ROUTES = [
  defineRoute(
    {
      method: 'post',
      path: '/companies/{companyId}/pro-request',
      operationId: 'requestProTier',
      summary: 'Ask the operator for the Pro tier',
      params: companyParamsDto,
      isRateLimited: true,
      response: { status: 204, description: 'The mail is queued' },
      errors: ['NOT_A_MEMBER'],
    },
    ({ context, session, params }) =>
      requestProTier(context, session.user, params.companyId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/companies/{companyId}/support-request',
      operationId: 'sendSupportRequest',
      summary: 'Send a support message to the operator',
      params: companyParamsDto,
      body: supportRequestSchema.meta({ id: 'SupportRequest' }),
      isRateLimited: true,
      response: { status: 204, description: 'The mail is queued' },
      errors: ['NOT_A_MEMBER'],
    },
    ({ context, session, params, body }) =>
      sendSupportRequest(context, session.user, params.companyId, body),
  ),
];
