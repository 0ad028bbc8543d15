import type {
  AttributeDefinition,
  AttributeValue,
  SpeciesShare,
  VocabularyName,
} from '../attributes';
import type { Species } from '../vocabulary';
import type { ColumnMapping } from './import-mapping';
import { createCodeKey, recogniseTerm } from './recognise-term';

type DecimalSeparator = '.' | ',';

/** One non-empty value of a feature. */
export interface Cell extends ColumnMapping {
  text: string;
  decimalSeparator: DecimalSeparator;
}

const PLAIN_NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED_NUMBER =
  /^([+-]?\d{1,3}([.,' ’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;

const TRUE_CODES = ['true', '1', 'yes', 'y', 'ja', 'j', 'wahr', 'x', 'tak'];
const FALSE_CODES = ['false', '0', 'no', 'n', 'nein', 'falsch', 'nie'];

/**
 * Reads either decimal separator and grouped digits. A number such as `1.234` is
 * ambiguous, and gives null if `decimalSeparator` names the other separator.
 */
export function parseDecimal(
  text: string,
  decimalSeparator?: DecimalSeparator,
): number | null {
  const number = text.normalize('NFKC').trim().replace('−', '-');
  const ambiguousSeparator = AMBIGUOUS_NUMBER.exec(number)?.[1];
  if (ambiguousSeparator && decimalSeparator) {
    if (ambiguousSeparator !== decimalSeparator) return null;
  }
  if (PLAIN_NUMBER.test(number)) return Number(number.replace(',', '.'));
  const [, groups, , fraction = '0'] = GROUPED_NUMBER.exec(number) ?? [];
  return groups
    ? Number(`${groups.replace(/[^\d+-]/g, '')}.${fraction}`)
    : null;
}

export function parseNumber({ text, decimalSeparator }: Cell): number | null {
  return parseDecimal(text, decimalSeparator);
}

export function parseBoolean({ text }: Cell): boolean | null {
  const code = text.startsWith('-') ? '' : createCodeKey(text);
  if (TRUE_CODES.includes(code)) return true;
  return FALSE_CODES.includes(code) ? false : null;
}

/** `01/02/2024` gives null, because its order depends on the country. */
function parseDate(text: string): string | null {
  const { year, month, day } =
    (
      /^(?<year>\d{4})[-/](?<month>\d\d?)[-/](?<day>\d\d?)(?:$|[T ])/.exec(
        text,
      ) ?? /^(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>\d{4})(?:$| )/.exec(text)
    )?.groups ?? {};
  return year && month && day
    ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
    : null;
}

/** The user's `codes` take precedence over the known spellings. */
export function resolveTerm(
  vocabulary: VocabularyName,
  text: string,
  codes: ColumnMapping['codes'],
): string | null {
  const code = codes.find(({ value }) => value === text);
  return code ? code.term : recogniseTerm(vocabulary, text);
}

function parseList<Item>(
  text: string,
  parseItem: (item: string) => Item | null,
): Item[] | null {
  const items = text.split('|').map((item) => parseItem(item.trim()));
  return items.every((item) => item !== null) ? items : null;
}

function parseSpeciesShare(text: string, { codes }: Cell): SpeciesShare | null {
  const [code = '', shareText] = text.split(':');
  const species = resolveTerm('species', code, codes) as Species | null;
  const share = shareText ? parseDecimal(shareText) : null;
  return species && (share !== null || !shareText) ? { species, share } : null;
}

/** Returns null if the cell is not of the attribute's kind. The schema checks the range. */
export function parseAttribute(
  definition: AttributeDefinition,
  cell: Cell,
): AttributeValue | null {
  const { text, codes } = cell;
  switch (definition.kind) {
    case 'text':
    case 'longText':
      return text;
    case 'integer':
    case 'year':
    case 'decimal':
      return parseNumber(cell);
    case 'date':
      return parseDate(text);
    case 'boolean':
      return parseBoolean(cell);
    case 'choice':
      return resolveTerm(definition.vocabulary, text, codes);
    case 'multipleChoice':
      return parseList(text, (item) =>
        resolveTerm(definition.vocabulary, item, codes),
      );
    case 'speciesShares':
      return parseList(text, (item) => parseSpeciesShare(item, cell));
  }
}
