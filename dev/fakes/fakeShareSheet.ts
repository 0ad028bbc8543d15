import type { ExportFile, ShareSheet } from '@standbook/frontend/src/platform';

export interface FakeShareSheet extends ShareSheet {
  readonly sharedFiles: ExportFile[];
}

export function createFakeShareSheet(
  downloadFile: (file: ExportFile) => void,
): FakeShareSheet {
  const sharedFiles: ExportFile[] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
      downloadFile(file);
    },
  };
}
