export { DueWorkflowsBadge } from './DueWorkflowsBadge';
export { NewWorkflowButton } from './NewWorkflowButton';
export { useChangeWorkflowStatus } from './useChangeWorkflowStatus';
export { useStartWorkflow } from './useStartWorkflow';
export { WORKFLOW_ICONS } from './workflowAppearance';
export { WorkflowRow } from './WorkflowRow';
