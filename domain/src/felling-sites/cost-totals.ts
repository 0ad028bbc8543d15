import type { ActualCost } from '../documents';
import { sumDecimals, toHundredths } from '../objects';

export interface CostTotals {
  volumeM3: number;
  /** In cents. */
  amount: number;
  /** In cents; null while no entry has a volume. */
  costPerM3: number | null;
}

export function calculateCostTotals(
  costs: Pick<ActualCost, 'volumeM3' | 'amount'>[],
): CostTotals {
  const volumeM3 = sumDecimals(costs.map((cost) => cost.volumeM3));
  const amount = costs.reduce((sum, cost) => sum + cost.amount, 0);
  return {
    volumeM3,
    amount,
    costPerM3:
      volumeM3 > 0 ? Math.round((amount * 100) / toHundredths(volumeM3)) : null,
  };
}
