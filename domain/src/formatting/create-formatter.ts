import type { Language } from '../vocabulary';
import dayjs from 'dayjs';
import 'dayjs/locale/de';

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';
const DEFAULT_MAXIMUM_FRACTION_DIGITS = 2;

const CONVENTIONS = {
  en: { locale: 'en-GB', date: 'D MMM YYYY', shortDate: 'D MMM' },
  de: { locale: 'de-DE', date: 'D. MMM YYYY', shortDate: 'D. MMM' },
} satisfies Record<Language, object>;

/** An ISO date, an ISO timestamp, epoch milliseconds or a Date. */
type DateInput = string | number | Date;

export interface Formatter {
  language: Language;
  /** Exactly `fractionDigits` decimals; up to two when it is omitted. */
  number: (value: number, fractionDigits?: number) => string;
  quantity: (value: number, unit: string, fractionDigits?: number) => string;
  hectares: (areaHa: number) => string;
  /** Hectares, or `areaM2` in m² when the area rounds to 0.00 ha. */
  area: (areaHa: number, areaM2: number) => string;
  signedHectares: (differenceHa: number) => string;
  metres: (lengthM: number) => string;
  /** A latitude or longitude, to about one metre. */
  degrees: (value: number) => string;
  percent: (percentage: number) => string;
  money: (cents: number) => string;
  date: (value: DateInput) => string;
  shortDate: (value: DateInput) => string;
  time: (value: DateInput) => string;
  dateTime: (value: DateInput) => string;
  /** The time when `value` is today, otherwise the day and time. */
  recentTime: (value: DateInput) => string;
}

// Constructing an Intl.NumberFormat is slow on Hermes, and lists format thousands of values.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(
  locale: string,
  fractionDigits?: number,
): Intl.NumberFormat {
  const key = `${locale}:${String(fractionDigits)}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: fractionDigits ?? 0,
      maximumFractionDigits: fractionDigits ?? DEFAULT_MAXIMUM_FRACTION_DIGITS,
    });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100);
}

export function createFormatter(language: Language): Formatter {
  const conventions = CONVENTIONS[language];

  // Signs are added by hand, because Hermes on iOS ignores `signDisplay`.
  function formatNumber(value: number, fractionDigits?: number): string {
    const digits = getNumberFormat(conventions.locale, fractionDigits).format(
      Math.abs(value),
    );
    return value < 0 && /[1-9]/.test(digits) ? MINUS_SIGN + digits : digits;
  }

  function formatQuantity(
    value: number,
    unit: string,
    fractionDigits?: number,
  ): string {
    return formatNumber(value, fractionDigits) + NO_BREAK_SPACE + unit;
  }

  function formatHectares(areaHa: number): string {
    return formatQuantity(areaHa, 'ha', 2);
  }

  function formatMoney(cents: number): string {
    if (language === 'de') return formatQuantity(cents / 100, '€', 2);
    return `${cents < 0 ? MINUS_SIGN : ''}€${formatNumber(Math.abs(cents) / 100, 2)}`;
  }

  function formatDate(value: DateInput, template: string): string {
    return dayjs(value).locale(language).format(template);
  }

  return {
    language,
    number: formatNumber,
    quantity: formatQuantity,
    hectares: formatHectares,
    area: (areaHa, areaM2) =>
      roundToHundredths(areaHa) === 0 && areaM2 > 0
        ? formatQuantity(areaM2, 'm²', 0)
        : formatHectares(areaHa),
    signedHectares: (differenceHa) =>
      (roundToHundredths(differenceHa) > 0 ? '+' : '') +
      formatHectares(differenceHa),
    metres: (lengthM) => formatQuantity(lengthM, 'm', 0),
    degrees: (value) => `${formatNumber(value, 5)}°`,
    percent: (percentage) => formatQuantity(percentage, '%'),
    money: formatMoney,
    date: (value) => formatDate(value, conventions.date),
    shortDate: (value) => formatDate(value, conventions.shortDate),
    time: (value) => formatDate(value, 'HH:mm'),
    dateTime: (value) => formatDate(value, `${conventions.date}, HH:mm`),
    recentTime: (value) =>
      formatDate(
        value,
        dayjs().isSame(value, 'day')
          ? 'HH:mm'
          : `${conventions.shortDate}, HH:mm`,
      ),
  };
}
