import { z } from 'zod';
import { definePublicRoute } from '../http/route';
import { checkHealth } from './health.service';

export const HEALTH_ROUTES = [
  definePublicRoute(
    {
      method: 'get',
      path: '/health',
      operationId: 'checkHealth',
      summary: 'Check that the server can reach its database',
      response: {
        status: 200,
        description: 'The server is ready',
        schema: z.object({ status: z.literal('ok') }),
      },
      errors: ['SERVICE_UNAVAILABLE'],
    },
    ({ context }) => checkHealth(context),
  ),
];
