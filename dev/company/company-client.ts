import {
  isEntity,
  type BuiltinRoleKey,
  type DocumentDraft,
  type RegisterRequest,
} from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import { openSession, pullScope, pushDrafts, type Account } from './account';
import {
  addRegion,
  createRegionClient,
  type RegionClient,
} from './region-client';
import type {
  InvoiceDates,
  LicenceFields,
  ControllableServer,
} from '../network/controllable-server';

type MemberDetails = Partial<Pick<Account, 'email' | 'name'>>;

/** Arranges a company through the API. The region functions use its first region. */
export interface CompanyClient extends RegionClient {
  id: string;
  operationId: string;
  administrator: Account;
  /** A stored document among `drafts` is an edit on top of its revision. */
  push(drafts: DocumentDraft[], author?: Account): Promise<void>;
  addRegion(name: string): Promise<RegionClient>;
  /** `role` is a built-in role's key or a role's id. */
  addMember(
    role: BuiltinRoleKey | (string & {}),
    details?: MemberDetails,
  ): Promise<Account>;
  setBilling(fields: LicenceFields): Promise<void>;
  recordInvoice(dates: InvoiceDates): Promise<void>;
}

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export async function registerCompany(
  server: ControllableServer,
  registration: Omit<RegisterRequest, 'language'>,
): Promise<CompanyClient> {
  const administrator = await openSession(
    server.url,
    '/auth/register',
    registration,
  );
  const { companyId, password } = administrator;
  const documents = await pullScope(administrator, { companyId });
  const region = documents.find((document) => isEntity(document, 'region'));
  if (!region) throw new Error(`Company ${companyId} has no region`);

  async function addMember(
    role: string,
    { email = createUniqueEmail(), name = 'Jonas Keller' }: MemberDetails = {},
  ): Promise<Account> {
    const builtinRole = documents.find(
      (document) => isEntity(document, 'role') && document.builtinKey === role,
    );
    await server.addMember({
      companyId,
      email,
      password,
      name,
      roleId: builtinRole?.id ?? role,
    });
    return openSession(server.url, '/auth/login', { email, password });
  }

  return {
    ...createRegionClient(administrator, region.id),
    id: companyId,
    operationId: region.operationId,
    administrator,
    addMember,
    push: (drafts, author = administrator) => pushDrafts(author, drafts),
    addRegion: (name) => addRegion(administrator, name),
    recordInvoice: (dates) => server.recordInvoice(companyId, dates),
    setBilling: (fields) => server.updateLicence(companyId, fields),
  };
}
