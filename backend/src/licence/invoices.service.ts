import type { AppContext } from '../context';
import { writeDocuments } from '../documents/apply-change-set';
import { runCompanyTransaction } from '../documents/company-transaction';
import { replaceInvoicedAreas } from './licence.repository';
import { getLicenceFigures } from './licence.service';

export interface InvoiceDates {
  lastInvoiceDate: string;
  nextRenewalDate: string;
}

/** Stores the current active area and each object's share of it. */
export function recordInvoice(
  context: AppContext,
  companyId: string,
  dates: InvoiceDates,
): Promise<void> {
  return runCompanyTransaction(context, companyId, async (transaction) => {
    const { executor } = transaction;
    const { company, activeHa } = await getLicenceFigures(executor, companyId);
    await replaceInvoicedAreas(executor, companyId);
    await writeDocuments(transaction, [
      { ...company, ...dates, lastInvoiceActiveHa: activeHa },
    ]);
  });
}
