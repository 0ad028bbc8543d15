import { SERVER_TIME_HEADER } from '@standbook/domain';
import axios, {
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type CreateAxiosDefaults,
} from 'axios';

import { NetworkError, toDomainError } from './apiErrors';
import type { components } from './schema.generated';

export type ApiSchemas = components['schemas'];

export interface HttpClientOptions {
  baseUrl: string;
  getToken(): string | null;
  /** Called when the server refuses the current token. */
  onSessionRefused(): void;
  adapter?: CreateAxiosDefaults['adapter'];
}

export const DEFAULT_TIMEOUT_MS = 30_000;

/** A weak mobile signal. */
const SLOWEST_BYTES_PER_MS = 15;

/** A timeout covers the whole transfer, so it grows with `byteCount`. */
export function getTransferTimeoutMs(byteCount: number): number {
  return DEFAULT_TIMEOUT_MS + Math.round(byteCount / SLOWEST_BYTES_PER_MS);
}

export function getHeader(response: AxiosResponse, name: string): string {
  const value: unknown = response.headers[name.toLowerCase()];
  if (typeof value !== 'string') {
    throw new NetworkError(`The response lacks the header ${name}.`);
  }
  return value;
}

/** Requests for text or bytes receive their error bodies undecoded too. */
function parseErrorBody(data: unknown): unknown {
  const isBinary = data instanceof ArrayBuffer || ArrayBuffer.isView(data);
  const body = isBinary ? new TextDecoder().decode(data as ArrayBuffer) : data;
  try {
    const parsedBody: unknown =
      typeof body === 'string' ? JSON.parse(body) : body;
    return (parsedBody as Partial<ApiSchemas['ErrorResponse']> | null)?.error;
  } catch {
    // A body that is not JSON is classified by its status alone.
    return undefined;
  }
}

/** Requests reject with `DomainError` or `NetworkError`, which hold no token. */
export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const http = axios.create({
    baseURL: options.baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    adapter: options.adapter,
  });

  function getAuthorization(): string | undefined {
    const token = options.getToken();
    return token === null ? undefined : `Bearer ${token}`;
  }

  function toApiError(error: unknown): unknown {
    if (!isAxiosError(error)) {
      return error;
    }
    // A connection that breaks during the body leaves a response with status 200.
    if (!error.response || error.response.status < 300) {
      return new NetworkError(error.message);
    }
    const { status, config } = error.response;
    const apiError = toDomainError(status, parseErrorBody(error.response.data));
    // A late answer to an earlier session must not end the current one.
    const authorization = getAuthorization();
    if (
      apiError.code === 'UNAUTHENTICATED' &&
      authorization !== undefined &&
      config.headers.Authorization === authorization
    ) {
      options.onSessionRefused();
    }
    return apiError;
  }

  http.interceptors.request.use((config) => {
    config.headers.Authorization ??= getAuthorization();
    return config;
  });
  http.interceptors.response.use(
    (response) => {
      // A captive portal answers 200 too, but without this header.
      getHeader(response, SERVER_TIME_HEADER);
      return response;
    },
    (error: unknown) => {
      throw toApiError(error);
    },
  );
  return http;
}
