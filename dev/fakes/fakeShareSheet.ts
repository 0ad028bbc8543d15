import { NetworkError } from '@standbook/frontend/src/api';
import type { ExportFile, ShareSheet } from '@standbook/frontend/src/platform';

export interface FakeShareSheet extends ShareSheet {
  readonly sharedFiles: ExportFile[];
}

export function createFakeShareSheet(
  downloadFile: (file: ExportFile) => void,
): FakeShareSheet {
  const sharedFiles: ExportFile[] = [];

  async function shareFile(file: ExportFile): Promise<void> {
    sharedFiles.push(file);
    downloadFile(file);
  }

  return {
    sharedFiles,
    shareFile,
    async shareDownload({ url, headers, name, mimeType, signal, onProgress }) {
      const response = await fetch(url, { headers, signal }).catch(
        (error: unknown) => {
          throw new NetworkError(`The download failed: ${String(error)}`);
        },
      );
      if (!response.ok) {
        throw new NetworkError(
          `The download failed with status ${response.status}`,
        );
      }
      const bytes = new Uint8Array(await response.arrayBuffer());
      onProgress(bytes.length);
      await shareFile({ name, mimeType, bytes });
    },
  };
}
