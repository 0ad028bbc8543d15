import type {
  ExportFile,
  PhotoLibrary,
} from '@standbook/frontend/src/platform';

export interface FakePhotoLibrary extends PhotoLibrary {
  readonly savedImages: ExportFile[];
  denyAccess(): void;
}

export function createFakePhotoLibrary(
  downloadFile: (file: ExportFile) => void,
): FakePhotoLibrary {
  const savedImages: ExportFile[] = [];
  let isDenied = false;
  return {
    savedImages,
    async saveImage(file) {
      if (isDenied) {
        return 'denied';
      }
      savedImages.push(file);
      downloadFile(file);
      return 'saved';
    },
    denyAccess() {
      isDenied = true;
    },
  };
}
