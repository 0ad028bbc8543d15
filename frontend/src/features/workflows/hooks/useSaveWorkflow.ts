import { createWorkflowDrafts, type Workflow } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDocumentEdit } from '../../../components';
import { toCountOptions, useFormat } from '../../../locales';
import { useServices } from '../../../platform';
import { useCommit } from '../../../store';
import type { WorkflowFields } from '../lib/workflowForm';
import { useMemberNames } from './useMemberNames';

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

export function useUpdateWorkflow(current: Workflow): SaveWorkflow {
  const { t } = useTranslation(['workflows', 'terms']);
  const format = useFormat();
  const router = useRouter();
  const { getAssigneeName } = useMemberNames();

  function describeField(
    workflow: Workflow,
    path: string,
  ): { label: string; text: string } | null {
    const fields: Record<string, { label: string; text: string }> = {
      type: {
        label: t('field.type'),
        text: t(`terms:workflowType.${workflow.type}`),
      },
      status: {
        label: t('field.status'),
        text: t(`terms:workflowStatus.${workflow.status}`),
      },
      dueDate: {
        label: t('field.dueDate'),
        text: workflow.dueDate ? format.date(workflow.dueDate) : t('noDueDate'),
      },
      notes: { label: t('field.notes'), text: workflow.notes },
      assigneeId: {
        label: t('field.assignee'),
        text: getAssigneeName(workflow.assigneeId),
      },
      objectIds: {
        label: t('field.targets'),
        text: format.number(workflow.objectIds.length),
      },
    };
    return fields[path] ?? null;
  }
  const { original, saveDocument } = useDocumentEdit(current, describeField);

  return async (fields, onSaved) => {
    const mode = fields.objectIds.length > 1 ? 'collective' : original.mode;
    if (!(await saveDocument({ ...original, ...fields, mode }))) return;
    onSaved();
    if (router.canGoBack()) router.back();
    else router.replace(`/workflows/${original.id}`);
  };
}
