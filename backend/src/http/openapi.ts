import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import {
  ERROR_CATALOG,
  SERVER_TIME_HEADER,
  type ErrorCode,
} from '@standbook/domain';
import { version } from '../../package.json';
import { errorResponseDto } from './common.dto';
import type { Route } from './route';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

const JSON_CONTENT_TYPE = 'application/json';
const SECURITY_SCHEME = 'sessionToken';

function listErrorCodes(route: Route): ErrorCode[] {
  const codes = [...(route.errors ?? [])];
  if (route.params ?? route.query ?? route.body)
    codes.push('VALIDATION_FAILED');
  if (route.body) codes.push('PAYLOAD_TOO_LARGE');
  if (route.isRateLimited) codes.push('RATE_LIMITED');
  if (!route.isPublic) codes.push('UNAUTHENTICATED');
  return codes;
}

function describeErrors(route: Route): RouteConfig['responses'] {
  const codes = listErrorCodes(route);
  const getStatus = (code: ErrorCode): number => ERROR_CATALOG[code][0];
  return Object.fromEntries(
    codes.map(getStatus).map((status) => [
      status,
      {
        description: codes
          .filter((code) => getStatus(code) === status)
          .join(', '),
        content: { [JSON_CONTENT_TYPE]: { schema: errorResponseDto } },
      },
    ]),
  );
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, operationId, summary, params, query } = route;
  const { status, description, schema, headers, contentType } = route.response;
  const bodySchema = route.documentedBody ?? route.body;
  const bodyType = route.bodyParser?.contentType ?? JSON_CONTENT_TYPE;
  return {
    method,
    path,
    operationId,
    summary,
    tags: path.split('/').slice(1, 2),
    security: route.isPublic ? [] : [{ [SECURITY_SCHEME]: [] }],
    request: {
      params,
      query,
      body: bodySchema && {
        required: true,
        content: { [bodyType]: { schema: bodySchema } },
      },
    },
    responses: {
      [status]: {
        description,
        headers,
        content: schema && { [contentType ?? JSON_CONTENT_TYPE]: { schema } },
      },
      ...describeErrors(route),
    },
  };
}

export function createOpenApiDocument(routes: Route[]): OpenApiDocument {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', SECURITY_SCHEME, {
    type: 'http',
    scheme: 'bearer',
  });
  routes.forEach((route) => registry.registerPath(describeRoute(route)));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Standbook API',
      version,
      description: `Every response carries the header ${SERVER_TIME_HEADER}, in milliseconds since 1970.`,
    },
  });
}
