import {
  PULL_HEADERS,
  type AnyDocument,
  type DraftOf,
  type RegisterRequest,
} from '@standbook/domain';
import { buildObjectDraft } from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';

// Plain HTTP instead of the app's API client, so that the wire format is what is tested.

export interface JsonResponse<Body = unknown> {
  status: number;
  headers: Headers;
  body: Body;
}

export interface Page {
  documents: AnyDocument[];
  cursor: string;
  hasMore: string;
  isReset: string;
  epoch: string;
  sequence: string;
}

export interface SessionBody {
  token: string;
  user: { id: string };
  companyIds: [string];
}

export class HttpClient {
  constructor(
    private readonly url: string,
    private readonly token = '',
  ) {}

  send(
    path: string,
    init: { method?: string; body?: string | FormData } = {},
  ): Promise<Response> {
    const headers = new Headers({ Authorization: `Bearer ${this.token}` });
    if (typeof init.body === 'string') {
      headers.set('Content-Type', 'application/json');
    }
    return fetch(this.url + path, { ...init, headers });
  }

  async get<Body>(
    path: string,
    query: Record<string, string> = {},
  ): Promise<JsonResponse<Body>> {
    return readJson(
      await this.send(`${path}?${new URLSearchParams(query).toString()}`),
    );
  }

  /** Sends a string or form as it is, and any other `body` as JSON. */
  async post<Body>(
    path: string,
    body: unknown = {},
  ): Promise<JsonResponse<Body>> {
    const isEncoded = typeof body === 'string' || body instanceof FormData;
    return readJson(
      await this.send(path, {
        method: 'POST',
        body: isEncoded ? body : JSON.stringify(body),
      }),
    );
  }

  async pull(query: Record<string, string>): Promise<Page> {
    const { body, headers } = await this.get<AnyDocument[]>(
      '/sync/pull',
      query,
    );
    return {
      documents: body,
      cursor: headers.get(PULL_HEADERS.cursor) ?? '',
      hasMore: headers.get(PULL_HEADERS.hasMore) ?? '',
      isReset: headers.get(PULL_HEADERS.isReset) ?? '',
      epoch: headers.get(PULL_HEADERS.epoch) ?? '',
      sequence: headers.get(PULL_HEADERS.sequence) ?? '',
    };
  }
}

async function readJson<Body>(response: Response): Promise<JsonResponse<Body>> {
  const { status, headers } = response;
  return {
    status,
    headers,
    body: (status === 204 ? null : await response.json()) as Body,
  };
}

export function buildRegistration(): RegisterRequest {
  return {
    name: 'Anna Berger',
    email: `${randomUUID()}@forest.example`,
    password: 'correct horse battery',
    companyName: 'Berger Forst',
    operationName: 'Mühlau',
    regionName: 'North range',
    language: 'de',
  };
}

export interface Account {
  client: HttpClient;
  companyId: string;
  regionId: string;
  epoch: string;
  buildObject(overrides?: Partial<DraftOf<'geoObject'>>): DraftOf<'geoObject'>;
  push(...changeSets: unknown[]): Promise<JsonResponse>;
}

export async function registerAccount(url: string): Promise<Account> {
  const { body } = await new HttpClient(url).post<SessionBody>(
    '/auth/register',
    buildRegistration(),
  );
  const client = new HttpClient(url, body.token);
  const [companyId] = body.companyIds;
  const { documents, epoch } = await client.pull({ companyId });
  const regionId =
    documents.find(({ entity }) => entity === 'region')?.id ?? '';
  return {
    client,
    companyId,
    regionId,
    epoch,
    buildObject: (overrides) => buildObjectDraft({ regionId, ...overrides }),
    push: (...changeSets) =>
      client.post('/sync/push', { companyId, epoch, changeSets }),
  };
}

/** Returns a pattern for `toMatchObject` that matches a coded error response. */
export function matchError(status: number, code: string): object {
  return { status, body: { error: { code } } };
}
