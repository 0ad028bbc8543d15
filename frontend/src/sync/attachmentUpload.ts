import { DomainError } from '@standbook/domain';
import { eq } from 'drizzle-orm';

import { isRejection } from '../api';
import { attachments } from '../database';
import {
  IS_READY_FOR_UPLOAD,
  updateAttachments,
  type Attachment,
} from './attachmentQueue';
import { toViolation } from './changeQueue';
import { runIsolatedTasks } from './runIsolatedTasks';
import type { SyncContext } from './syncContext';

export async function uploadAttachment(
  { api, database, files, clock }: SyncContext,
  attachment: Attachment,
  signal: AbortSignal,
): Promise<void> {
  const { id, companyId, documentId, sha256, byteCount, fileName } = attachment;
  // The phone reports a missing file as a network error, which would retry forever.
  if (documentId === null || !(await files.hasFile(fileName))) {
    throw new DomainError('NOT_FOUND', { attachmentId: id });
  }
  const file = await files.createUploadPart(fileName, attachment.mimeType);
  await api.media.upload(
    { id, companyId, documentId, sha256, file, byteCount },
    signal,
  );
  await database.write((transaction) =>
    updateAttachments(transaction, eq(attachments.id, id), {
      status: 'uploaded',
      updatedAt: clock.getTime(),
    }),
  );
}

async function uploadOrReject(
  context: SyncContext,
  attachment: Attachment,
  signal: AbortSignal,
): Promise<void> {
  try {
    await uploadAttachment(context, attachment, signal);
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    await context.database.write((transaction) =>
      updateAttachments(transaction, eq(attachments.id, attachment.id), {
        status: 'rejected',
        error: toViolation(error),
      }),
    );
  }
}

/** Uploads the files of applied change sets, smallest first. */
export async function uploadReadyAttachments(
  context: SyncContext,
  signal: AbortSignal,
): Promise<void> {
  const readyAttachments = await context.database.read((reader) =>
    reader
      .select()
      .from(attachments)
      .where(IS_READY_FOR_UPLOAD)
      .orderBy(attachments.byteCount),
  );
  await runIsolatedTasks(readyAttachments, (attachment) =>
    uploadOrReject(context, attachment, signal),
  );
}
