import type { CellValue, Style } from 'exceljs';
import type { ReportTexts } from '../report-texts';

/** `date` and `dateTime` values are ISO text, and `money` values are cents. */
export type CellKind =
  | 'text'
  | 'longText'
  | 'number'
  | 'integer'
  | 'decimal'
  | 'money'
  | 'degrees'
  | 'date'
  | 'dateTime';

export type RawValue = string | number | null | undefined;

/** Excel refuses to open a workbook with a longer cell. */
const MAX_TEXT_LENGTH = 32_767;

export const HEADER_STYLE: Partial<Style> = {
  font: { name: 'Calibri', size: 11, bold: true, color: { argb: 'FFFFFFFF' } },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FF1F5C3A' } },
  alignment: { vertical: 'middle', wrapText: true },
};

export const TOTAL_STYLE: Partial<Style> = {
  font: { name: 'Calibri', size: 11, bold: true },
  border: { top: { style: 'thin' } },
};

export function getNumberFormat(
  kind: CellKind,
  { dateFormat }: ReportTexts,
): string {
  return {
    text: '@',
    longText: '@',
    number: 'General',
    integer: '#,##0',
    decimal: '#,##0.00',
    money: '#,##0.00',
    degrees: '0.000000',
    date: dateFormat,
    dateTime: `${dateFormat} hh:mm`,
  }[kind];
}

/** Excel reads `_x0041_` as the character U+0041 unless its underscore is escaped. */
function escapeText(text: string): string {
  return text
    .replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_')
    .slice(0, MAX_TEXT_LENGTH);
}

/** Text becomes a string cell, so `=1+1` is no formula and `12/4` no date. */
export function toCellValue(kind: CellKind, value: RawValue): CellValue {
  if (value === null || value === undefined || value === '') {
    return null;
  }
  if (typeof value === 'number') {
    return kind === 'money' ? value / 100 : value;
  }
  return kind === 'date' || kind === 'dateTime'
    ? new Date(value)
    : escapeText(value);
}
