import type { Workflow } from '@standbook/domain';
import type { ReactElement } from 'react';

import { WorkflowForm } from '../components/WorkflowForm';
import { WorkflowLoader } from '../components/WorkflowLoader';
import { useUpdateWorkflow } from '../hooks/useSaveWorkflow';
import { getFormValues } from '../lib/workflowForm';

function WorkflowEditor({ workflow }: { workflow: Workflow }): ReactElement {
  const updateWorkflow = useUpdateWorkflow(workflow);

  return (
    <WorkflowForm
      isNew={false}
      regionId={workflow.regionId}
      initialValues={getFormValues(workflow)}
      onSave={updateWorkflow}
    />
  );
}

export function WorkflowEditScreen(): ReactElement {
  return (
    <WorkflowLoader action="u">
      {(workflow) => <WorkflowEditor workflow={workflow} />}
    </WorkflowLoader>
  );
}
