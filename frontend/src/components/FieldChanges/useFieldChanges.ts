import type { GeoObject } from '@standbook/domain';
import { listChangedFields } from '../../sync';
import { useFieldText } from './useFieldText';

export type FieldChange = Record<'label' | 'before' | 'after', string>;

/** Returns a function that describes each field in which two versions of an object differ. */
export function useFieldChanges(): (
  before: GeoObject,
  after: GeoObject,
) => FieldChange[] {
  const describeField = useFieldText();

  return (before, after) =>
    listChangedFields(before, after).flatMap((path) => {
      const oldField = describeField(before, path);
      const newField = describeField(after, path);
      return oldField && newField
        ? { label: newField.label, before: oldField.text, after: newField.text }
        : [];
    });
}
