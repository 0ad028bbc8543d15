import { idSchema, sendContractRequestSchema } from '@standbook/domain';
import { z } from 'zod';
import { idParamsDto } from '../http/common.dto';
import { defineRoute } from '../http/route';
import { checkContractPermission } from './contract-access';
import { getContract } from './contracts.repository';
import { PDF_RESPONSE, writeContractPdf } from './pdf-response';
import { sendContract } from './send-contract.service';
import { createSignedCopy } from './signed-copy.service';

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
  defineRoute(
    {
      method: 'get',
      path: '/contracts/{id}/signed-copy',
      operationId: 'downloadSignedCopy',
      summary: 'Get the frozen pages with the signature record',
      params: idParamsDto,
      query: z.object({ companyId: idSchema }),
      response: PDF_RESPONSE,
      errors: [
        'NOT_A_MEMBER',
        'PERMISSION_DENIED',
        'NOT_FOUND',
        'CONTRACT_STATE_INVALID',
      ],
    },
    async ({ context, session, params, query: { companyId } }) => {
      const { database } = context;
      await checkContractPermission(
        database,
        { userId: session.user.id, companyId },
        'r',
      );
      const contract = await getContract(database, {
        companyId,
        contractId: params.id,
      });
      return writeContractPdf(
        contract,
        await createSignedCopy(context, contract),
      );
    },
  ),
];
