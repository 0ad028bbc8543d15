import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import type {
  ImagePicker,
  ImagePickResult,
  ImageSource,
  PickedImage,
} from '../imagePicker';

const MAX_EDGE_PIXELS = 2048;
const THUMBNAIL_EDGE_PIXELS = 400;
const JPEG_QUALITY = 0.8;
const MAX_SELECTION_COUNT = 10;

type ImageFile = Omit<PickedImage, 'thumbnailUri'>;

/** Re-encodes small images too, which converts HEIC and drops EXIF data. */
async function downscaleImage(
  asset: ImageFile,
  maxEdgePixels: number,
): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > maxEdgePixels) {
    context.resize(
      asset.width >= asset.height
        ? { width: maxEdgePixels }
        : { height: maxEdgePixels },
    );
  }
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  image.release();
  context.release();
  return { uri, width, height };
}

async function pickImages(source: ImageSource): Promise<ImagePickResult> {
  // The system's library picker needs no permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const result =
    source === 'camera'
      ? await launchCameraAsync({ mediaTypes: 'images' })
      : await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: true,
          selectionLimit: MAX_SELECTION_COUNT,
        });
  if (result.canceled) {
    return { status: 'cancelled' };
  }
  // One at a time, because a decoded photo takes tens of megabytes.
  const images: PickedImage[] = [];
  for (const asset of result.assets) {
    const image = await downscaleImage(asset, MAX_EDGE_PIXELS);
    const thumbnail = await downscaleImage(image, THUMBNAIL_EDGE_PIXELS);
    images.push({ ...image, thumbnailUri: thumbnail.uri });
  }
  return { status: 'picked', images };
}

export const nativeImagePicker: ImagePicker = {
  pickImages,
  openSettings: () => Linking.openSettings(),
};
