import {
  createErrorBody,
  DomainError,
  EXPOSED_HEADERS,
  LIMITS,
  SERVER_TIME_HEADER,
  toRequestError,
} from '@standbook/domain';
import cors from 'cors';
import express, { type ErrorRequestHandler, type Express } from 'express';
import onHeaders from 'on-headers';
import type { ControllableServer } from '../network/controllable-server';
import { LOOPBACK_HOST, startHttpServer } from '../network/http-server';
import { createAuthRouter } from './auth-router';
import { createFaultInjector, type FaultInjector } from './faults';
import { createMediaRouter } from './media-router';
import { MemoryDatabase } from './memory-database';
import { createSyncRouter } from './sync-router';

export interface FakeServer extends ControllableServer {
  setFaults: FaultInjector['setFaults'];
}

const sendError: ErrorRequestHandler = (error, _request, response, next) => {
  const requestError = toRequestError(error);
  if (!requestError) {
    next(error);
    return;
  }
  response.status(requestError.status).json(createErrorBody(requestError));
};

function createApp(
  database: MemoryDatabase,
  { faults, router }: FaultInjector,
): Express {
  return express()
    .disable('etag')
    .use(cors({ exposedHeaders: EXPOSED_HEADERS }))
    .use((_request, response, next) => {
      onHeaders(response, () =>
        response.set(SERVER_TIME_HEADER, String(Date.now())),
      );
      next();
    })
    .use(router)
    .use(express.json({ limit: LIMITS.pushBodyBytes }))
    .get('/health', (_request, response) => {
      response.json({ status: 'ok' });
    })
    .use(createAuthRouter(database))
    .use(createSyncRouter(database, faults))
    .use(createMediaRouter(database, faults))
    .use(() => {
      throw new DomainError('NOT_IMPLEMENTED');
    })
    .use(sendError);
}

/** Starts an empty in-memory server in this process. Port 0 selects a free port. */
export async function startFakeServer({
  port = 0,
  host = LOOPBACK_HOST,
} = {}): Promise<FakeServer> {
  const database = new MemoryDatabase();
  const faultInjector = createFaultInjector();
  return {
    ...(await startHttpServer(createApp(database, faultInjector), port, host)),
    setFaults: faultInjector.setFaults,
    addMember: (member) => database.addMember(member),
    updateLicence: (companyId, fields) =>
      database.updateLicence(companyId, fields),
    recordInvoice: (companyId, dates) =>
      database.recordInvoice(companyId, dates),
    rotateEpoch: async () => database.rotateEpoch(),
  };
}
