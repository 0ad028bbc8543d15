import type { DocumentContent, Role } from '../documents';
import type { ObjectType } from '../vocabulary';
import {
  PERMISSION_SUBJECTS,
  type PermissionAction,
  type PermissionSubject,
} from './permission-matrix';

export type RoleAccess = Pick<Role, 'builtinKey' | 'perms'>;

export interface MemberActor {
  kind: 'member';
  userId: string;
  role: RoleAccess;
}

/** The server itself, which also writes the fields that a push cannot. */
export interface SystemActor {
  kind: 'system';
  /** The user on whose behalf the server writes, if any. */
  userId: string | null;
}

export type Actor = MemberActor | SystemActor;

export function isAdministrator(role: RoleAccess): boolean {
  return role.builtinKey === 'administrator';
}

/** Any other permission on `subject` implies read. */
export function hasPermission(
  role: RoleAccess,
  subject: PermissionSubject,
  action: PermissionAction,
): boolean {
  const row = role.perms[subject];
  return action === 'r' ? row.c || row.r || row.u || row.d : row[action];
}

/** A role that updates workflows documents its work on any object that it reads. */
export function canAddPhoto(role: RoleAccess, objectType: ObjectType): boolean {
  return (
    hasPermission(role, objectType, 'c') ||
    hasPermission(role, objectType, 'u') ||
    (hasPermission(role, objectType, 'r') &&
      hasPermission(role, 'workflow', 'u'))
  );
}

export function listReadableSubjects(role: RoleAccess): PermissionSubject[] {
  return PERMISSION_SUBJECTS.filter((subject) =>
    hasPermission(role, subject, 'r'),
  );
}

/** Returns the matrix row that governs `content`, or null in company scope. */
export function getPermissionSubject(
  content: DocumentContent,
): PermissionSubject | null {
  switch (content.entity) {
    case 'geoObject':
      return content.type;
    case 'photo':
      return content.objectType;
    case 'landUse':
    case 'owner':
      return 'parcel';
    case 'plantingPlan':
      return 'stand';
    case 'workflow':
      return 'workflow';
    case 'contract':
    case 'priceListItem':
    case 'actualCost':
      return 'contract';
    case 'company':
    case 'operation':
    case 'region':
    case 'role':
    case 'member':
    case 'licenceEvent':
    case 'wmsLayer':
    case 'conflict':
      return null;
  }
}

export function canReadDocument(
  actor: MemberActor,
  content: DocumentContent,
): boolean {
  if (content.entity === 'conflict') {
    return (
      content.userId === actor.userId &&
      canReadDocument(actor, content.losingContent)
    );
  }
  const subject = getPermissionSubject(content);
  return subject === null || hasPermission(actor.role, subject, 'r');
}
