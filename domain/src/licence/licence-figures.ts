import type { Company } from '../documents';
import { sumDecimals } from '../objects';

/** The object types that can count as active forest area. */
export const ACTIVE_AREA_TYPES = ['stand', 'otherArea'] as const;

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
