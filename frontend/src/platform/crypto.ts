export interface CryptoService {
  createUuid(): string;
  /** Returns the digest as lowercase hexadecimal text. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}
