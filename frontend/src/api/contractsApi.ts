import { LIMITS } from '@standbook/domain';
import type { AxiosInstance } from 'axios';

import { getTransferTimeoutMs, type ApiSchemas } from './httpClient';

export interface ContractsApi {
  send(
    contractId: string,
    request: ApiSchemas['SendContractRequest'],
  ): Promise<void>;
  /** The frozen pages, followed by the signature record. */
  downloadSignedCopy(
    contractId: string,
    companyId: string,
  ): Promise<Uint8Array>;
}

export function createContractsApi(http: AxiosInstance): ContractsApi {
  return {
    async send(contractId, request) {
      await http.post(
        `/contracts/${encodeURIComponent(contractId)}/send`,
        request,
      );
    },
    async downloadSignedCopy(contractId, companyId) {
      const response = await http.get<ArrayBuffer>(
        `/contracts/${encodeURIComponent(contractId)}/signed-copy`,
        {
          params: { companyId },
          responseType: 'arraybuffer',
          timeout: getTransferTimeoutMs(LIMITS.attachmentBytes),
        },
      );
      return new Uint8Array(response.data);
    },
  };
}
