import type {
  AttributeDefinition,
  Formatter,
  GeoObject,
  VocabularyName,
} from '@standbook/domain';
import type { sync } from '../../../../locales/en/sync';
import type { SyncTranslator } from '../describeDocument';

export type CorrectionInput =
  | { kind: 'text' | 'longText' | 'date' | 'money' }
  | { kind: 'decimal'; unit?: string }
  | { kind: 'choice'; vocabulary: VocabularyName }
  | { kind: 'attribute'; definition: AttributeDefinition };

export interface DocumentField {
  /** Unique within the document. With `input`, it is the name in the correction form. */
  key: string;
  label: string;
  /** Empty when the field has no value. */
  text: string;
  /** Absent when the field cannot be corrected. */
  input?: CorrectionInput;
}

export interface FieldContext {
  t: SyncTranslator;
  format: Formatter;
  /** Undefined for a document that is not loaded. */
  getTitle: (documentId: string) => string | undefined;
  describeObjectField: (
    object: GeoObject,
    path: string,
  ) => { label: string; text: string } | null;
}

/** A field's key, its text, and how it is corrected. The key also names its label. */
export type FieldRow = [
  key: keyof typeof sync.field,
  text: string | null | undefined,
  input?: CorrectionInput,
];

export const TEXT_INPUT: CorrectionInput = { kind: 'text' };
export const LONG_TEXT_INPUT: CorrectionInput = { kind: 'longText' };

export function toFields(
  rows: FieldRow[],
  { t }: FieldContext,
): DocumentField[] {
  return rows.map(([key, text, input]) => ({
    key,
    label: t(`field.${key}`),
    text: text ?? '',
    input,
  }));
}

/** A flag that is not set counts as empty, so that only a set one is listed. */
export function formatFlag(isSet: boolean, { t }: FieldContext): string {
  return isSet ? t('common:yes') : '';
}
