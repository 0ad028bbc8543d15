import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../exportFile';
import { writeTemporaryFile } from './temporaryFiles';

export const nativeShareSheet: ShareSheet = {
  async shareFile(file) {
    await shareAsync(writeTemporaryFile(file), {
      mimeType: file.mimeType,
      dialogTitle: file.name,
    });
  },
};
