import type { ExportRequest } from '@standbook/domain';
import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import type { AppContext } from '../context';
import { getCompanyAccess } from '../members/memberships.service';
import { withTemporaryDirectory } from '../temporary-directory';
import { openExportSource } from './export-source';
import { writeExportFile } from './write-export-file';

/** Calls `sendFile` only once the file is complete, so that a failure can still be answered. */
export async function exportObjects(
  { database }: AppContext,
  userId: string,
  { companyId, format, objectIds }: ExportRequest & { companyId: string },
  sendFile: (content: Readable) => Promise<void>,
): Promise<void> {
  const { actor } = await getCompanyAccess(database, userId, companyId);
  const source = await openExportSource(
    database,
    { companyId, actor },
    objectIds,
  );
  await withTemporaryDirectory(async (directory) => {
    const filePath = await writeExportFile(format, source, directory);
    await sendFile(createReadStream(filePath));
  });
}
