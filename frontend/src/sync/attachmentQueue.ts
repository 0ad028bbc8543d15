import {
  listAttachmentIds,
  type DocumentChange,
  type Violation,
} from '@standbook/domain';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';

import {
  attachments,
  matchAnyOf,
  type DatabaseReader,
  type Transaction,
} from '../database';

export type Attachment = typeof attachments.$inferSelect;

const IS_PENDING = eq(attachments.status, 'pending');

const HAS_REJECTED_CHANGE_SET = sql`${attachments.changeSetId} IN (
  SELECT id FROM change_sets WHERE status = 'rejected')`;

/** The server authorises an upload by its document, so that goes first. */
export const IS_READY_FOR_UPLOAD = sql`${IS_PENDING} AND ${attachments.changeSetId} NOT IN (
  SELECT id FROM change_sets WHERE status IN ('pending', 'rejected'))`;

/** Queues the device's own files that the documents of a change set refer to. */
export async function linkAttachments(
  transaction: Transaction,
  changeSetId: string,
  changes: DocumentChange[],
): Promise<void> {
  for (const { next } of changes) {
    const attachmentIds = listAttachmentIds(next);
    if (attachmentIds.length > 0) {
      await transaction
        .update(attachments)
        .set({
          status: 'pending',
          changeSetId,
          documentId: next.id,
          // The server verifies a contract's hash against its files.
          isRequiredForPush: next.entity === 'contract',
        })
        .where(
          and(
            matchAnyOf(attachments.id, attachmentIds),
            or(
              eq(attachments.status, 'unreferenced'),
              and(IS_PENDING, HAS_REJECTED_CHANGE_SET),
            ),
          ),
        );
    }
  }
}

export async function unlinkAttachments(
  transaction: Transaction,
  changeSetId: string,
): Promise<void> {
  await transaction
    .update(attachments)
    .set({ status: 'unreferenced', changeSetId: null })
    .where(and(IS_PENDING, eq(attachments.changeSetId, changeSetId)));
}

/** Lists the files that must be on the server before `changeSetIds`. */
export function listRequiredAttachments(
  reader: DatabaseReader,
  changeSetIds: string[],
): Promise<Attachment[]> {
  return reader
    .select()
    .from(attachments)
    .where(
      and(
        IS_PENDING,
        eq(attachments.isRequiredForPush, true),
        inArray(attachments.changeSetId, changeSetIds),
      ),
    );
}

export async function updateAttachments(
  transaction: Transaction,
  condition: SQL | undefined,
  values: {
    status: Attachment['status'];
    updatedAt?: number;
    error?: Violation | null;
  },
): Promise<void> {
  await transaction.update(attachments).set(values).where(condition);
  transaction.markChanged(['syncState']);
}

export function matchRejectedAttachments(documentId: string): SQL | undefined {
  return and(
    eq(attachments.status, 'rejected'),
    eq(attachments.documentId, documentId),
  );
}
