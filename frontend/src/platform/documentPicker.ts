import type { UploadPart } from './files';

export interface PickedDocument {
  name: string;
  /** Null when the file's provider does not report a size. */
  sizeBytes: number | null;
  /** A temporary location. Read it with `files.readExternalBytes`. */
  uri: string;
  /** Uploads the file without loading it into memory. */
  uploadPart: UploadPart;
}

export interface DocumentPicker {
  /** Accepts any type unless `mimeTypes` is given. Null means cancelled. */
  pickDocument(mimeTypes?: string[]): Promise<PickedDocument | null>;
  /** Accepts any type, because geodata formats have none registered. Empty means cancelled. */
  pickDocuments(): Promise<PickedDocument[]>;
}
