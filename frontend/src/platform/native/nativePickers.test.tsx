import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeImagePicker } from './nativeImagePicker';

const mockResize = jest.fn();
const mockSave = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({ saveAsync: mockSave, release: jest.fn() }),
      release: jest.fn(),
    }),
  },
}));

const SAVED_IMAGE = { uri: 'file:///small.jpg', width: 800, height: 600 };

function mockLibraryImage(width: number, height: number): void {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///original.heic', width, height }],
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockSave.mockResolvedValue(SAVED_IMAGE);
});

describe('nativeImagePicker', () => {
  it.each([
    [4032, 3024, { width: 2048 }],
    [3024, 4032, { height: 2048 }],
  ])('limits the longer edge of %i x %i', async (width, height, expected) => {
    mockLibraryImage(width, height);

    await nativeImagePicker.pickImages('library');

    expect(mockResize).toHaveBeenCalledWith(expected);
  });

  it('converts a small image to JPEG without enlarging it', async () => {
    mockLibraryImage(800, 600);

    const result = await nativeImagePicker.pickImages('library');

    expect(result).toMatchObject({ status: 'picked', images: [SAVED_IMAGE] });
    expect(mockSave).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
    expect(mockResize).not.toHaveBeenCalledWith({ width: 2048 });
  });

  it('adds a thumbnail of 400 pixels', async () => {
    mockLibraryImage(800, 600);
    mockSave
      .mockResolvedValueOnce(SAVED_IMAGE)
      .mockResolvedValueOnce({ uri: 'file:///thumbnail.jpg' });

    const result = await nativeImagePicker.pickImages('library');

    expect(mockResize).toHaveBeenCalledWith({ width: 400 });
    expect(result).toMatchObject({
      images: [{ thumbnailUri: 'file:///thumbnail.jpg' }],
    });
  });

  it('does not open the camera when its permission is denied', async () => {
    (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({
      granted: false,
    });

    const result = await nativeImagePicker.pickImages('camera');

    expect(result).toEqual({ status: 'denied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });
});

describe('nativeDocumentPicker', () => {
  it('lets the user pick the files of a Shapefile together', async () => {
    const assets = ['a.shp', 'a.dbf'].map((name) => ({
      uri: `file:///${name}`,
      name,
      lastModified: 0,
    }));
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets });

    const picked = await nativeDocumentPicker.pickDocuments();

    expect(getDocumentAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ multiple: true }),
    );
    expect(picked.map(({ name }) => name)).toEqual(['a.shp', 'a.dbf']);
  });

  it('gives a file of unknown type a generic upload type', async () => {
    const asset = { uri: 'file:///a.gpkg', name: 'a.gpkg', lastModified: 0 };
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [asset] });

    const picked = await nativeDocumentPicker.pickDocument();

    expect(picked?.uploadPart).toEqual({
      uri: 'file:///a.gpkg',
      name: 'a.gpkg',
      type: 'application/octet-stream',
    });
  });

  it('returns null when the user cancels', async () => {
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeDocumentPicker.pickDocument()).toBeNull();
  });
});
