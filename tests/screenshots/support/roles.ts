import type { Account } from '@standbook/dev/company/account';
import type { CompanyClient } from '@standbook/dev/company/company-client';
import { createPermissionMatrix } from '@standbook/domain';
import { randomUUID } from 'node:crypto';

export async function addMemberWithoutPermissions(
  company: CompanyClient,
): Promise<Account> {
  const id = randomUUID();
  await company.push([
    {
      entity: 'role',
      id,
      name: 'Guest',
      perms: createPermissionMatrix(() => false),
    },
  ]);
  return company.addMember(id);
}
