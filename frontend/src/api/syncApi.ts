import {
  LIMITS,
  LONG_POLL_TIMEOUT_MS,
  PULL_HEADERS,
  SERVER_TIME_HEADER,
} from '@standbook/domain';
import type { AxiosInstance } from 'axios';

import {
  DEFAULT_TIMEOUT_MS,
  getHeader,
  getTransferTimeoutMs,
  type ApiSchemas,
} from './httpClient';
import type { operations } from './schema.generated';

export type PullQuery = NonNullable<operations['pull']['parameters']['query']>;
export type PushRequest = ApiSchemas['PushRequest'];
export type PushResult = ApiSchemas['PushResult'];
export type SyncPosition = ApiSchemas['SyncPosition'];

export interface PullPage extends SyncPosition {
  /** A JSON array, left unparsed because SQLite reads it faster than Hermes. */
  documentsJson: string;
  cursor: string;
  hasMore: boolean;
  isReset: boolean;
  serverTime: number;
}

export interface SyncApi {
  pull(query: PullQuery, signal?: AbortSignal): Promise<PullPage>;
  push(request: PushRequest, signal?: AbortSignal): Promise<PushResult[]>;
  /** Resolves when the position differs, or unchanged after the server's timeout. */
  waitForChange(
    query: SyncPosition & { companyId: string },
    signal?: AbortSignal,
  ): Promise<SyncPosition>;
}

const PULL_COMPRESSION_RATIO = 3;

export function createSyncApi(http: AxiosInstance): SyncApi {
  return {
    async pull(query, signal) {
      const response = await http.get<string>('/sync/pull', {
        params: query,
        responseType: 'text',
        timeout: getTransferTimeoutMs(
          LIMITS.pullPageBytes / PULL_COMPRESSION_RATIO,
        ),
        signal,
      });
      return {
        documentsJson: response.data,
        cursor: getHeader(response, PULL_HEADERS.cursor),
        hasMore: getHeader(response, PULL_HEADERS.hasMore) === 'true',
        isReset: getHeader(response, PULL_HEADERS.isReset) === 'true',
        epoch: getHeader(response, PULL_HEADERS.epoch),
        sequence: Number(getHeader(response, PULL_HEADERS.sequence)),
        serverTime: Number(getHeader(response, SERVER_TIME_HEADER)),
      };
    },
    async push(request, signal) {
      const body = JSON.stringify(request);
      const response = await http.post<ApiSchemas['PushResponse']>(
        '/sync/push',
        body,
        {
          headers: { 'Content-Type': 'application/json' },
          // The default transform would parse the text again to validate it.
          transformRequest: [],
          timeout: getTransferTimeoutMs(body.length),
          signal,
        },
      );
      return response.data.results;
    },
    async waitForChange(query, signal) {
      const response = await http.get<SyncPosition>('/sync/wait', {
        params: query,
        timeout: LONG_POLL_TIMEOUT_MS + DEFAULT_TIMEOUT_MS,
        signal,
      });
      return response.data;
    },
  };
}
