import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern instead of the URL, because a URL can hold a token. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('close', () => {
      logger.info(
        {
          method: request.method,
          route: (request.route as { path: string } | undefined)?.path,
          status: response.writableFinished ? response.statusCode : 'aborted',
          durationMs: Math.round(performance.now() - startTime),
        },
        'Request finished',
      );
    });
    next();
  };
}
