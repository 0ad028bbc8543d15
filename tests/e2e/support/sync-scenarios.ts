import type { Account } from '@standbook/dev/company/account';
import type { CompanyClient } from '@standbook/dev/company/company-client';
import type { BuiltinRoleKey } from '@standbook/domain';

export async function assignRole(
  company: CompanyClient,
  { email }: Account,
  roleKey: BuiltinRoleKey,
): Promise<void> {
  const member = (await company.pullDocuments('member')).find(
    (candidate) => candidate.email === email,
  );
  const role = (await company.pullDocuments('role')).find(
    ({ builtinKey }) => builtinKey === roleKey,
  );
  if (!member || !role)
    throw new Error(`No member "${email}" or role "${roleKey}"`);
  await company.push([{ ...member, roleId: role.id }]);
}

/** Renames the company's only region through the API, as another device would. */
export async function pushRegionName(
  company: CompanyClient,
  name: string,
): Promise<void> {
  const regions = await company.pullDocuments('region');
  await company.push(regions.map((region) => ({ ...region, name })));
}

export async function listRegionNames(
  company: CompanyClient,
): Promise<string[]> {
  const regions = await company.pullDocuments('region');
  return regions
    .filter(({ deleted }) => !deleted)
    .map(({ name }) => name)
    .sort();
}
