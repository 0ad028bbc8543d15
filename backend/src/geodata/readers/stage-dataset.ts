import { copyFile, mkdtemp, open } from 'node:fs/promises';
import path from 'node:path';
import type { ReadContext, SourceFile } from './raw-layer';
import { createDamagedError, getExtension } from './source-files';

const HEADER_BYTES = 32;

/** The size that a file of each kind declares in its header. */
const DECLARED_SIZE_READERS: Record<string, (header: Buffer) => number> = {
  '.shp': (header) => header.readUInt32BE(24) * 2,
  '.shx': (header) => header.readUInt32BE(24) * 2,
  '.dbf': (header) =>
    header.readUInt16LE(8) + header.readUInt32LE(4) * header.readUInt16LE(10),
  '.gpkg': (header) => header.readUInt16BE(16) * header.readUInt32BE(28),
};

/** GDAL would read a truncated file as features without geometries. */
async function checkFileSize(file: SourceFile): Promise<void> {
  const getDeclaredSize = DECLARED_SIZE_READERS[getExtension(file.name)];
  if (!getDeclaredSize) return;
  const handle = await open(file.path);
  try {
    const { size } = await handle.stat();
    const { buffer } = await handle.read(Buffer.alloc(HEADER_BYTES));
    if (size < Math.max(HEADER_BYTES, getDeclaredSize(buffer))) {
      throw createDamagedError(file);
    }
  } finally {
    await handle.close();
  }
}

/** Copies the files of one dataset under neutral names into the only directory that GDAL sees. */
export async function stageDataset(
  file: SourceFile,
  sidecars: SourceFile[],
  { scratchDirectory }: ReadContext,
): Promise<string> {
  const directory = await mkdtemp(path.join(scratchDirectory, 'dataset-'));
  const getStagedPath = ({ name }: SourceFile): string =>
    path.join(directory, `dataset${getExtension(name)}`);
  for (const member of [file, ...sidecars]) {
    await checkFileSize(member);
    await copyFile(member.path, getStagedPath(member));
  }
  return getStagedPath(file);
}
