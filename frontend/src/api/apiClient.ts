import { createAccountApi, type AccountApi } from './accountApi';
import { createAuthApi, type AuthApi } from './authApi';
import { createContractsApi, type ContractsApi } from './contractsApi';
import { createDocumentsApi, type DocumentsApi } from './documentsApi';
import { createExportsApi, type ExportsApi } from './exportsApi';
import { createHttpClient, type HttpClientOptions } from './httpClient';
import { createLicenceApi, type LicenceApi } from './licenceApi';
import { createImportsApi, type ImportsApi } from './importsApi';
import { createMediaApi, type MediaApi } from './mediaApi';
import { createReportsApi, type ReportsApi } from './reportsApi';
import { createSupportApi, type SupportApi } from './supportApi';
import { createMembersApi, type MembersApi } from './membersApi';
import { createSyncApi, type SyncApi } from './syncApi';

export interface ApiClient {
  account: AccountApi;
  auth: AuthApi;
  contracts: ContractsApi;
  documents: DocumentsApi;
  licence: LicenceApi;
  imports: ImportsApi;
  exports: ExportsApi;
  media: MediaApi;
  reports: ReportsApi;
  support: SupportApi;
  members: MembersApi;
  sync: SyncApi;
}

export function createApiClient(options: HttpClientOptions): ApiClient {
  const http = createHttpClient(options);
  return {
    account: createAccountApi(http),
    auth: createAuthApi(http),
    contracts: createContractsApi(http),
    documents: createDocumentsApi(http),
    licence: createLicenceApi(http),
    imports: createImportsApi(http),
    exports: createExportsApi(http, options),
    media: createMediaApi(http),
    reports: createReportsApi(http),
    support: createSupportApi(http),
    members: createMembersApi(http),
    sync: createSyncApi(http),
  };
}
