import { parseInput, type ErrorCode } from '@standbook/domain';
import type { Request, RequestHandler, Response } from 'express';
import type { z, ZodObject, ZodType } from 'zod';
import { authenticateRequest } from '../auth/authenticate-request';
import type { Session } from '../auth/session.service';
import type { AppContext } from '../context';
import { DEFAULT_BODY_PARSER, type BodyParser } from './body-parsers';

/** What Express and the OpenAPI file need to know about a route. */
export interface RouteDeclaration<
  Params extends ZodObject = ZodObject,
  Query extends ZodObject = ZodObject,
  Body extends ZodType = ZodType,
  Result extends ZodType = ZodType,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI notation, such as `/media/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Replaces `body` in the OpenAPI file if the handler validates a part itself. */
  documentedBody?: ZodType;
  /** Defaults to JSON of up to 100 kB. */
  bodyParser?: BodyParser;
  /** Limits requests per client address; for routes that check secrets or send mail. */
  isRateLimited?: boolean;
  response: {
    status: number;
    description: string;
    schema?: Result;
    /** Defaults to JSON. */
    contentType?: string;
    headers?: ZodObject;
  };
  /** The codes specific to this route. */
  errors?: ErrorCode[];
}

interface RouteInput<Params, Query, Body> {
  context: AppContext;
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
  request: Request;
  /** Aborts when the client disconnects. */
  signal: AbortSignal;
}

/** Returned by a handler that sends something other than a JSON value. */
export type ResponseWriter = (response: Response) => void | Promise<void>;

type Handler<Input, Result> = (
  input: Input,
) => Promise<z.output<Result> | ResponseWriter>;

export interface Route extends RouteDeclaration {
  isPublic: boolean;
  /** Authenticates, parses, validates and runs the handler. */
  execute(
    context: AppContext,
    request: Request,
    response: Response,
  ): Promise<unknown>;
}

function runMiddleware(
  middleware: RequestHandler,
  request: Request,
  response: Response,
): Promise<void> {
  return new Promise((resolve, reject) => {
    void middleware(request, response, (error: unknown) =>
      error instanceof Error ? reject(error) : resolve(),
    );
  });
}

function parseOptional<Schema extends ZodType>(
  schema: Schema | undefined,
  value: unknown,
): z.output<Schema> {
  return (schema && parseInput(schema, value)) as z.output<Schema>;
}

async function readInput<
  Params extends ZodObject,
  Query extends ZodObject,
  Body extends ZodType,
>(
  declaration: RouteDeclaration<Params, Query, Body>,
  context: AppContext,
  request: Request,
  response: Response,
): Promise<RouteInput<Params, Query, Body>> {
  const abortController = new AbortController();
  response.once('close', () => abortController.abort());
  if (declaration.body) {
    const { parse } = declaration.bodyParser ?? DEFAULT_BODY_PARSER;
    await runMiddleware(parse, request, response);
  }
  return {
    context,
    params: parseOptional(declaration.params, request.params),
    query: parseOptional(declaration.query, request.query),
    body: parseOptional(declaration.body, request.body),
    request,
    signal: abortController.signal,
  };
}

/** Declares a route that needs a session. The body is read only after that check. */
export function defineRoute<
  Params extends ZodObject,
  Query extends ZodObject,
  Body extends ZodType,
  Result extends ZodType,
>(
  declaration: RouteDeclaration<Params, Query, Body, Result>,
  handle: Handler<
    RouteInput<Params, Query, Body> & { session: Session },
    Result
  >,
): Route {
  return {
    ...declaration,
    isPublic: false,
    async execute(context, request, response) {
      const session = await authenticateRequest(context, request, response);
      const input = await readInput(declaration, context, request, response);
      return handle({ ...input, session });
    },
  };
}

/** Declares a route that anybody may call. */
export function definePublicRoute<
  Params extends ZodObject,
  Query extends ZodObject,
  Body extends ZodType,
  Result extends ZodType,
>(
  declaration: RouteDeclaration<Params, Query, Body, Result>,
  handle: Handler<RouteInput<Params, Query, Body>, Result>,
): Route {
  return {
    ...declaration,
    isPublic: true,
    async execute(context, request, response) {
      return handle(await readInput(declaration, context, request, response));
    },
  };
}
