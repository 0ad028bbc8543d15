import type { CompanyClient } from '@standbook/dev/company/company-client';
import type { GeoObject } from '@standbook/domain';
import { buildStrip } from '@standbook/domain/src/testing';

/** Invoices 100 ha: 60 in the first region, and 40 in one that devices do not download by themselves. */
export async function invoiceHundredHectares(
  company: CompanyClient,
): Promise<GeoObject> {
  const [stand] = await company.addObjects([
    { name: '33 b', geometry: buildStrip(60, 11.01) },
  ]);
  const remoteRegion = await company.addRegion('River woods');
  await remoteRegion.addObjects([
    { name: '7 c', geometry: buildStrip(40, 11.2) },
  ]);
  await company.recordInvoice({
    lastInvoiceDate: '2026-10-01',
    nextRenewalDate: '2027-10-01',
  });
  return stand;
}
