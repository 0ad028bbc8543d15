import { LIMITS } from '@standbook/domain';
import type { AxiosInstance } from 'axios';

import type { UploadPart } from '../platform/files';
import { getHeader, getTransferTimeoutMs, type ApiSchemas } from './httpClient';

export type MediaUpload = Omit<ApiSchemas['MediaUpload'], 'file'> & {
  file: UploadPart;
  byteCount: number;
};

export interface MediaApi {
  upload(upload: MediaUpload, signal?: AbortSignal): Promise<void>;
  download(id: string): Promise<{ bytes: Uint8Array; mimeType: string }>;
}

export function createMediaApi(http: AxiosInstance): MediaApi {
  return {
    async upload({ file, byteCount, ...fields }, signal) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        form.append(name, value);
      }
      // React Native's FormData takes a file reference where others take a Blob.
      form.append('file', file as Blob);
      await http.post('/media', form, {
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: getTransferTimeoutMs(byteCount),
        signal,
      });
    },
    async download(id) {
      const response = await http.get<ArrayBuffer>(
        `/media/${encodeURIComponent(id)}`,
        {
          responseType: 'arraybuffer',
          timeout: getTransferTimeoutMs(LIMITS.attachmentBytes),
        },
      );
      return {
        bytes: new Uint8Array(response.data),
        mimeType: getHeader(response, 'content-type'),
      };
    },
  };
}
