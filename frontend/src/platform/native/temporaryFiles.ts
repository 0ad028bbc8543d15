import { File, Paths } from 'expo-file-system';

import type { ExportFile } from '../exportFile';
import { toSafeFileName } from '../toSafeFileName';

/** Creates an empty file in the cache, which the system cleans up. */
export function createTemporaryFile(name: string): File {
  const file = new File(Paths.cache, 'exports', toSafeFileName(name));
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** Returns the URI of a copy in the cache. */
export function writeTemporaryFile({ name, bytes }: ExportFile): string {
  const file = createTemporaryFile(name);
  file.write(bytes);
  return file.uri;
}

/** Reads the file at `uri`, then deletes it. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
