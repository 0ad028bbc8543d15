import type { Company } from '../documents';
import { sumDecimals } from '../objects';

export interface LicenceFigures {
  activeHa: number;
  /** `activeHa` minus the invoiced area. Null before the first invoice. */
  changeHa: number | null;
}

export function calculateLicenceFigures(
  { lastInvoiceActiveHa }: Pick<Company, 'lastInvoiceActiveHa'>,
  regionAreasHa: readonly number[],
): LicenceFigures {
  const activeHa = sumDecimals(regionAreasHa);
  return {
    activeHa,
    changeHa:
      lastInvoiceActiveHa === null
        ? null
        : sumDecimals([activeHa, -lastInvoiceActiveHa]),
  };
}
