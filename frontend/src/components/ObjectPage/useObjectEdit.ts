import type { GeoObject } from '@standbook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommit } from '../../store';
import {
  createFieldUpdate,
  listChangedFields,
  listConflictingFields,
} from '../../sync';
import { useConfirm } from '../ConfirmDialog';
import { useAuthorName } from '../hooks/useAuthorName';
import { useFieldText } from '../FieldChanges/useFieldText';

interface ObjectEdit {
  /** The object as it was when editing began. */
  original: GeoObject;
  /** Saves the fields in which `edited` differs from `original`. Resolves to false if it did not. */
  saveObject: (edited: GeoObject) => Promise<boolean>;
}

export function useObjectEdit(current: GeoObject): ObjectEdit {
  const { t } = useTranslation(['objects', 'common']);
  const [original] = useState(current);
  const commit = useCommit();
  const confirm = useConfirm();
  const getAuthorName = useAuthorName(current.companyId);
  const describeField = useFieldText();

  async function confirmOverwrite(edited: GeoObject): Promise<boolean> {
    const lines = listConflictingFields(original, edited, current)
      .flatMap((path) => describeField(current, path) ?? [])
      .map(({ label, text }) => `${label}: ${text}`);
    if (lines.length === 0) return true;
    return confirm({
      title: t('form.conflictTitle'),
      message: t('form.conflictMessage', {
        author: getAuthorName(current.updatedBy),
        fields: lines.join('\n'),
      }),
      confirmLabel: t('form.conflictConfirm'),
      cancelLabel: t('common:unsavedChanges.keepEditing'),
    });
  }

  async function saveObject(edited: GeoObject): Promise<boolean> {
    if (listChangedFields(original, edited).length === 0) return true;
    if (!(await confirmOverwrite(edited))) return false;
    const result = await commit([createFieldUpdate(original, edited)], {
      successMessage: t('common:saved'),
    });
    return result.ok;
  }

  return { original, saveObject };
}
