import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../exportFile';
import { writeTemporaryFile } from './temporaryFiles';

export const nativePhotoLibrary: PhotoLibrary = {
  async saveImage(file) {
    const isWriteOnly = true;
    const permission = await requestPermissionsAsync(isWriteOnly);
    if (!permission.granted) {
      return 'denied';
    }
    await Asset.create(writeTemporaryFile(file));
    return 'saved';
  },
};
