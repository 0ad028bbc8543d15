import {
  addVat,
  calculateEstimatedTotals,
  calculatePriceValue,
} from './contract-totals';

describe('contract totals', () => {
  it('sums the rows with a volume and adds VAT', () => {
    const prices = [
      { pricePerM3: 11_200, estimatedVolumeM3: 180 },
      { pricePerM3: 5_400, estimatedVolumeM3: 90 },
      { pricePerM3: 30_000, estimatedVolumeM3: null },
    ];

    expect(calculateEstimatedTotals(prices, 19)).toEqual({
      net: 2_502_000,
      vat: 475_380,
      gross: 2_977_380,
    });
  });

  it('has no total without any volume', () => {
    expect(
      calculateEstimatedTotals(
        [{ pricePerM3: 100, estimatedVolumeM3: null }],
        19,
      ),
    ).toBeNull();
  });

  it('rounds half a cent up where floating point would round down', () => {
    expect(
      calculatePriceValue({ pricePerM3: 50, estimatedVolumeM3: 1.15 }),
    ).toBe(58);
  });

  it('applies a fractional VAT rate', () => {
    expect(addVat(12_345, 5.5)).toEqual({
      net: 12_345,
      vat: 679,
      gross: 13_024,
    });
  });
});
