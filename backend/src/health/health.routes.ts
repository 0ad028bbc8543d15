import { z } from 'zod';
import { definePublicRoute } from '../http/route';
import { probeDatabase } from './health.service';

export const HEALTH_ROUTES = [
  definePublicRoute(
    {
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Check that the server can reach its database',
      response: {
        status: 200,
        description: 'The server is ready',
        schema: z.object({ status: z.literal('ok') }),
      },
      errors: ['SERVICE_UNAVAILABLE'],
    },
    ({ context }) => probeDatabase(context),
  ),
];
