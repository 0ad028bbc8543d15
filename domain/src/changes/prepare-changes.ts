import { z } from 'zod';
import {
  documentContentSchema,
  idSchema,
  timestampSchema,
  type AnyDocument,
  type DocumentContent,
} from '../documents';
import { createValidationError, DomainError } from '../errors';
import { LIMITS } from '../limits';
import { getPermissionSubject, type Actor } from '../permissions';
import { buildDocument } from './build-document';
import type { ChangeSet, DocumentChange } from './change-set';
import type { DocumentReader } from './document-reader';
import { getDocumentsById } from './memory-reader';
import { selectWritableContent } from './writable-content';
import { canWriteDocument } from './write-permission';

export interface WriteContext {
  companyId: string;
  actor: Actor;
  reader: DocumentReader;
}

export const changeSetSchema = z.object({
  id: idSchema,
  editedAt: timestampSchema,
  changes: z
    .array(
      z.object({
        baseRev: idSchema.nullable(),
        document: documentContentSchema,
      }),
    )
    .min(1)
    .max(LIMITS.changeSetDocumentCount)
    .refine(
      (changes) =>
        new Set(changes.map(({ document }) => document.id)).size ===
        changes.length,
      'changes must have distinct document ids',
    ),
});

function isSameType(previous: AnyDocument, content: DocumentContent): boolean {
  return (
    previous.entity === content.entity &&
    getPermissionSubject(previous) === getPermissionSubject(content)
  );
}

function authoriseContent(
  actor: Actor,
  previous: AnyDocument | null,
  content: DocumentContent,
): DocumentContent {
  if (previous && !isSameType(previous, content)) {
    throw new DomainError('DOCUMENT_TYPE_CHANGED', { documentId: content.id });
  }
  if (actor.kind === 'system') {
    return content;
  }
  if (!canWriteDocument(actor, previous, content)) {
    throw new DomainError('PERMISSION_DENIED', { documentId: content.id });
  }
  return selectWritableContent(actor, previous, content);
}

function retainRegion(
  content: DocumentContent,
  previous: AnyDocument | null,
): DocumentContent {
  if (content.regionId === null || !previous?.regionId) {
    return content;
  }
  return { ...content, regionId: previous.regionId };
}

/**
 * Checks schema, permission and geometry, and returns each document as it would
 * be stored. Throws a `DomainError`.
 */
export async function prepareChanges(
  changeSet: ChangeSet,
  { companyId, actor, reader }: WriteContext,
): Promise<DocumentChange[]> {
  const result = changeSetSchema.safeParse(changeSet);
  if (!result.success) {
    throw createValidationError(result.error);
  }
  const { id: rev, editedAt, changes } = result.data;
  const previousById = await getDocumentsById(
    reader,
    changes.map(({ document }) => document.id),
  );

  return changes.map(({ baseRev, document }) => {
    const previous = previousById.get(document.id) ?? null;
    const content = retainRegion(
      authoriseContent(actor, previous, document),
      previous,
    );
    const metadata = {
      companyId,
      rev,
      createdBy: previous ? previous.createdBy : actor.userId,
      createdAt: previous ? previous.createdAt : editedAt,
      updatedBy: actor.userId,
      updatedAt: editedAt,
    };
    return {
      baseRev,
      previous,
      next: buildDocument(content, metadata, previous),
    };
  });
}
