import {
  canReadDocument,
  createExportFeatures,
  DomainError,
  loadExportObjects,
  type ExportRequest,
} from '@standbook/domain';
import type { AppContext } from '../context';
import { createDocumentReader } from '../documents/documents.repository';
import { getCompanyAccess } from '../members/memberships.service';
import { writeExportFile } from './write-export-file';

/** Exports all of `objectIds` or nothing, so that a file is never silently incomplete. */
export async function exportObjects(
  { database }: AppContext,
  userId: string,
  companyId: string,
  { format, objectIds }: ExportRequest,
): Promise<Buffer> {
  const { actor } = await getCompanyAccess(database, userId, companyId);
  const reader = createDocumentReader(database, companyId);
  const objects = await loadExportObjects(reader, objectIds, (object) =>
    canReadDocument(actor, object),
  );
  if (objects.length < new Set(objectIds).size) {
    throw new DomainError('EXPORT_OBJECTS_MISSING');
  }
  return writeExportFile(format, await createExportFeatures(reader, objects));
}
