/** A file that leaves the app. */
export interface ExportFile {
  /** The name that the user sees, with extension. It may contain user text. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface DownloadSource {
  url: string;
  headers: Record<string, string>;
}

export interface ExportDownload
  extends DownloadSource, Omit<ExportFile, 'bytes'> {
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

export interface ShareSheet {
  shareFile(file: ExportFile): Promise<void>;
  /** Streams to disk and shares the file. Rejects with `NetworkError` if the download fails. */
  shareDownload(download: ExportDownload): Promise<void>;
}

export interface PhotoLibrary {
  saveImage(file: ExportFile): Promise<'saved' | 'denied'>;
}
