import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../documentPicker';

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const result = await getDocumentAsync({
      type: mimeTypes ?? '*/*',
      copyToCacheDirectory: true,
    });
    const asset = result.assets?.[0];
    if (!asset) {
      return null;
    }
    const { name, size, uri, mimeType } = asset;
    return {
      name,
      sizeBytes: size ?? null,
      uri,
      uploadPart: { uri, name, type: mimeType ?? 'application/octet-stream' },
    };
  },
};
