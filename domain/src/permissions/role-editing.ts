import type { Member, Role } from '../documents';
import { TERMS } from '../labels';
import type { Language } from '../vocabulary';
import type {
  PermissionAction,
  PermissionMatrix,
  PermissionSubject,
} from './permission-matrix';
import { hasPermission, isAdministrator } from './permissions';

/** Built-in roles are translated; custom roles keep the name that they were given. */
export function getRoleName(
  { name, builtinKey }: Pick<Role, 'name' | 'builtinKey'>,
  language: Language,
): string {
  return builtinKey ? TERMS[language].builtinRole[builtinKey] : name;
}

/** Granting a write also grants read, and revoking read revokes the whole row. */
export function togglePermission(
  perms: PermissionMatrix,
  subject: PermissionSubject,
  action: PermissionAction,
): PermissionMatrix {
  const isGranted = hasPermission({ builtinKey: null, perms }, subject, action);
  const row =
    action === 'r' && isGranted
      ? { c: false, r: false, u: false, d: false }
      : { ...perms[subject], r: true, [action]: !isGranted };
  return { ...perms, [subject]: row };
}

/** True if `member` is the only active administrator among `members`. */
export function isLastAdministrator(
  member: Member,
  members: Member[],
  roles: Role[],
): boolean {
  const roleIds = roles.filter(isAdministrator).map(({ id }) => id);
  const administrators = members.filter(
    ({ roleId, status }) => status === 'active' && roleIds.includes(roleId),
  );
  return administrators.length === 1 && administrators[0]?.id === member.id;
}
