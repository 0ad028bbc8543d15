import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from './httpClient';

export interface SupportApi {
  requestPro(companyId: string): Promise<void>;
  sendMessage(
    companyId: string,
    request: ApiSchemas['SupportRequest'],
  ): Promise<void>;
}

export function createSupportApi(http: AxiosInstance): SupportApi {
  return {
    async requestPro(companyId) {
      await http.post(`/companies/${companyId}/pro-request`);
    },
    async sendMessage(companyId, request) {
      await http.post(`/companies/${companyId}/support-request`, request);
    },
  };
}
