import { createAuthApi, type AuthApi } from './authApi';
import { createContractsApi, type ContractsApi } from './contractsApi';
import { createDocumentsApi, type DocumentsApi } from './documentsApi';
import { createHttpClient, type HttpClientOptions } from './httpClient';
import { createMediaApi, type MediaApi } from './mediaApi';
import { createSupportApi, type SupportApi } from './supportApi';
import { createSyncApi, type SyncApi } from './syncApi';

export interface ApiClient {
  auth: AuthApi;
  contracts: ContractsApi;
  documents: DocumentsApi;
  media: MediaApi;
  support: SupportApi;
  sync: SyncApi;
}

export function createApiClient(options: HttpClientOptions): ApiClient {
  const http = createHttpClient(options);
  return {
    auth: createAuthApi(http),
    contracts: createContractsApi(http),
    documents: createDocumentsApi(http),
    media: createMediaApi(http),
    support: createSupportApi(http),
    sync: createSyncApi(http),
  };
}
