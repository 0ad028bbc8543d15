import { calculateCostTotals } from './cost-totals';

describe('calculateCostTotals', () => {
  it('sums volumes without rounding error, and rounds the cost per m³ to cents', () => {
    const totals = calculateCostTotals([
      { volumeM3: 0.1, amount: 400 },
      { volumeM3: 0.2, amount: 1600 },
    ]);

    expect(totals).toEqual({ volumeM3: 0.3, amount: 2000, costPerM3: 6667 });
  });

  it('has no cost per m³ without a volume', () => {
    expect(
      calculateCostTotals([{ volumeM3: 0, amount: 500 }]).costPerM3,
    ).toBeNull();
  });
});
