import { pressButton } from './actions';
import type { TestDevice } from './TestDevice';

/** The bytes FF D8 FF E0, by which the server recognises a JPEG. */
const JPEG_URI = 'data:image/jpeg;base64,/9j/4A==';

export async function takePhoto({ services }: TestDevice): Promise<void> {
  services.imagePicker.enqueueResult({
    status: 'picked',
    images: [{ uri: JPEG_URI, thumbnailUri: JPEG_URI, width: 4, height: 3 }],
  });
  await pressButton('Take a photo');
}
