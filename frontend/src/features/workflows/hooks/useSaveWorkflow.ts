import { createWorkflowDrafts, type Workflow } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuthorName, useConfirm } from '../../../components';
import { toCountOptions, useFormat } from '../../../locales';
import { useServices } from '../../../platform';
import { useCommit } from '../../../store';
import {
  createFieldUpdate,
  listChangedFields,
  listConflictingFields,
} from '../../../sync';
import type { WorkflowFields } from '../lib/workflowForm';

/** Calls `onSaved` before it navigates away. A failure shows a toast and stays. */
export type SaveWorkflow = (
  fields: WorkflowFields,
  onSaved: () => void,
) => Promise<void>;

export function useCreateWorkflows(regionId: string): SaveWorkflow {
  const { t } = useTranslation('workflows');
  const format = useFormat();
  const router = useRouter();
  const commit = useCommit();
  const { crypto } = useServices();

  return async (fields, onSaved) => {
    const drafts = createWorkflowDrafts({ ...fields, regionId }, () =>
      crypto.createUuid(),
    );
    const result = await commit(drafts, {
      successMessage: t('form.created', toCountOptions(format, drafts.length)),
      canUndo: drafts.length > 1,
    });
    if (!result.ok) return;
    onSaved();
    const [firstDraft] = drafts;
    if (firstDraft && drafts.length === 1)
      router.replace(`/workflows/${firstDraft.id}`);
    else router.dismissTo('/workflows');
  };
}

/** Writes only the edited fields, so that a colleague's change to another field survives. */
export function useUpdateWorkflow(current: Workflow): SaveWorkflow {
  const { t } = useTranslation(['workflows', 'objects', 'common']);
  const router = useRouter();
  const commit = useCommit();
  const confirm = useConfirm();
  const getAuthorName = useAuthorName(current.companyId);
  const [original] = useState(current);

  async function confirmOverwrite(edited: Workflow): Promise<boolean> {
    if (listConflictingFields(original, edited, current).length === 0)
      return true;
    return confirm({
      title: t('objects:form.conflictTitle'),
      message: t('form.conflictMessage', {
        author: getAuthorName(current.updatedBy),
      }),
      confirmLabel: t('objects:form.conflictConfirm'),
      cancelLabel: t('common:unsavedChanges.keepEditing'),
    });
  }

  async function saveEdit(edited: Workflow): Promise<boolean> {
    if (listChangedFields(original, edited).length === 0) return true;
    if (!(await confirmOverwrite(edited))) return false;
    const result = await commit([createFieldUpdate(original, edited)], {
      successMessage: t('common:saved'),
    });
    return result.ok;
  }

  return async (fields, onSaved) => {
    const mode = fields.objectIds.length > 1 ? 'collective' : original.mode;
    if (!(await saveEdit({ ...original, ...fields, mode }))) return;
    onSaved();
    if (router.canGoBack()) router.back();
    else router.replace(`/workflows/${original.id}`);
  };
}
