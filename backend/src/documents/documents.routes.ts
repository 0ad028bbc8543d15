import { historyQuerySchema } from '@standbook/domain';
import { idParamsDto } from '../http/common.dto';
import { defineRoute } from '../http/route';
import { historyPageDto } from './dto/history.dto';
import { getHistoryPage } from './history.service';

export const DOCUMENT_ROUTES = [
  defineRoute(
    {
      method: 'get',
      path: '/documents/{id}/history',
      operationId: 'getDocumentHistory',
      summary:
        "List a document's revisions, including those that lost a conflict",
      params: idParamsDto,
      query: historyQuerySchema,
      response: {
        status: 200,
        description: 'One page',
        schema: historyPageDto,
      },
      errors: ['NOT_A_MEMBER', 'PERMISSION_DENIED', 'NOT_FOUND'],
    },
    ({ context, session, params, query }) =>
      getHistoryPage(context, session.user.id, {
        ...query,
        documentId: params.id,
      }),
  ),
];
