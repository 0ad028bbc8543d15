import type { Terms } from '../labels';
import type { Language } from '../vocabulary';

/** Names a list of identifiers and their labels in `TERMS`. */
export type VocabularyName = keyof Terms;

export type AttributeUnit = 'cm' | 'm' | 'm²' | 'm³' | 'm²/ha' | 'm³/ha';

type AttributeValueType =
  | { kind: 'text' | 'longText' | 'date' | 'boolean' | 'speciesShares' }
  | { kind: 'integer' | 'year' }
  | { kind: 'decimal'; unit?: AttributeUnit }
  | { kind: 'choice' | 'multipleChoice'; vocabulary: VocabularyName };

export type AttributeDescription = AttributeValueType & {
  label: Record<Language, string>;
  /** Rarely used, so forms keep it behind "More details". */
  isSecondary?: boolean;
  /** Known on site, so it is asked for when a new object is saved. */
  isEssential?: boolean;
};

/** How one key of `attrs` is labelled, entered and shown. `ATTRIBUTE_SCHEMAS` validates it. */
export type AttributeDefinition = AttributeDescription & { key: string };
