import type {
  ExportFile,
  ImagePickResult,
  PickedDocument,
  PrintFonts,
} from '@standbook/frontend/src/platform';

/** What the stand-ins need from their environment: a browser or Jest. */
export interface DeviceHost {
  chooseDocuments: (options: {
    mimeTypes?: string[];
    isMultiple?: boolean;
  }) => Promise<PickedDocument[]>;
  chooseImages: () => Promise<ImagePickResult>;
  downloadFile: (file: ExportFile) => void;
  loadFonts: () => Promise<PrintFonts>;
  renderPdf: (html: string) => Promise<Uint8Array>;
}
