import type {
  ExportFile,
  PhotoLibrary,
} from '@standbook/frontend/src/platform';

export interface FakePhotoLibrary extends PhotoLibrary {
  denyAccess(): void;
}

export function createFakePhotoLibrary(
  downloadFile: (file: ExportFile) => void,
): FakePhotoLibrary {
  let isDenied = false;
  return {
    async saveImage(file) {
      if (isDenied) {
        return 'denied';
      }
      downloadFile(file);
      return 'saved';
    },
    denyAccess() {
      isDenied = true;
    },
  };
}
