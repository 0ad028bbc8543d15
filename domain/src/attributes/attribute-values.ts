import type { GeoObjectContent } from '../documents';
import { TERMS } from '../labels';
import type { Language, ObjectType } from '../vocabulary';
import type {
  AttributeDefinition,
  VocabularyName,
} from './attribute-definition';
import { ATTRIBUTE_DESCRIPTIONS } from './attribute-descriptions';
import type { SpeciesShare } from './stand-figures';

export type AttributeValue =
  string | number | boolean | string[] | SpeciesShare[];

export interface AttributeFormatter {
  language: Language;
  formatNumber: (value: number) => string;
  /** Receives a date such as `2027-01-08`. */
  formatDate: (date: string) => string;
}

const NO_BREAK_SPACE = '\u00a0';

const BOOLEAN_LABELS: Record<Language, { true: string; false: string }> = {
  en: { true: 'Yes', false: 'No' },
  de: { true: 'Ja', false: 'Nein' },
};

// Built once, because an import looks a definition up for each cell.
const DEFINITIONS_BY_TYPE = new Map<string, AttributeDefinition[]>(
  Object.entries(ATTRIBUTE_DESCRIPTIONS).map(([type, descriptions]) => [
    type,
    Object.entries(descriptions).map(([key, description]) => ({
      ...description,
      key,
    })),
  ]),
);

export function listAttributeDefinitions(
  type: ObjectType,
): AttributeDefinition[] {
  return [...(DEFINITIONS_BY_TYPE.get(type) ?? [])];
}

/** Returns undefined for a missing value, an empty text and an empty list. */
export function getAttributeValue(
  object: Pick<GeoObjectContent, 'attrs'>,
  { key }: AttributeDefinition,
): AttributeValue | undefined {
  const attrs: Record<string, unknown> = object.attrs;
  const value = attrs[key] as AttributeValue | undefined;
  const isEmpty = value === '' || (Array.isArray(value) && value.length === 0);
  return isEmpty ? undefined : value;
}

export function listVocabularyOptions(
  vocabulary: VocabularyName,
  language: Language,
): { value: string; label: string }[] {
  const labels: Record<string, string> = TERMS[language][vocabulary];
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

function getTermLabel(
  vocabulary: VocabularyName,
  identifier: string,
  language: Language,
): string {
  const labels: Record<string, string> = TERMS[language][vocabulary];
  return labels[identifier] ?? identifier;
}

function formatSpeciesShare(
  { species, share }: SpeciesShare,
  { language, formatNumber }: AttributeFormatter,
): string {
  const label = TERMS[language].species[species];
  return share === null
    ? label
    : `${label} ${formatNumber(share)}${NO_BREAK_SPACE}%`;
}

/** `value` must have the type that `definition.kind` describes. */
export function formatAttributeValue(
  definition: AttributeDefinition,
  value: AttributeValue,
  formatter: AttributeFormatter,
): string {
  const { language, formatNumber, formatDate } = formatter;
  switch (definition.kind) {
    case 'text':
    case 'longText':
      return value as string;
    case 'year':
      return (value as number).toString();
    case 'integer':
      return formatNumber(value as number);
    case 'decimal':
      return [formatNumber(value as number), definition.unit]
        .filter(Boolean)
        .join(NO_BREAK_SPACE);
    case 'date':
      return formatDate(value as string);
    case 'boolean':
      return BOOLEAN_LABELS[language][value ? 'true' : 'false'];
    case 'choice':
      return getTermLabel(definition.vocabulary, value as string, language);
    case 'multipleChoice':
      return (value as string[])
        .map((identifier) =>
          getTermLabel(definition.vocabulary, identifier, language),
        )
        .join(' · ');
    case 'speciesShares':
      return (value as SpeciesShare[])
        .map((row) => formatSpeciesShare(row, formatter))
        .join(' · ');
  }
}
