import { LANGUAGES, singleUseCodeSchema } from '@standbook/domain';
import { z } from 'zod';
import { definePublicRoute, type ResponseWriter } from '../http/route';
import { APP_LINK_SCREENS, renderAppLinkPage } from './app-links.service';

export const APP_LINK_ROUTES = [
  definePublicRoute(
    {
      method: 'get',
      path: '/open/{screen}',
      operationId: 'getAppLinkPage',
      summary: "Show a page that hands a mail's code to the app",
      params: z.object({ screen: z.enum(APP_LINK_SCREENS) }),
      query: z.object({
        code: singleUseCodeSchema,
        language: z.enum(LANGUAGES).default('en'),
      }),
      response: {
        status: 200,
        description: 'The page',
        contentType: 'text/html',
        schema: z.string(),
      },
    },
    ({ params, query }) =>
      Promise.resolve<ResponseWriter>((response) => {
        response.type('html').send(renderAppLinkPage({ ...params, ...query }));
      }),
  ),
];
