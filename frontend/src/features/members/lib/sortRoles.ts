import { BUILTIN_ROLE_KEYS, type Role } from '@standbook/domain';

function getRank({ builtinKey }: Role): number {
  return builtinKey
    ? BUILTIN_ROLE_KEYS.indexOf(builtinKey)
    : BUILTIN_ROLE_KEYS.length;
}

/** Built-in roles come first, from most to least access; custom ones follow by name. */
export function sortRoles(roles: Role[]): Role[] {
  return [...roles].sort(
    (a, b) => getRank(a) - getRank(b) || a.name.localeCompare(b.name),
  );
}
