import { sendContractRequestSchema } from '@standbook/domain';
import { idParamsDto } from '../http/common.dto';
import { defineRoute } from '../http/route';
import { sendContract } from './send-contract.service';

export const CONTRACT_ROUTES = [
  defineRoute(
    {
      method: 'post',
      path: '/contracts/{id}/send',
      operationId: 'sendContract',
      summary: 'Mail a signing link to the buyer, and revoke any earlier one',
      params: idParamsDto,
      body: sendContractRequestSchema.meta({ id: 'SendContractRequest' }),
      isRateLimited: true,
      response: { status: 204, description: 'The contract is sent' },
      errors: [
        'NOT_A_MEMBER',
        'PERMISSION_DENIED',
        'NOT_FOUND',
        'PRO_TIER_REQUIRED',
        'CONTRACT_CHANGED',
        'CONTRACT_LOCKED',
        'CONTRACT_PAPER_ONLY',
        'CONTRACT_EMAIL_MISSING',
        'CONTRACT_STATE_INVALID',
        'CONTRACT_FILE_MISSING',
      ],
    },
    ({ context, session, params, body }) =>
      sendContract(context, session.user.id, {
        ...body,
        contractId: params.id,
      }),
  ),
];
