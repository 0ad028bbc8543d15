import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from './httpClient';

export interface ReportsApi {
  requestReport(
    companyId: string,
    request: ApiSchemas['ReportRequest'],
  ): Promise<void>;
}

export function createReportsApi(http: AxiosInstance): ReportsApi {
  return {
    async requestReport(companyId, request) {
      await http.post(`/companies/${companyId}/reports`, request);
    },
  };
}
