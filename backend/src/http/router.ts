import { DomainError } from '@standbook/domain';
import { Router, type RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { AppContext } from '../context';
import type { ResponseWriter, Route } from './route';

const RATE_LIMIT_WINDOW_MS = 15 * 60 * 1000;

function createRateLimiter(limit: number): RequestHandler {
  return rateLimit({
    windowMs: RATE_LIMIT_WINDOW_MS,
    limit,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new DomainError('RATE_LIMITED')),
  });
}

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
        ? [createRateLimiter(context.config.authRateLimit)]
        : [],
      createRequestHandler(context, route),
    );
  }
  return router;
}
