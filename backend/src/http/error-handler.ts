import {
  createErrorBody,
  DomainError,
  toRequestError,
} from '@standbook/domain';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isTransientError } from '../database/database-errors';

/** Answers every failure with a code from the catalogue, and never with its own message. */
export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    if (response.headersSent) {
      logger.warn({ error }, 'Response aborted');
      response.destroy();
      return;
    }
    let responseError = toRequestError(error);
    if (!responseError) {
      logger.error({ error }, 'Request failed');
      responseError = new DomainError(
        isTransientError(error) ? 'SERVICE_UNAVAILABLE' : 'INTERNAL_ERROR',
      );
    }
    response
      .status(responseError.status)
      .type('json')
      .json(createErrorBody(responseError));
  };
}
