import {
  canDownloadMedia,
  canUploadMedia,
  checkRepeatedUpload,
  detectContentType,
  DomainError,
  LIMITS,
  mediaUploadSchema,
  parseInput,
} from '@standbook/domain';
import { Router, type Request, type Response } from 'express';
import multer from 'multer';
import { createHash } from 'node:crypto';
import type { Faults } from './faults';
import type { MemoryDatabase } from './memory-database';

function getVerifiedBytes({ file }: Request, sha256: string): Buffer {
  if (!file) {
    throw new DomainError('VALIDATION_FAILED', { path: 'file' });
  }
  if (file.size > LIMITS.attachmentBytes) {
    throw new DomainError('PAYLOAD_TOO_LARGE');
  }
  if (createHash('sha256').update(file.buffer).digest('hex') !== sha256) {
    throw new DomainError('MEDIA_CHECKSUM_MISMATCH');
  }
  return file.buffer;
}

export function createMediaRouter(
  database: MemoryDatabase,
  faults: Readonly<Faults>,
): Router {
  function handleUpload(request: Request, response: Response): void {
    const account = database.authenticate(request);
    const upload = parseInput(mediaUploadSchema, request.body);
    const { company, actor } = database.getAccess(account, upload.companyId);
    if (
      faults.isRefusing ||
      !canUploadMedia(actor, company.findDocument(upload.documentId))
    ) {
      throw new DomainError('PERMISSION_DENIED');
    }
    const bytes = getVerifiedBytes(request, upload.sha256);
    const stored = database.media.get(upload.id) ?? {
      ...upload,
      bytes,
      contentType: detectContentType(bytes),
      uploadedBy: actor.userId,
    };
    checkRepeatedUpload(upload, stored);
    database.media.set(upload.id, stored);
    response.status(201).json({ id: upload.id });
  }

  return Router()
    .post('/media', multer().single('file'), handleUpload)
    .get('/media/:id', (request, response) => {
      const { user } = database.authenticate(request);
      const media = database.media.get(request.params.id);
      const company = media && database.companies.get(media.companyId);
      const actor = company?.findActor(user.id);
      if (!media || !company || !actor) {
        throw new DomainError('NOT_FOUND');
      }
      if (
        !canDownloadMedia(
          actor,
          company.findDocument(media.documentId),
          media.uploadedBy,
        )
      ) {
        throw new DomainError('PERMISSION_DENIED');
      }
      response.type(media.contentType).send(media.bytes);
    });
}
