import {
  createMemoryReader,
  prefillStumpageDraft,
  prefillUsageDraft,
  type DraftOptions,
} from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import { pullScope } from '../../company/account';
import type { Demo } from '../demo';
import { DEMO_LOGINS } from '../demo-logins';

const SAWMILL = {
  name: 'Valley Sawmill',
  address: 'Mühlweg 7\n97999 Talheim',
  email: 'buyer@sawmill.example',
};
const FARMER = {
  name: 'Lindner Farm',
  address: 'Lindenhof 2\n97999 Eichgrund',
  email: 'office@lindner.example',
};

/** Drafts only, because a sent or signed contract needs a PDF that a device has printed. */
export async function seedContracts({
  company,
  accounts,
}: Demo): Promise<void> {
  const reader = createMemoryReader([
    ...(await pullScope(accounts.forester, { companyId: company.id })),
    ...(await pullScope(accounts.forester, { regionId: company.regionId })),
  ]);
  const site = await company.getObject('Winter felling');
  const parcel = await company.getObject('Eichgrund 12/4');
  const landUses = await reader.listByOwner('landUse', [parcel.id]);
  const farmland = landUses.find(({ useType }) => useType === 'agriculture');
  if (!farmland)
    throw new Error(`Parcel ${parcel.name} has no agriculture row`);

  const nextYear = new Date().getFullYear() + 1;
  const options: Omit<DraftOptions, 'id'> = {
    language: 'en',
    sellerEmail: DEMO_LOGINS.forester.email,
    today: `${nextYear}-01-01`,
  };
  const sale = await prefillStumpageDraft(reader, site.id, {
    ...options,
    id: randomUUID(),
  });
  const lease = await prefillUsageDraft(reader, farmland.id, {
    ...options,
    id: randomUUID(),
  });
  await company.push(
    [
      {
        ...sale,
        parties: { ...sale.parties, buyer: SAWMILL },
        fellingDeadline: `${nextYear}-02-28`,
        removalDeadline: `${nextYear}-04-30`,
      },
      { ...lease, parties: { ...lease.parties, buyer: FARMER }, rent: 145_000 },
      { ...farmland, contractId: lease.id },
    ],
    accounts.forester,
  );
}
