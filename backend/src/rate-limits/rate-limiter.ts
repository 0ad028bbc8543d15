import { DomainError } from '@standbook/domain';
import type { RequestHandler } from 'express';
import { rateLimit, type Store } from 'express-rate-limit';
import type { AppContext } from '../context';
import type { Database } from '../database/database';
import {
  decrementCounter,
  deleteCounter,
  incrementCounter,
} from './rate-limits.repository';

const WINDOW_MS = 15 * 60 * 1000;

function createDatabaseStore(database: Database, prefix: string): Store {
  return {
    prefix,
    async increment(address) {
      const counter = await incrementCounter(
        database,
        prefix + address,
        WINDOW_MS,
      );
      return { totalHits: counter.requestCount, resetTime: counter.windowEnd };
    },
    decrement: (address) => decrementCounter(database, prefix + address),
    resetKey: (address) => deleteCounter(database, prefix + address),
  };
}

/** Limits each client address's requests to one route, across all instances. */
export function createRateLimiter(
  { config, database }: AppContext,
  operationId: string,
): RequestHandler {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit: config.authRateLimit,
    store: createDatabaseStore(database, `${operationId}:`),
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new DomainError('RATE_LIMITED')),
  });
}
