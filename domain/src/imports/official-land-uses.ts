import { toHundredths } from '../objects';
import type { LandUseType } from '../vocabulary';
import { parseDecimal } from './parse-values';
import { recogniseTerm } from './recognise-term';

export interface LandUseRow {
  useType: LandUseType;
  amount: number;
  unit: 'ha' | 'pct';
}

export interface LandUseEntry extends Omit<LandUseRow, 'unit'> {
  unit: LandUseRow['unit'] | 'm2';
}

const SQUARE_METRES_PER_HA = 10_000;
const WHOLE_IN_HUNDREDTHS = 100 * 100;
/** Official areas differ from the outline's by a few per cent even if they cover it. */
const FULL_COVERAGE_RATIO = 0.9;

function parseEntry(text: string): LandUseEntry | null {
  const [, label = '', amountText = '', suffix] =
    /^(.+);\s*([\d.,]+)\s*(ha|%|m²|m2)?$/.exec(text.trim()) ?? [];
  const amount = parseDecimal(amountText);
  if (amount === null) return null;
  const useType = recogniseTerm('landUseType', label) as LandUseType | null;
  const unit = suffix === '%' ? 'pct' : suffix === 'ha' ? 'ha' : 'm2';
  return { useType: useType ?? 'other', amount, unit };
}

/** Reads ALKIS text such as `Wald / Nadelholz;6850|Weg;120`. Amounts without a unit are m². */
export function parseLandUses(text: string): LandUseEntry[] | null {
  const entries = text.split('|').filter(Boolean).map(parseEntry);
  if (!entries.every((entry) => entry !== null)) return null;
  return new Set(entries.map(({ unit }) => unit)).size === 1
    ? entries.filter(({ amount }) => amount > 0)
    : null;
}

function mergeByType(entries: LandUseEntry[]): LandUseEntry[] {
  return [...new Set(entries.map(({ useType }) => useType))].map((useType) => ({
    useType,
    unit: 'ha',
    amount:
      sumAmounts(entries.filter((entry) => entry.useType === useType)) /
      SQUARE_METRES_PER_HA,
  }));
}

function sumAmounts(entries: LandUseEntry[]): number {
  return entries.reduce((sum, { amount }) => sum + amount, 0);
}

/** The largest row absorbs the rounding, so that full coverage totals exactly 100. */
function toPercentRows(
  entries: LandUseEntry[],
  outlineHa: number,
): LandUseRow[] {
  const totalHa = sumAmounts(entries);
  const wholeHa =
    totalHa < outlineHa * FULL_COVERAGE_RATIO ? outlineHa : totalHa;
  const toShare = (amountHa: number): number =>
    Math.max(1, Math.round((amountHa / wholeHa) * WHOLE_IN_HUNDREDTHS));
  const shares = entries.map(({ amount }) => toShare(amount));
  const remainder =
    toShare(totalHa) - shares.reduce((sum, share) => sum + share, 0);
  const largestIndex = shares.indexOf(Math.max(...shares));
  return entries.map(({ useType, amount }, index) => ({
    useType,
    unit: 'pct',
    amount:
      Math.max(1, toShare(amount) + (index === largestIndex ? remainder : 0)) /
      100,
  }));
}

/** Uses per cent where the hectares exceed the outline's, or a row would round to 0.00 ha. */
export function createLandUseRows(
  entries: LandUseEntry[],
  outlineHa: number,
): LandUseRow[] {
  const roundRows = (
    rows: LandUseEntry[],
    unit: LandUseRow['unit'],
  ): LandUseRow[] =>
    rows.map(({ useType, amount }) => ({
      useType,
      unit,
      amount: toHundredths(amount) / 100,
    }));
  if (entries[0]?.unit === 'pct') return roundRows(entries, 'pct');

  const entriesHa = entries[0]?.unit === 'm2' ? mergeByType(entries) : entries;
  const rows = roundRows(entriesHa, 'ha');
  const fitsOutline =
    rows.every(({ amount }) => amount > 0) &&
    toHundredths(sumAmounts(rows)) <= toHundredths(outlineHa);
  return fitsOutline ? rows : toPercentRows(entriesHa, outlineHa);
}
