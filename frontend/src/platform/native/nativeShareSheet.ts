import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { NetworkError } from '../../api/apiErrors';
import type { ShareSheet } from '../exportFile';
import { createTemporaryFile, writeTemporaryFile } from './temporaryFiles';

export const nativeShareSheet: ShareSheet = {
  async shareFile(file) {
    await shareAsync(writeTemporaryFile(file), {
      mimeType: file.mimeType,
      dialogTitle: file.name,
    });
  },
  async shareDownload({ url, headers, name, mimeType, signal, onProgress }) {
    const file = createTemporaryFile(name);
    try {
      await File.downloadFileAsync(url, file, {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    } catch (error) {
      if (file.exists) file.delete();
      throw new NetworkError(`The download failed: ${String(error)}`);
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
