import { createAuthApi, type AuthApi } from './authApi';
import { createDocumentsApi, type DocumentsApi } from './documentsApi';
import { createHttpClient, type HttpClientOptions } from './httpClient';
import { createMediaApi, type MediaApi } from './mediaApi';
import { createSyncApi, type SyncApi } from './syncApi';

export interface ApiClient {
  auth: AuthApi;
  documents: DocumentsApi;
  media: MediaApi;
  sync: SyncApi;
}

export function createApiClient(options: HttpClientOptions): ApiClient {
  const http = createHttpClient(options);
  return {
    auth: createAuthApi(http),
    documents: createDocumentsApi(http),
    media: createMediaApi(http),
    sync: createSyncApi(http),
  };
}
