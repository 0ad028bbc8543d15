import { createFormatter } from './create-formatter';

const english = createFormatter('en');
const german = createFormatter('de');

describe('createFormatter', () => {
  it('formats hectares with two decimals and a no-break space', () => {
    expect(english.hectares(1436.2)).toBe('1,436.20\u00a0ha');
    expect(german.hectares(1436.2)).toBe('1.436,20\u00a0ha');
  });

  it('formats an area that rounds to 0.00 ha in square metres', () => {
    expect(english.area(0, 37.4)).toBe('37\u00a0m²');
  });

  it.each([
    [5, '+5.00\u00a0ha'],
    [-1.55, '−1.55\u00a0ha'],
    [-0.001, '0.00\u00a0ha'],
  ])('formats a difference of %d ha as %s', (differenceHa, expected) => {
    expect(english.signedHectares(differenceHa)).toBe(expected);
  });

  it('formats cents as euros', () => {
    expect(english.money(2502000)).toBe('€25,020.00');
    expect(german.money(2502000)).toBe('25.020,00\u00a0€');
  });

  it('puts the minus sign before the euro sign', () => {
    expect(english.money(-150)).toBe('−€1.50');
  });

  it('formats an ISO date in the language', () => {
    expect(english.date('2026-10-01')).toBe('1 Oct 2026');
    expect(german.date('2026-10-01')).toBe('1. Okt. 2026');
  });

  it('adds the day to a time that is not today', () => {
    expect(english.recentTime(new Date(2020, 0, 9, 9, 40))).toBe(
      '9 Jan, 09:40',
    );
  });
});
