import { sumDecimals, toHundredths } from '../objects';
import {
  getLandUseCapacity,
  type LandUseAmount,
  type LandUseUnit,
  type ParcelArea,
} from './parcel-sums';

const MINIMUM_HUNDREDTHS = 1;

function convertAmount(
  { amount, unit }: LandUseAmount,
  targetUnit: LandUseUnit,
  parcel: ParcelArea,
): number {
  if (unit === targetUnit) {
    return amount;
  }
  return (
    (amount * getLandUseCapacity(targetUnit, parcel)) /
    getLandUseCapacity(unit, parcel)
  );
}

/** Returns the row's area, rounded to 0.01 ha. */
export function getLandUseHa(
  landUse: LandUseAmount,
  parcel: ParcelArea,
): number {
  return toHundredths(convertAmount(landUse, 'ha', parcel)) / 100;
}

/** Returns the row's share of the parcel, rounded to 0.01 %. */
export function getLandUsePercentage(
  landUse: LandUseAmount,
  parcel: ParcelArea,
): number {
  return toHundredths(convertAmount(landUse, 'pct', parcel)) / 100;
}

/**
 * Converts every row to `unit`. The largest row absorbs the rounding
 * difference, so that a fully assigned parcel stays fully assigned.
 */
export function convertLandUses<T extends LandUseAmount>(
  landUses: readonly T[],
  unit: LandUseUnit,
  parcel: ParcelArea,
): T[] {
  const exactAmounts = landUses.map((row) => convertAmount(row, unit, parcel));
  const amounts = exactAmounts.map(
    (amount) => Math.max(toHundredths(amount), MINIMUM_HUNDREDTHS) / 100,
  );
  const targetSum = Math.min(
    exactAmounts.reduce((sum, amount) => sum + amount, 0),
    getLandUseCapacity(unit, parcel),
  );
  const difference = sumDecimals([targetSum, -sumDecimals(amounts)]);
  const largestIndex = amounts.indexOf(Math.max(...amounts));
  return landUses.map((landUse, index) => ({
    ...landUse,
    unit,
    amount: Math.max(
      sumDecimals([
        amounts[index] ?? 0,
        index === largestIndex ? difference : 0,
      ]),
      MINIMUM_HUNDREDTHS / 100,
    ),
  }));
}
