import type { Company } from '@standbook/domain';
import type { RunningHttpServer } from './http-server';

export interface NewMember {
  companyId: string;
  email: string;
  password: string;
  name: string;
  roleId: string;
}

export type LicenceFields = Partial<
  Pick<
    Company,
    'tier' | 'lastInvoiceActiveHa' | 'lastInvoiceDate' | 'nextRenewalDate'
  >
>;

export interface InvoiceDates {
  lastInvoiceDate: string;
  nextRenewalDate: string;
}

/** The real or the in-memory server, with the operations that have no route. */
export interface ControllableServer extends RunningHttpServer {
  /** Adds an active member, and the user if the e-mail address is new. */
  addMember(member: NewMember): Promise<{ userId: string; memberId: string }>;
  updateLicence(companyId: string, fields: LicenceFields): Promise<void>;
  /** Invoices the company's current active area. */
  recordInvoice(companyId: string, dates: InvoiceDates): Promise<void>;
  /** Does what the operator does after restoring the database. */
  rotateEpoch(): Promise<void>;
}
