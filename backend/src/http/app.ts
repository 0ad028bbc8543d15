import {
  DomainError,
  EXPOSED_HEADERS,
  SERVER_TIME_HEADER,
} from '@standbook/domain';
import compression from 'compression';
import cors from 'cors';
import express, { Router, type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { constants as zlibConstants } from 'node:zlib';
import onHeaders from 'on-headers';
import swaggerUi from 'swagger-ui-express';
import type { AppContext } from '../context';
import { createSigningAssetRouter } from '../signing/signing-assets';
import { createErrorHandler } from './error-handler';
import { createOpenApiDocument } from './openapi';
import { createRequestLogger } from './request-logger';
import type { Route } from './route';
import { createRouter } from './router';

// Higher levels shrink a pull page by a tenth and double the time to serve it.
const COMPRESSION_OPTIONS: compression.CompressionOptions = {
  level: zlibConstants.Z_BEST_SPEED,
  chunkSize: 64 * 1024,
  brotli: {
    chunkSize: 64 * 1024,
    params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 },
  },
};
const CORS_MAX_AGE_SECONDS = 3600;

const setCommonHeaders: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  onHeaders(response, () =>
    response.set(SERVER_TIME_HEADER, String(Date.now())),
  );
  next();
};

function createDocsRouter(routes: Route[]): Router {
  const document = createOpenApiDocument(routes);
  return Router()
    .get('/openapi.json', (_request, response) => {
      response.json(document);
    })
    .use('/docs', swaggerUi.serve, swaggerUi.setup(document));
}

export function createApp(context: AppContext, routes: Route[]): Express {
  const { corsOrigins, trustedProxyCount } = context.config;
  return express()
    .disable('etag')
    .set('trust proxy', trustedProxyCount)
    .use(createRequestLogger(context.logger))
    .use(setCommonHeaders)
    .use(
      helmet({
        contentSecurityPolicy: {
          directives: { upgradeInsecureRequests: null },
        },
      }),
    )
    .use(
      cors({
        origin: corsOrigins.includes('*') ? '*' : corsOrigins,
        exposedHeaders: EXPOSED_HEADERS,
        maxAge: CORS_MAX_AGE_SECONDS,
      }),
    )
    .use(compression(COMPRESSION_OPTIONS))
    .use(createRouter(context, routes))
    .use(createSigningAssetRouter())
    .use(createDocsRouter(routes))
    .use(() => {
      throw new DomainError('NOT_FOUND');
    })
    .use(createErrorHandler(context.logger));
}
