import { isEntity, type AnyDocument, type DocumentContent } from '../documents';
import {
  canAddPhoto,
  getPermissionSubject,
  hasPermission,
  isAdministrator,
  type MemberActor,
} from '../permissions';

function canWriteCompanyDocument(
  actor: MemberActor,
  previous: AnyDocument | null,
  content: DocumentContent,
): boolean {
  if (content.entity === 'conflict') {
    return (
      isEntity(previous, 'conflict') &&
      previous.userId === actor.userId &&
      content.deleted
    );
  }
  if (!isAdministrator(actor.role) || content.entity === 'licenceEvent') {
    return false;
  }
  if (content.entity === 'company') {
    return previous !== null && !content.deleted;
  }
  if (content.entity === 'member') {
    return (
      isEntity(previous, 'member') &&
      previous.userId !== actor.userId &&
      !content.deleted
    );
  }
  return !(isEntity(previous, 'role') && previous.builtin);
}

export function canWriteDocument(
  actor: MemberActor,
  previous: AnyDocument | null,
  content: DocumentContent,
): boolean {
  const subject = getPermissionSubject(previous ?? content);
  if (subject === null) {
    return canWriteCompanyDocument(actor, previous, content);
  }
  if (previous === null) {
    return content.entity === 'photo'
      ? canAddPhoto(actor.role, content.objectType)
      : hasPermission(actor.role, subject, 'c');
  }
  if (content.deleted) {
    return hasPermission(actor.role, subject, 'd');
  }
  // A role that may delete may also undo the deletion.
  const canRestore =
    previous.deleted && hasPermission(actor.role, subject, 'd');
  return canRestore || hasPermission(actor.role, subject, 'u');
}
