import type { Language } from '@standbook/domain';

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses typed `text` with a decimal comma or point. Returns null for blank text and NaN for
 * anything else that is not a number, grouped digits included, so that a schema rejects it.
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return DECIMAL_PATTERN.test(trimmedText)
    ? Number(trimmedText.replace(',', '.'))
    : Number.NaN;
}

/** Formats `value` for editing: ungrouped, with the decimal separator of `language`. */
export function formatDecimalInput(
  value: number | null,
  language: Language,
): string {
  if (value === null || Number.isNaN(value)) return '';
  return language === 'de' ? String(value).replace('.', ',') : String(value);
}
