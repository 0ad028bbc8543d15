import {
  createPullHeaders,
  LIMITS,
  pullQuerySchema,
  pushRequestSchema,
  waitQuerySchema,
} from '@standbook/domain';
import { createJsonParser } from '../http/body-parsers';
import { defineRoute } from '../http/route';
import { pullHeadersDto, pullPageDto } from './dto/pull.dto';
import { pushRequestDto, pushResponseDto } from './dto/push.dto';
import { syncPositionDto } from './dto/wait.dto';
import { pullPage } from './pull.service';
import { pushChangeSets } from './push.service';
import { waitForChange } from './wait.service';

export const SYNC_ROUTES = [
  defineRoute(
    {
      method: 'get',
      path: '/sync/pull',
      operationId: 'pull',
      summary:
        'Get the readable documents of a region or company that changed after the cursor',
      query: pullQuerySchema,
      response: {
        status: 200,
        description: 'Up to 500 documents, or about 4 MB',
        schema: pullPageDto,
        headers: pullHeadersDto,
      },
      errors: ['NOT_A_MEMBER', 'NOT_FOUND'],
    },
    async ({ context, session, query }) => {
      const page = await pullPage(context, session.user.id, query);
      return (response) => {
        response.set(createPullHeaders(page)).type('json').send(page.json);
      };
    },
  ),
  defineRoute(
    {
      method: 'post',
      path: '/sync/push',
      operationId: 'push',
      summary:
        'Apply change sets in order; a repeated id returns its first result',
      body: pushRequestSchema,
      documentedBody: pushRequestDto,
      bodyParser: createJsonParser(LIMITS.pushBodyBytes),
      response: {
        status: 200,
        description: 'One result per change set',
        schema: pushResponseDto,
      },
      errors: ['NOT_A_MEMBER', 'EPOCH_MISMATCH'],
    },
    async ({ context, session, body }) => ({
      results: await pushChangeSets(context, session.user.id, body),
    }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/sync/wait',
      operationId: 'waitForChange',
      summary:
        "Wait up to 25 seconds for the company's sequence or the epoch to change",
      query: waitQuerySchema,
      response: {
        status: 200,
        description: 'The current position',
        schema: syncPositionDto,
      },
      errors: ['NOT_A_MEMBER'],
    },
    ({ context, session, query, signal }) =>
      waitForChange(context, session.user.id, query, signal),
  ),
];
