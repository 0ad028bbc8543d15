import type { DocumentDraft, DraftOf } from '../documents';
import { TERMS } from '../labels';
import { BUILTIN_ROLE_PERMISSIONS } from '../permissions';
import { BUILTIN_ROLE_KEYS } from '../vocabulary';

export interface CompanySetup {
  companyId: string;
  companyName: string;
  operationName: string;
  regionName: string;
  user: { id: string; email: string; name: string };
}

/** Returns a new company's first documents, with `setup.user` as administrator. */
export function createCompanyDrafts(
  setup: CompanySetup,
  createId: () => string,
): DocumentDraft[] {
  const operationId = createId();
  const administratorRoleId = createId();
  const roles = BUILTIN_ROLE_KEYS.map((builtinKey): DraftOf<'role'> => ({
    entity: 'role',
    id: builtinKey === 'administrator' ? administratorRoleId : createId(),
    name: TERMS.en.builtinRole[builtinKey],
    builtin: true,
    builtinKey,
    perms: BUILTIN_ROLE_PERMISSIONS[builtinKey],
  }));
  return [
    { entity: 'company', id: setup.companyId, name: setup.companyName },
    { entity: 'operation', id: operationId, name: setup.operationName },
    { entity: 'region', id: createId(), operationId, name: setup.regionName },
    ...roles,
    {
      entity: 'member',
      id: createId(),
      userId: setup.user.id,
      email: setup.user.email,
      name: setup.user.name,
      roleId: administratorRoleId,
      status: 'active',
    },
  ];
}
