import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from './httpClient';

export interface ContractsApi {
  send(
    contractId: string,
    request: ApiSchemas['SendContractRequest'],
  ): Promise<void>;
}

export function createContractsApi(http: AxiosInstance): ContractsApi {
  return {
    async send(contractId, request) {
      await http.post(
        `/contracts/${encodeURIComponent(contractId)}/send`,
        request,
      );
    },
  };
}
