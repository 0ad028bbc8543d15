import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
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

/** Like `storeFile`, for content too large to hold in memory. `write` must end its stream. */
export async function storeStreamedFile(
  config: Config,
  companyId: string,
  write: (output: Writable) => Promise<void>,
): Promise<{ key: FileKey; sizeBytes: number }> {
  const directory = path.join(config.mediaDirectory, companyId);
  const temporaryPath = path.join(directory, `${randomUUID()}.tmp`);
  await mkdir(directory, { recursive: true });
  try {
    await write(createWriteStream(temporaryPath, { flush: true }));
    const hash = createHash('sha256');
    await pipeline(createReadStream(temporaryPath), hash);
    const key = { companyId, sha256: hash.digest('hex') };
    const { size } = await stat(temporaryPath);
    await rename(temporaryPath, getFilePath(config, key));
    return { key, sizeBytes: size };
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
