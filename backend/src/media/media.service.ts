import {
  canDownloadMedia,
  canUploadMedia,
  checkRepeatedUpload,
  detectContentType,
  DomainError,
  type MediaUpload,
} from '@standbook/domain';
import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import type { AppContext } from '../context';
import { findDocument } from '../documents/documents.repository';
import { findCompanyAccess } from '../members/memberships.repository';
import { getCompanyAccess } from '../members/memberships.service';
import { computeSha256, getFilePath, storeFile } from './media-storage';
import { findMedia, insertMediaIfAbsent } from './media.repository';

export interface MediaDownload {
  contentType: string;
  sizeBytes: number;
  stream: Readable;
}

export async function uploadMedia(
  { config, database }: AppContext,
  userId: string,
  upload: MediaUpload,
  bytes: Uint8Array,
): Promise<void> {
  const { companyId, documentId } = upload;
  const { actor } = await getCompanyAccess(database, userId, companyId);
  if (
    !canUploadMedia(actor, await findDocument(database, companyId, documentId))
  ) {
    throw new DomainError('PERMISSION_DENIED', { documentId });
  }
  if (computeSha256(bytes) !== upload.sha256) {
    throw new DomainError('MEDIA_CHECKSUM_MISMATCH');
  }
  const contentType = detectContentType(bytes);
  // The file comes first, so that no row ever names a missing file.
  await storeFile(config, upload, bytes);
  const stored = await insertMediaIfAbsent(database, {
    ...upload,
    contentType,
    sizeBytes: bytes.length,
    uploadedBy: userId,
    createdAt: new Date(),
  });
  checkRepeatedUpload(upload, stored);
}

export async function downloadMedia(
  { config, database }: AppContext,
  userId: string,
  id: string,
): Promise<MediaDownload> {
  const media = await findMedia(database, id);
  const access =
    media && (await findCompanyAccess(database, userId, media.companyId));
  // Another company's id looks like an unknown one.
  if (!media || !access) {
    throw new DomainError('NOT_FOUND');
  }
  const owner = await findDocument(database, media.companyId, media.documentId);
  if (!canDownloadMedia(access.actor, owner, media.uploadedBy)) {
    throw new DomainError('PERMISSION_DENIED');
  }
  const file = await open(getFilePath(config, media));
  return {
    contentType: media.contentType,
    sizeBytes: media.sizeBytes,
    stream: file.createReadStream(),
  };
}
