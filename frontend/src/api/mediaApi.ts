import { LIMITS } from '@standbook/domain';
import type { AxiosInstance } from 'axios';

import type { UploadPart } from '../platform/files';
import { getHeader, getTransferTimeoutMs, type ApiSchemas } from './httpClient';

export type MediaUpload = Omit<ApiSchemas['MediaUpload'], 'file'> & {
  file: UploadPart;
  byteCount: number;
};

/** React Native's FormData takes a file reference where others take a Blob. */
export interface MultipartForm {
  append(name: string, value: string | UploadPart): void;
}

export interface MediaApi {
  upload(upload: MediaUpload, signal?: AbortSignal): Promise<void>;
  download(id: string): Promise<{ bytes: Uint8Array; mimeType: string }>;
}

export function createMediaApi(http: AxiosInstance): MediaApi {
  return {
    async upload({ file, byteCount, ...fields }, signal) {
      const form: MultipartForm = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        form.append(name, value);
      }
      form.append('file', file);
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
