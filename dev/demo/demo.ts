import type { BuiltinRoleKey } from '@standbook/domain';
import type { Account } from '../company/account';
import type { CompanyClient } from '../company/company-client';
import type { RegionClient } from '../company/region-client';

export interface Demo {
  /** Its region functions use the main region. */
  company: CompanyClient;
  secondRegion: RegionClient;
  accounts: Record<BuiltinRoleKey, Account>;
}
