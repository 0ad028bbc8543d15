import { DomainError, IMPORT_LIMITS } from '@standbook/domain';
import { unzipSync, type UnzipFileInfo } from 'fflate';
import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { QuestionError, type ReadContext, type SourceFile } from './raw-layer';

const ARCHIVE_EXTENSIONS = ['.zip', '.kmz'];
const MAX_UNPACKED_BYTES = IMPORT_LIMITS.unpackedMb * 1024 * 1024;

export function getExtension(fileName: string): string {
  return path.extname(fileName).toLowerCase();
}

export function getBaseName({ name }: SourceFile): string {
  return path.parse(name).name;
}

export function createDamagedError({ name }: SourceFile): DomainError {
  return new DomainError('IMPORT_FILE_DAMAGED', { fileName: name });
}

export function checkFeatureCount(featureCount: number): void {
  if (featureCount > IMPORT_LIMITS.featureCount) {
    throw new DomainError('IMPORT_TOO_MANY_FEATURES', {
      limitCount: IMPORT_LIMITS.featureCount,
    });
  }
}

/** Asks for the encoding if the bytes are invalid in the one assumed. */
export async function* readTextChunks(
  file: SourceFile,
  { encoding }: ReadContext,
): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  function decodeBytes(bytes?: Buffer): string {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new QuestionError({ status: 'needsEncoding', fileName: file.name });
    }
  }
  for await (const bytes of createReadStream(file.path)) {
    yield decodeBytes(bytes as Buffer);
  }
  yield decodeBytes();
}

export async function readText(
  file: SourceFile,
  context: ReadContext,
): Promise<string> {
  let text = '';
  for await (const chunk of readTextChunks(file, context)) text += chunk;
  return text;
}

/** Leaves out the resource forks that macOS adds to an archive. */
function isHidden({ name }: UnzipFileInfo): boolean {
  return path.basename(name).startsWith('.');
}

/**
 * Replaces each archive by its members with one of `extensions`. fflate never
 * inflates past a member's declared size, so the declared sizes bound the memory.
 */
export async function unpackArchives(
  files: SourceFile[],
  extensions: string[],
  scratchDirectory: string,
): Promise<SourceFile[]> {
  let unpackedBytes = 0;
  function shouldUnpack(member: UnzipFileInfo): boolean {
    if (isHidden(member) || !extensions.includes(getExtension(member.name))) {
      return false;
    }
    unpackedBytes += Math.max(member.originalSize, member.size);
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw new DomainError('IMPORT_UNPACKED_TOO_LARGE', {
        limitMb: IMPORT_LIMITS.unpackedMb,
      });
    }
    return true;
  }

  async function unpackArchive(archive: SourceFile): Promise<SourceFile[]> {
    const bytes = await readFile(archive.path);
    const members: SourceFile[] = [];
    let contents: Record<string, Uint8Array>;
    try {
      contents = unzipSync(bytes, { filter: shouldUnpack });
    } catch (error) {
      throw error instanceof DomainError ? error : createDamagedError(archive);
    }
    for (const [name, content] of Object.entries(contents)) {
      const memberPath = path.join(scratchDirectory, randomUUID());
      await writeFile(memberPath, content);
      members.push({ name, path: memberPath });
    }
    return members;
  }

  const unpackedFiles: SourceFile[] = [];
  for (const file of files) {
    const isArchive = ARCHIVE_EXTENSIONS.includes(getExtension(file.name));
    unpackedFiles.push(...(isArchive ? await unpackArchive(file) : [file]));
  }
  return unpackedFiles;
}
