import {
  createCompanyDrafts,
  DomainError,
  isEntity,
  type Language,
  type MediaUpload,
  type MemberActor,
  type RegisterRequest,
  type SyncPosition,
} from '@standbook/domain';
import type { Request } from 'express';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type {
  InvoiceDates,
  LicenceFields,
  NewMember,
} from '../network/controllable-server';
import { MemoryCompany } from './memory-company';

export interface Account {
  user: { id: string; email: string; name: string; language: Language };
  password: string;
}

interface StoredMedia extends MediaUpload {
  contentType: string;
  uploadedBy: string;
  bytes: Buffer;
}

export function getBearerToken(request: Request): string {
  return request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
}

export class MemoryDatabase {
  epoch: string = randomUUID();
  readonly accountsByEmail = new Map<string, Account>();
  readonly accountsByToken = new Map<string, Account>();
  readonly media = new Map<string, StoredMedia>();
  readonly companies = new Map<string, MemoryCompany>();
  /** Emits `change` when a sequence number or the epoch changes. */
  readonly events = new EventEmitter().setMaxListeners(0);

  authenticate(request: Request): Account {
    const account = this.accountsByToken.get(getBearerToken(request));
    if (!account) {
      throw new DomainError('UNAUTHENTICATED');
    }
    return account;
  }

  getAccess(
    { user }: Account,
    companyId: string,
  ): { company: MemoryCompany; actor: MemberActor } {
    const company = this.companies.get(companyId);
    const actor = company?.findActor(user.id);
    if (!company || !actor) {
      throw new DomainError('NOT_A_MEMBER');
    }
    return { company, actor };
  }

  getPosition(company: MemoryCompany): SyncPosition {
    return { sequence: company.sequence, epoch: this.epoch };
  }

  listCompanies({ user }: Account): MemoryCompany[] {
    return [...this.companies.values()].filter((company) =>
      company.findActor(user.id),
    );
  }

  async registerAccount(request: RegisterRequest): Promise<Account> {
    if (this.accountsByEmail.has(request.email)) {
      throw new DomainError('EMAIL_ALREADY_REGISTERED');
    }
    const account = this.addAccount(request);
    const company = new MemoryCompany(randomUUID(), () =>
      this.events.emit('change'),
    );
    const setup = { ...request, companyId: company.id, user: account.user };
    await company.writeDocuments(
      createCompanyDrafts(setup, randomUUID),
      account.user.id,
    );
    this.companies.set(company.id, company);
    return account;
  }

  async addMember(
    member: NewMember,
  ): Promise<{ userId: string; memberId: string }> {
    const { user } =
      this.accountsByEmail.get(member.email) ??
      this.addAccount({ ...member, language: 'en' });
    const memberId = randomUUID();
    await this.getCompany(member.companyId).writeDocuments([
      {
        entity: 'member',
        id: memberId,
        userId: user.id,
        email: user.email,
        name: user.name,
        roleId: member.roleId,
        status: 'active',
      },
    ]);
    return { userId: user.id, memberId };
  }

  async updateLicence(companyId: string, fields: LicenceFields): Promise<void> {
    const company = this.getCompany(companyId);
    const document = company.findDocument(companyId);
    if (isEntity(document, 'company')) {
      await company.writeDocuments([{ ...document, ...fields }]);
    }
  }

  recordInvoice(companyId: string, dates: InvoiceDates): Promise<void> {
    const lastInvoiceActiveHa = this.getCompany(companyId).sumActiveArea();
    return this.updateLicence(companyId, { ...dates, lastInvoiceActiveHa });
  }

  rotateEpoch(): void {
    this.epoch = randomUUID();
    this.events.emit('change');
  }

  private getCompany(companyId: string): MemoryCompany {
    const company = this.companies.get(companyId);
    if (!company) {
      throw new DomainError('NOT_FOUND', { companyId });
    }
    return company;
  }

  private addAccount({
    email,
    name,
    language,
    password,
  }: Omit<Account['user'], 'id'> & { password: string }): Account {
    const account = {
      user: { id: randomUUID(), email, name, language },
      password,
    };
    this.accountsByEmail.set(email, account);
    return account;
  }
}
