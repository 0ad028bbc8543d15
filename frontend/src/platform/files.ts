/** A multipart file part: a file reference on the phone, a Blob elsewhere. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/**
 * Durable app storage. Files are addressed by relative name, because the
 * absolute path of the app's container changes between iOS updates.
 */
export interface FileStore {
  hasFile(name: string): Promise<boolean>;
  readBytes(name: string): Promise<Uint8Array>;
  /** Creates missing parent directories and replaces an existing file. */
  writeBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** Reads a file outside the store, such as a picker or printer result. */
  readExternalBytes(uri: string): Promise<Uint8Array>;
  /** Does nothing when the file is missing. */
  deleteFile(name: string): Promise<void>;
  /** Returns a URI for Image, WebView and the share sheet. */
  getUri(name: string): Promise<string>;
  createUploadPart(name: string, mimeType: string): Promise<UploadPart>;
}
