import { LIMITS } from '@standbook/domain';
import type { AxiosInstance } from 'axios';

import type { DownloadSource } from '../platform/exportFile';
import {
  getTransferTimeoutMs,
  type ApiSchemas,
  type HttpClientOptions,
} from './httpClient';

export interface ExportsApi {
  exportObjects(
    companyId: string,
    request: ApiSchemas['ExportRequest'],
    signal?: AbortSignal,
  ): Promise<Uint8Array>;
  /** An archive can exceed the device's memory, so the platform downloads it to a file. */
  getArchiveSource(companyId: string): DownloadSource;
}

export function createExportsApi(
  http: AxiosInstance,
  options: HttpClientOptions,
): ExportsApi {
  return {
    async exportObjects(companyId, request, signal) {
      const response = await http.post<ArrayBuffer>(
        `/companies/${companyId}/exports`,
        request,
        {
          responseType: 'arraybuffer',
          timeout: getTransferTimeoutMs(LIMITS.attachmentBytes),
          signal,
        },
      );
      return new Uint8Array(response.data);
    },
    getArchiveSource: (companyId) => ({
      url: http.getUri({ url: `/companies/${companyId}/archive` }),
      headers: { Authorization: `Bearer ${options.getToken() ?? ''}` },
    }),
  };
}
