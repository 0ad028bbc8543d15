import { DomainError, LIMITS } from '@standbook/domain';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';

import { attachments, toStorageError } from '../database';
import type { Attachment } from './attachmentQueue';
import type { SyncContext } from './syncContext';
import type { NewAttachment, SavedAttachment } from './types';

/** Viewers and the share sheet take a file's type from its extension. */
const EXTENSION_BY_MIME_TYPE: Partial<Record<string, string>> = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
  'image/png': '.png',
};

/** The row follows the file, so a row never names a partly written file. */
async function storeFile(
  { userId, database, files, crypto, clock }: SyncContext,
  { bytes, ...fields }: NewAttachment & Pick<Attachment, 'id' | 'status'>,
): Promise<SavedAttachment & { fileName: string }> {
  const extension = EXTENSION_BY_MIME_TYPE[fields.mimeType] ?? '';
  const fileName = `attachments/${userId}/${fields.id}${extension}`;
  const sha256 = await crypto.computeSha256(bytes);
  try {
    await files.writeBytes(fileName, bytes);
    await database.write((transaction) =>
      transaction
        .insert(attachments)
        .values({
          ...fields,
          fileName,
          sha256,
          byteCount: bytes.length,
          updatedAt: clock.getTime(),
        })
        .onConflictDoUpdate({ target: attachments.id, set: { fileName } }),
    );
  } catch (error) {
    await files.deleteFile(fileName);
    throw toStorageError(error);
  }
  return { id: fields.id, sha256, fileName };
}

export async function saveAttachment(
  context: SyncContext,
  attachment: NewAttachment,
): Promise<SavedAttachment> {
  if (attachment.bytes.length > LIMITS.attachmentBytes) {
    throw new DomainError('PAYLOAD_TOO_LARGE');
  }
  const { id, sha256 } = await storeFile(context, {
    ...attachment,
    id: context.crypto.createUuid(),
    status: 'unreferenced',
  });
  return { id, sha256 };
}

async function loadAttachment(
  context: SyncContext,
  companyId: string,
  id: string,
): Promise<string> {
  const [stored] = await context.database.read((reader) =>
    reader.select().from(attachments).where(eq(attachments.id, id)),
  );
  if (stored && (await context.files.hasFile(stored.fileName))) {
    return stored.fileName;
  }
  const { fileName } = await storeFile(context, {
    ...(await context.api.media.download(id)),
    id,
    companyId,
    status: 'cached',
  });
  return fileName;
}

/** Concurrent calls for one attachment share a download. */
export function createAttachmentLoader(
  context: SyncContext,
): (companyId: string, id: string) => Promise<string> {
  const loadsById = new Map<string, Promise<string>>();
  return (companyId, id) => {
    const load =
      loadsById.get(id) ??
      loadAttachment(context, companyId, id).finally(() =>
        loadsById.delete(id),
      );
    loadsById.set(id, load);
    return load;
  };
}

export async function deleteAttachments(
  { database, files }: SyncContext,
  condition?: SQL,
): Promise<void> {
  const rows = await database.write((transaction) =>
    transaction
      .delete(attachments)
      .where(condition)
      .returning({ fileName: attachments.fileName }),
  );
  for (const { fileName } of rows) {
    await files.deleteFile(fileName);
  }
}

/** Old uploads become cache entries, and old files that nothing names are deleted. */
export async function pruneAttachments(
  context: SyncContext,
  cutoffTime: number,
): Promise<void> {
  const isExpired = lt(attachments.updatedAt, cutoffTime);
  await context.database.write((transaction) =>
    transaction
      .update(attachments)
      .set({ status: 'cached' })
      .where(and(eq(attachments.status, 'uploaded'), isExpired)),
  );
  await deleteAttachments(
    context,
    and(
      eq(attachments.status, 'unreferenced'),
      isExpired,
      sql`NOT EXISTS (SELECT 1 FROM revisions WHERE instr(body, ${attachments.id}))`,
    ),
  );
}
