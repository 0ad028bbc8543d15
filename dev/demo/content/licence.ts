import type { Demo } from '../demo';
import { getRelativeDate } from '../demo-dates';

/** Invoices the stands, so active areas that later steps add show as a change. */
export async function seedLicence({ company }: Demo): Promise<void> {
  await company.setBilling({ tier: 'pro' });
  await company.recordInvoice({
    lastInvoiceDate: getRelativeDate(-100),
    nextRenewalDate: getRelativeDate(265),
  });
}
