import { DomainError, isEntity, type Company } from '@standbook/domain';
import type { AppContext } from '../context';
import type { Executor } from '../database/database';
import { writeDocuments } from '../documents/apply-change-set';
import { runCompanyTransaction } from '../documents/company-transaction';
import { findDocument } from '../documents/documents.repository';

export type LicenceFields = Partial<
  Pick<
    Company,
    'tier' | 'lastInvoiceActiveHa' | 'lastInvoiceDate' | 'nextRenewalDate'
  >
>;

export async function getCompany(
  executor: Executor,
  companyId: string,
): Promise<Company> {
  const company = await findDocument(executor, companyId, companyId);
  if (!isEntity(company, 'company')) {
    throw new DomainError('NOT_FOUND', { companyId });
  }
  return company;
}

/** Sets the fields of a company that only the operator may change. */
export function updateLicence(
  context: AppContext,
  companyId: string,
  fields: LicenceFields,
): Promise<void> {
  return runCompanyTransaction(context, companyId, async (transaction) => {
    const company = await getCompany(transaction.executor, companyId);
    await writeDocuments(transaction, [{ ...company, ...fields }]);
  });
}
