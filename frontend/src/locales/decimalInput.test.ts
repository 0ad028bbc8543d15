import { parseDecimal } from './decimalInput';

describe('parseDecimal', () => {
  it.each([
    ['12,5', 12.5],
    [' 12.5 ', 12.5],
    [',5', 0.5],
    ['-3', -3],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it('returns null for blank text', () => {
    expect(parseDecimal('  ')).toBeNull();
  });

  it.each(['1.234,5', '12 ha', '1e3', '0x10', '-'])(
    'returns NaN for "%s"',
    (text) => {
      expect(parseDecimal(text)).toBeNaN();
    },
  );
});
