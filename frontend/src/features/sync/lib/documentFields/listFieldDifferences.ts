import { listContractChanges, type AnyDocument } from '@standbook/domain';
import type { DocumentField, FieldContext } from './documentField';
import { listDocumentFields } from './listDocumentFields';

export type FieldDifference = Record<'label' | 'before' | 'after', string>;

function getText(fields: DocumentField[], key: string): string {
  return fields.find((field) => field.key === key)?.text ?? '';
}

/** Lists the fields in which two versions of one document differ. */
export function listFieldDifferences(
  before: AnyDocument,
  after: AnyDocument,
  context: FieldContext,
): FieldDifference[] {
  const beforeFields = listDocumentFields(before, context);
  const afterFields = listDocumentFields(after, context);
  const labelsByKey = new Map(
    [...beforeFields, ...afterFields].map(({ key, label }) => [key, label]),
  );
  const differences = [...labelsByKey]
    .map(([key, label]) => ({
      label,
      before: getText(beforeFields, key),
      after: getText(afterFields, key),
    }))
    .filter((difference) => difference.before !== difference.after);

  return before.entity === 'contract' && after.entity === 'contract'
    ? [
        ...differences,
        ...listContractChanges(before, after, context.format.language),
      ]
    : differences;
}
