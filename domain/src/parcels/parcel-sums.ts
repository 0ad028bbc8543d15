import type { DocumentOf } from '../documents';
import type { Violation } from '../errors';
import { sumDecimals } from '../objects';

export type LandUseUnit = DocumentOf<'landUse'>['unit'];
export type LandUseAmount = Pick<DocumentOf<'landUse'>, 'amount' | 'unit'>;

export interface ParcelArea {
  areaHa: number;
}

const FULL_PERCENTAGE = 100;
const AREA_TOLERANCE_HA = 0.01;

/** Returns the amount in `unit` that covers the whole parcel. */
export function getLandUseCapacity(
  unit: LandUseUnit,
  { areaHa }: ParcelArea,
): number {
  return unit === 'pct' ? FULL_PERCENTAGE : areaHa;
}

/** A parcel whose area rounds to 0.00 ha can only be divided in per cent. */
export function canUseHectares({ areaHa }: ParcelArea): boolean {
  return areaHa > 0;
}

export function validateLandUses(
  landUses: readonly LandUseAmount[],
  parcel: ParcelArea,
): Violation | null {
  const units = new Set(landUses.map(({ unit }) => unit));
  if (units.size > 1) {
    return { code: 'LAND_USE_UNITS_MIXED' };
  }
  const actualSum = sumDecimals(landUses.map(({ amount }) => amount));
  if (!units.has('ha')) {
    return actualSum > FULL_PERCENTAGE
      ? {
          code: 'LAND_USE_SUM_EXCEEDED',
          actualSum,
          maximumSum: FULL_PERCENTAGE,
        }
      : null;
  }
  if (actualSum > sumDecimals([parcel.areaHa, AREA_TOLERANCE_HA])) {
    return {
      code: 'LAND_USE_AREA_EXCEEDED',
      actualSum,
      maximumSum: parcel.areaHa,
    };
  }
  return canUseHectares(parcel) ? null : { code: 'LAND_USE_PERCENT_REQUIRED' };
}

export function validateOwners(
  owners: readonly { share: number }[],
): Violation | null {
  const actualSum = sumDecimals(owners.map(({ share }) => share));
  return actualSum > FULL_PERCENTAGE
    ? { code: 'OWNER_SHARES_EXCEEDED', actualSum, maximumSum: FULL_PERCENTAGE }
    : null;
}
