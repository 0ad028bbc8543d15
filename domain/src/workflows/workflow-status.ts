import type { Workflow } from '../documents';
import type { WorkflowStatus } from '../vocabulary';

export const OPEN_WORKFLOW_STATUSES: readonly WorkflowStatus[] = [
  'planned',
  'inProgress',
];

/** The status that one tap leads to; null once the workflow is closed. */
export function getNextStatus(
  status: WorkflowStatus,
): 'inProgress' | 'done' | null {
  if (status === 'planned') return 'inProgress';
  return status === 'inProgress' ? 'done' : null;
}

/** `today` is the ISO date in the user's time zone. */
export function isOverdue(
  { status, dueDate }: Pick<Workflow, 'status' | 'dueDate'>,
  today: string,
): boolean {
  return (
    OPEN_WORKFLOW_STATUSES.includes(status) &&
    dueDate !== null &&
    dueDate < today
  );
}
