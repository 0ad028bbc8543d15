import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeniedState, Screen } from '../../../components';
import {
  selectNewWorkflow,
  selectRegionId,
  useAppSelector,
  usePermissions,
} from '../../../store';
import { WorkflowForm } from '../components/WorkflowForm';
import { useCreateWorkflows } from '../hooks/useSaveWorkflow';
import { getNewFormValues } from '../lib/workflowForm';

export function NewWorkflowScreen(): ReactElement {
  const { t } = useTranslation('workflows');
  const { can } = usePermissions();
  const currentRegionId = useAppSelector(selectRegionId);
  // A second editor, opened from a target's page, replaces the state in the store.
  const [start] = useState(useAppSelector(selectNewWorkflow));
  const regionId = start.regionId ?? currentRegionId ?? '';
  const createWorkflows = useCreateWorkflows(regionId);

  if (!can('workflow', 'c')) {
    return (
      <Screen title={t('new')}>
        <DeniedState />
      </Screen>
    );
  }
  return (
    <WorkflowForm
      isNew
      regionId={regionId}
      initialValues={getNewFormValues(start.targetIds)}
      onSave={createWorkflows}
    />
  );
}
