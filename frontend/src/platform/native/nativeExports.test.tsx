import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { nativePhotoLibrary } from './nativePhotoLibrary';
import { nativePrinter } from './nativePrinter';
import { nativeShareSheet } from './nativeShareSheet';
import { nativeViewCapture } from './nativeViewCapture';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);
const IMAGE = { name: 'Map.png', mimeType: 'image/png', bytes: BYTES };

function createCacheFile(name: string): File {
  const file = new File(Paths.cache, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(BYTES);
  return file;
}

function mockPhotoPermission(granted: boolean): void {
  (requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
}

beforeEach(() => jest.clearAllMocks());

describe('nativePrinter', () => {
  beforeEach(() => {
    const { uri } = createCacheFile('print.pdf');
    jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
  });

  it('prints on A4 at 100 percent text zoom', async () => {
    await nativePrinter.printToPdf('<p>Plan</p>');

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Plan</p>',
      width: 595,
      height: 842,
      margins: { top: 42, right: 42, bottom: 50, left: 42 },
      textZoom: 100,
    });
  });

  it('moves the PDF out of the cache', async () => {
    expect(await nativePrinter.printToPdf('')).toEqual(BYTES);
    expect(new File(Paths.cache, 'print.pdf').exists).toBe(false);
  });
});

describe('nativeShareSheet', () => {
  it('shares a copy whose name contains no path separator', async () => {
    await nativeShareSheet.shareFile({ ...IMAGE, name: '12/4.png' });

    expect(shareAsync).toHaveBeenCalledWith(
      `${Paths.cache.uri}exports/12-4.png`,
      { mimeType: 'image/png', dialogTitle: '12/4.png' },
    );
  });
});

describe('nativePhotoLibrary', () => {
  it('saves the image with write-only access', async () => {
    mockPhotoPermission(true);

    await nativePhotoLibrary.saveImage(IMAGE);

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
    expect(Asset.create).toHaveBeenCalledWith(
      `${Paths.cache.uri}exports/Map.png`,
    );
  });

  it('saves nothing when access is denied', async () => {
    mockPhotoPermission(false);

    expect(await nativePhotoLibrary.saveImage(IMAGE)).toBe('denied');
    expect(Asset.create).not.toHaveBeenCalled();
  });
});

describe('nativeViewCapture', () => {
  it.each([
    ['a URI', 'file://'],
    ['a path', ''],
  ])('reads a capture that is returned as %s', async (_description, scheme) => {
    const { uri } = createCacheFile('capture.png');
    jest.mocked(captureRef).mockResolvedValue(uri.replace('file://', scheme));

    expect(await nativeViewCapture.capturePng({} as View)).toEqual(BYTES);
  });
});
