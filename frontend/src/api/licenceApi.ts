import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from './httpClient';

export interface LicenceApi {
  getSnapshot(companyId: string): Promise<ApiSchemas['LicenceSnapshot']>;
}

export function createLicenceApi(http: AxiosInstance): LicenceApi {
  return {
    async getSnapshot(companyId) {
      const response = await http.get<ApiSchemas['LicenceSnapshot']>(
        `/companies/${companyId}/licence`,
      );
      return response.data;
    },
  };
}
