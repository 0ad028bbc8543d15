import { parseDecimalInput } from './decimalInput';

describe('parseDecimalInput', () => {
  it.each([
    ['12,5', 12.5],
    [' 12.5 ', 12.5],
    [',5', 0.5],
    ['-3', -3],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseDecimalInput(text, 'en')).toBe(expected);
  });

  it('returns null for blank text', () => {
    expect(parseDecimalInput('  ', 'en')).toBeNull();
  });

  it.each(['1.234,5', '12 ha', '1e3', '0x10', '-'])(
    'returns NaN for "%s"',
    (text) => {
      expect(parseDecimalInput(text, 'en')).toBeNaN();
    },
  );

  it.each([
    ['1,500', 'en', Number.NaN],
    ['1.500', 'de', Number.NaN],
    ['1.500', 'en', 1.5],
    ['1,500', 'de', 1.5],
    ['0.125', 'de', 0.125],
  ] as const)('parses "%s" in %s as %d', (text, language, expected) => {
    expect(parseDecimalInput(text, language)).toBe(expected);
  });
});
