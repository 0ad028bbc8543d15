import type { GeoObject } from '@standbook/domain';
import { useFieldText } from '../FieldChanges/useFieldText';
import { useDocumentEdit } from '../hooks/useDocumentEdit';

interface ObjectEdit {
  /** The object as it was when editing began. */
  original: GeoObject;
  /** Saves the fields in which `edited` differs from `original`. Resolves to false if it did not. */
  saveObject: (edited: GeoObject) => Promise<boolean>;
}

export function useObjectEdit(current: GeoObject): ObjectEdit {
  const { original, saveDocument } = useDocumentEdit(current, useFieldText());
  return { original, saveObject: saveDocument };
}
