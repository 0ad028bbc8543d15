import type { Language } from '@standbook/domain';

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** With the thousands separator of the language, such text may mean 1.5 or 1500. */
const AMBIGUOUS_PATTERNS: Record<Language, RegExp> = {
  en: /^-?[1-9]\d{0,2},\d{3}$/,
  de: /^-?[1-9]\d{0,2}\.\d{3}$/,
};

/**
 * Parses typed `text` with a decimal comma or point. Returns null for blank text and NaN for
 * anything else that is not a number, grouped digits included, so that a schema rejects it.
 */
export function parseDecimalInput(
  text: string,
  language: Language,
): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  const isNumber =
    DECIMAL_PATTERN.test(trimmedText) &&
    !AMBIGUOUS_PATTERNS[language].test(trimmedText);
  return isNumber ? Number(trimmedText.replace(',', '.')) : Number.NaN;
}

/** Formats `value` for editing: ungrouped, with the decimal separator of `language`. */
export function formatDecimalInput(
  value: number | null,
  language: Language,
  fractionDigits?: number,
): string {
  if (value === null || Number.isNaN(value)) return '';
  const text =
    fractionDigits === undefined
      ? String(value)
      : value.toFixed(fractionDigits);
  return language === 'de' ? text.replace('.', ',') : text;
}
