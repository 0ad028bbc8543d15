import type { AnyDocument } from '@standbook/domain';
import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from './httpClient';

export type Revision = Omit<ApiSchemas['Revision'], 'document'> & {
  document: AnyDocument;
};

export type HistoryPage = Omit<ApiSchemas['HistoryPage'], 'revisions'> & {
  revisions: Revision[];
};

export interface DocumentsApi {
  getHistory(
    companyId: string,
    documentId: string,
    cursor?: string,
  ): Promise<HistoryPage>;
}

export function createDocumentsApi(http: AxiosInstance): DocumentsApi {
  return {
    async getHistory(companyId, documentId, cursor) {
      const response = await http.get<HistoryPage>(
        `/documents/${encodeURIComponent(documentId)}/history`,
        { params: { companyId, cursor } },
      );
      return response.data;
    },
  };
}
