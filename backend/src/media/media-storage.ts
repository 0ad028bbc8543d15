import { createHash, randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../config/config';

/** Files are named by their content, so a write can never replace another file. */
export interface FileKey {
  companyId: string;
  sha256: string;
}

export function computeSha256(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

export function getFilePath(
  { mediaDirectory }: Config,
  { companyId, sha256 }: FileKey,
): string {
  return path.join(mediaDirectory, companyId, sha256);
}

/** The file appears complete and flushed to disk, or not at all. */
export async function storeFile(
  config: Config,
  key: FileKey,
  bytes: Uint8Array,
): Promise<void> {
  const filePath = getFilePath(config, key);
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, bytes, { flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
