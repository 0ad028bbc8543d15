import { sumDecimals } from '@standbook/domain';
import type { Demo } from '../demo';
import { getRelativeDate } from '../demo-dates';

/** Invoices the stands, so active areas that later steps add show as a change. */
export async function seedLicence({
  company,
  secondRegion,
}: Demo): Promise<void> {
  const stands = [
    ...(await company.pullDocuments('geoObject')),
    ...(await secondRegion.pullDocuments('geoObject')),
  ];
  await company.setBilling({
    tier: 'pro',
    lastInvoiceActiveHa: sumDecimals(stands.map((stand) => stand.areaHa)),
    lastInvoiceDate: getRelativeDate(-100),
    nextRenewalDate: getRelativeDate(265),
  });
}
