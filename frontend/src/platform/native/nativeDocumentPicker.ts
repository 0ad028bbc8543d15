import {
  getDocumentAsync,
  type DocumentPickerAsset,
} from 'expo-document-picker';

import type { DocumentPicker, PickedDocument } from '../documentPicker';

function toPickedDocument({
  name,
  size,
  uri,
  mimeType,
}: DocumentPickerAsset): PickedDocument {
  return {
    name,
    sizeBytes: size ?? null,
    uri,
    uploadPart: { uri, name, type: mimeType ?? 'application/octet-stream' },
  };
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const result = await getDocumentAsync({
      type: mimeTypes ?? '*/*',
      copyToCacheDirectory: true,
    });
    const asset = result.assets?.[0];
    return asset ? toPickedDocument(asset) : null;
  },
  async pickDocuments() {
    const result = await getDocumentAsync({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: true,
    });
    return result.assets?.map(toPickedDocument) ?? [];
  },
};
