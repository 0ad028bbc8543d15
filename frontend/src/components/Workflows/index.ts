export { DueWorkflowsBadge } from './DueWorkflowsBadge';
export { NewWorkflowButton } from './NewWorkflowButton';
export { useChangeWorkflowStatus } from './useChangeWorkflowStatus';
export { WORKFLOW_ICONS } from './workflowAppearance';
export { WorkflowRow } from './WorkflowRow';
