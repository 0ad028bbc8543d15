import { Router, type RequestHandler } from 'express';
import type { AppContext } from '../context';
import { createRateLimiter } from '../rate-limits/rate-limiter';
import type { ResponseWriter, Route } from './route';

function createRequestHandler(
  context: AppContext,
  route: Route,
): RequestHandler {
  return async (request, response) => {
    const result = await route.execute(context, request, response);
    response.status(route.response.status);
    if (typeof result === 'function') {
      await (result as ResponseWriter)(response);
    } else if (route.response.schema) {
      // Parsing drops the fields that the route does not declare.
      response.json(route.response.schema.parse(result));
    } else {
      response.end();
    }
  };
}

export function createRouter(context: AppContext, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](
      route.path.replaceAll(/\{(\w+)\}/g, ':$1'),
      route.isRateLimited
        ? [createRateLimiter(context, route.operationId)]
        : [],
      createRequestHandler(context, route),
    );
  }
  return router;
}
