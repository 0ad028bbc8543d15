import type { AnyDocument } from '../documents';
import { DomainError } from '../errors';
import {
  canAddPhoto,
  canReadDocument,
  getPermissionSubject,
  hasPermission,
  PERMISSION_SUBJECTS,
  type MemberActor,
} from '../permissions';
import type { MediaUpload } from './media-requests';

const FILE_SIGNATURES = [
  { contentType: 'image/jpeg', prefix: [0xff, 0xd8, 0xff] },
  {
    contentType: 'image/png',
    prefix: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  },
  { contentType: 'application/pdf', prefix: [0x25, 0x50, 0x44, 0x46, 0x2d] },
];

/** By each content type that `detectContentType` returns. */
export const FILE_EXTENSIONS: Record<string, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

/** Reads the type from the bytes, since the uploader's claim proves nothing. */
export function detectContentType(bytes: Uint8Array): string {
  const signature = FILE_SIGNATURES.find(({ prefix }) =>
    prefix.every((byte, index) => bytes[index] === byte),
  );
  if (!signature) {
    throw new DomainError('MEDIA_TYPE_UNSUPPORTED');
  }
  return signature.contentType;
}

/** Throws unless `upload` repeats the upload of `stored`. */
export function checkRepeatedUpload(
  upload: MediaUpload,
  stored: MediaUpload,
): void {
  if (
    stored.companyId !== upload.companyId ||
    stored.documentId !== upload.documentId ||
    stored.sha256 !== upload.sha256
  ) {
    throw new DomainError('MEDIA_ID_CONFLICT', { id: upload.id });
  }
}

function canOwnMedia({ entity }: AnyDocument): boolean {
  return entity === 'photo' || entity === 'contract';
}

/** `owner` is null while the file's change set has not arrived. */
export function canUploadMedia(
  { role, userId }: MemberActor,
  owner: AnyDocument | null,
): boolean {
  if (owner && !canOwnMedia(owner)) {
    return false;
  }
  if (owner?.entity === 'photo' && owner.createdBy === userId) {
    return canAddPhoto(role, owner.objectType);
  }
  return PERMISSION_SUBJECTS.filter(
    (subject) => !owner || subject === getPermissionSubject(owner),
  ).some(
    (subject) =>
      hasPermission(role, subject, 'c') || hasPermission(role, subject, 'u'),
  );
}

/** Until its owner arrives, a file is readable by its uploader alone. */
export function canDownloadMedia(
  actor: MemberActor,
  owner: AnyDocument | null,
  uploadedBy: string | null,
): boolean {
  return owner
    ? canOwnMedia(owner) && canReadDocument(actor, owner)
    : uploadedBy === actor.userId;
}
