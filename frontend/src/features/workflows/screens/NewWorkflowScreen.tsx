import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeniedState, LoadingState, Screen } from '../../../components';
import {
  selectNewWorkflow,
  selectRegionId,
  useAppSelector,
  usePermissions,
} from '../../../store';
import { WorkflowForm } from '../components/WorkflowForm';
import { useCreateWorkflows } from '../hooks/useSaveWorkflow';
import { useFindSuggestedTypeQuery } from '../lib/suggestionApi';
import { getNewFormValues } from '../lib/workflowForm';

export function NewWorkflowScreen(): ReactElement {
  const { t } = useTranslation('workflows');
  const isAllowed = usePermissions().can('workflow', 'c');
  const currentRegionId = useAppSelector(selectRegionId);
  // A second editor, opened from a target's page, replaces the state in the store.
  const [start] = useState(useAppSelector(selectNewWorkflow));
  const regionId = start.regionId ?? currentRegionId ?? '';
  const createWorkflows = useCreateWorkflows(regionId);
  const { data: suggestedType = null, isLoading } = useFindSuggestedTypeQuery(
    start.targetIds,
  );

  if (!isAllowed || isLoading) {
    return (
      <Screen leading="close" title={t('new')}>
        {isAllowed ? <LoadingState /> : <DeniedState />}
      </Screen>
    );
  }
  return (
    <WorkflowForm
      isNew
      regionId={regionId}
      initialValues={getNewFormValues(start.targetIds, suggestedType)}
      onSave={createWorkflows}
    />
  );
}
