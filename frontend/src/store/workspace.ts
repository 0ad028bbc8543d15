import type {
  Company,
  Member,
  Operation,
  Region,
  Role,
} from '@standbook/domain';

import { type DatabaseReader, listDocuments } from '../database';
import type { WorkspaceIds } from './workspaceSlice';

/** The user's companies with their structure. Each list is sorted by name. */
export interface Organisation {
  companies: Company[];
  operations: Operation[];
  regions: Region[];
  /** The user's own active memberships. */
  members: Member[];
  roles: Role[];
}

export interface Workspace {
  company?: Company;
  operation?: Operation;
  region?: Region;
}

function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items.sort((a, b) =>
    a.name.localeCompare(b.name, undefined, { numeric: true }),
  );
}

export async function loadOrganisation(
  reader: DatabaseReader,
  userId: string,
): Promise<Organisation> {
  const members = await listDocuments(reader, 'member');
  return {
    companies: sortByName(await listDocuments(reader, 'company')),
    operations: sortByName(await listDocuments(reader, 'operation')),
    regions: sortByName(await listDocuments(reader, 'region')),
    members: members.filter(
      (member) => member.userId === userId && member.status === 'active',
    ),
    roles: await listDocuments(reader, 'role'),
  };
}

/**
 * Finds the region that `ids` names, or else the first region of the operation,
 * of the company, or of any company.
 */
export function resolveWorkspace(
  { companies, operations, regions }: Organisation,
  ids: Partial<WorkspaceIds>,
): Workspace {
  const region =
    regions.find(({ id }) => id === ids.regionId) ??
    regions.find(({ operationId }) => operationId === ids.operationId) ??
    regions.find(({ companyId }) => companyId === ids.companyId) ??
    regions[0];
  return {
    company: companies.find(({ id }) => id === region?.companyId),
    operation: operations.find(({ id }) => id === region?.operationId),
    region,
  };
}
