import { DomainError, isAdministrator } from '@standbook/domain';
import { createReadStream, existsSync } from 'node:fs';
import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { AppContext } from '../context';
import { getFilePath } from '../media/media-storage';
import type { MediaRow } from '../media/media.repository';
import { getCompanyAccess } from '../members/memberships.service';
import { listCompanyMedia, readDocumentLines } from './archive.repository';

const EXTENSION_BY_CONTENT_TYPE: Partial<Record<string, string>> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

function getEntryName({ id, contentType }: MediaRow): string {
  return `files/${id}.${EXTENSION_BY_CONTENT_TYPE[contentType] ?? 'bin'}`;
}

/** A ZIP stream of all documents and files. Only one entry is open at a time. */
export async function createArchiveStream(
  { config, database }: AppContext,
  userId: string,
  companyId: string,
): Promise<Readable> {
  const { actor } = await getCompanyAccess(database, userId, companyId);
  if (!isAdministrator(actor.role)) throw new DomainError('PERMISSION_DENIED');
  const mediaRows = await listCompanyMedia(database, companyId);

  const zipFile = new ZipFile();
  const output = zipFile.outputStream as Readable;
  let openEntry: Readable | undefined;
  zipFile.on('error', (error: Error) => output.destroy(error));
  output.on('close', () => openEntry?.destroy());

  function addEntry(
    name: string,
    compress: boolean,
    openStream: () => Readable,
  ): void {
    zipFile.addReadStreamLazy(name, { compress }, (provideStream) => {
      openEntry = openStream().on('error', (error) => output.destroy(error));
      provideStream(null, openEntry);
    });
  }

  addEntry('documents.ndjson', true, () =>
    Readable.from(readDocumentLines(database, companyId, actor), {
      objectMode: false,
    }),
  );
  const files = [];
  for (const row of mediaRows) {
    const filePath = getFilePath(config, row);
    // A file that the storage has lost is listed without a path, and the rest is still delivered.
    const path = existsSync(filePath) ? getEntryName(row) : null;
    if (path) addEntry(path, false, () => createReadStream(filePath));
    const { id, documentId, contentType, sha256 } = row;
    files.push({ id, documentId, contentType, sha256, path });
  }
  const manifest = { companyId, exportedAt: new Date().toISOString(), files };
  zipFile.addBuffer(
    Buffer.from(JSON.stringify(manifest, null, 2)),
    'manifest.json',
  );
  zipFile.end();
  return output;
}
