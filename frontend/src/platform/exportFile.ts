/** A file that leaves the app. */
export interface ExportFile {
  /** The name that the user sees, with extension. It may contain user text. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface ShareSheet {
  shareFile(file: ExportFile): Promise<void>;
}

export interface PhotoLibrary {
  saveImage(file: ExportFile): Promise<'saved' | 'denied'>;
}
