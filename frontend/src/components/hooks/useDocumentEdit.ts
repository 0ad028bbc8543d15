import type { AnyDocument } from '@standbook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommit } from '../../store';
import {
  createFieldUpdate,
  listChangedFields,
  listConflictingFields,
} from '../../sync';
import { useConfirm } from '../ConfirmationDialog';
import { useAuthorName } from './useAuthorName';

interface DocumentEdit<Document> {
  /** The document as it was when editing began. */
  original: Document;
  /** Saves the fields in which `edited` differs from `original`. Resolves to false if it did not. */
  saveDocument: (edited: Document) => Promise<boolean>;
}

/** `describeField` words a field that somebody else has changed meanwhile; null ignores it. */
export function useDocumentEdit<Document extends AnyDocument>(
  current: Document,
  describeField: (
    document: Document,
    path: string,
  ) => { label: string; text: string } | null,
): DocumentEdit<Document> {
  const { t } = useTranslation(['objects', 'common']);
  const [original] = useState(current);
  const commit = useCommit();
  const confirm = useConfirm();
  const getAuthorName = useAuthorName(current.companyId);

  async function confirmOverwrite(edited: Document): Promise<boolean> {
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

  async function saveDocument(edited: Document): Promise<boolean> {
    if (listChangedFields(original, edited).length === 0) return true;
    if (!(await confirmOverwrite(edited))) return false;
    const result = await commit([createFieldUpdate(original, edited)], {
      successMessage: t('common:saved'),
    });
    return result.ok;
  }

  return { original, saveDocument };
}
