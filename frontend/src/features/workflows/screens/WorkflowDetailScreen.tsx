import type { ReactElement } from 'react';

import { WorkflowDetail } from '../components/WorkflowDetail';
import { WorkflowLoader } from '../components/WorkflowLoader';

export function WorkflowDetailScreen(): ReactElement {
  return (
    <WorkflowLoader action="r">
      {(workflow) => <WorkflowDetail workflow={workflow} />}
    </WorkflowLoader>
  );
}
