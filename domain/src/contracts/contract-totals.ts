import type { ContractPrice } from '../documents';

/** In cents. */
export interface MoneyTotals {
  net: number;
  vat: number;
  gross: number;
}

/** Rounds half up. BigInt, because the product can exceed 2^53. */
function multiplyCents(cents: number, factor: number, divisor: number): number {
  const scale = BigInt(divisor * 100);
  const product = BigInt(cents) * BigInt(Math.round(factor * 100));
  return Number((product + scale / BigInt(2)) / scale);
}

/** Returns cents, or null without an estimated volume. */
export function calculatePriceValue({
  pricePerM3,
  estimatedVolumeM3,
}: Omit<ContractPrice, 'assortment'>): number | null {
  return estimatedVolumeM3 === null
    ? null
    : multiplyCents(pricePerM3, estimatedVolumeM3, 1);
}

export function addVat(
  net: number,
  vatRatePercent: number | null,
): MoneyTotals {
  const vat = multiplyCents(net, vatRatePercent ?? 0, 100);
  return { net, vat, gross: net + vat };
}

/** Sums the rows that have an estimated volume. Returns null if none has. */
export function calculateEstimatedTotals(
  prices: Omit<ContractPrice, 'assortment'>[],
  vatRatePercent: number | null,
): MoneyTotals | null {
  const values = prices.flatMap((price) => calculatePriceValue(price) ?? []);
  if (values.length === 0) {
    return null;
  }
  return addVat(
    values.reduce((sum, value) => sum + value),
    vatRatePercent,
  );
}
