import type {
  ExportFile,
  ImagePickResult,
  PickedDocument,
} from '@standbook/frontend/src/platform';

/** What the stand-ins need from their environment: a browser or Jest. */
export interface DeviceHost {
  chooseDocument: (mimeTypes?: string[]) => Promise<PickedDocument | null>;
  chooseImages: () => Promise<ImagePickResult>;
  downloadFile: (file: ExportFile) => void;
  renderPdf: (html: string) => Promise<Uint8Array>;
}
