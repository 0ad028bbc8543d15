import { isEntity, type AnyDocument, type DocumentContent } from '../documents';
import {
  getPermissionSubject,
  hasPermission,
  type MemberActor,
} from '../permissions';

function selectForCreate(content: DocumentContent): DocumentContent {
  if (content.entity === 'region') {
    return { ...content, bbox: null };
  }
  if (content.entity === 'role') {
    return { ...content, builtin: false, builtinKey: null };
  }
  return content;
}

function selectForUpdate(
  actor: MemberActor,
  previous: AnyDocument,
  content: DocumentContent,
): DocumentContent {
  if (content.entity === 'company' && isEntity(previous, 'company')) {
    const { tier, lastInvoiceActiveHa, lastInvoiceDate, nextRenewalDate } =
      previous;
    return {
      ...content,
      tier,
      lastInvoiceActiveHa,
      lastInvoiceDate,
      nextRenewalDate,
    };
  }
  if (content.entity === 'region' && isEntity(previous, 'region')) {
    return { ...content, bbox: previous.bbox };
  }
  if (content.entity === 'role') {
    return selectForCreate(content);
  }
  if (content.entity === 'member' && isEntity(previous, 'member')) {
    return { ...previous, roleId: content.roleId };
  }
  if (
    content.entity === 'workflow' &&
    isEntity(previous, 'workflow') &&
    !hasPermission(actor.role, 'workflow', 'c')
  ) {
    return {
      ...previous,
      status: content.status,
      notes: content.notes,
      deleted: false,
    };
  }
  return content;
}

/**
 * Keeps the fields that `actor` may write and takes the others from `previous`.
 * They are ignored instead of refused, because an offline device sends stale
 * values of fields that its user never touched.
 */
export function selectWritableContent(
  actor: MemberActor,
  previous: AnyDocument | null,
  content: DocumentContent,
): DocumentContent {
  if (previous === null) {
    return selectForCreate(content);
  }
  const subject = getPermissionSubject(previous);
  const canUpdate = subject === null || hasPermission(actor.role, subject, 'u');
  if (content.deleted || !canUpdate) {
    return { ...previous, deleted: content.deleted };
  }
  return selectForUpdate(actor, previous, content);
}
