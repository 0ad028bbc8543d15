import {
  OPEN_WORKFLOW_STATUSES,
  type WorkflowStatus,
  type WorkflowType,
} from '@standbook/domain';

/** An empty list filters nothing out. */
export interface ListFilters {
  isMine: boolean;
  statuses: readonly WorkflowStatus[];
  types: readonly WorkflowType[];
  /** User ids. */
  createdBy: readonly string[];
}

export const NO_LIST_FILTERS: ListFilters = {
  isMine: false,
  statuses: [],
  types: [],
  createdBy: [],
};

export const INITIAL_LIST_FILTERS: ListFilters = {
  ...NO_LIST_FILTERS,
  statuses: OPEN_WORKFLOW_STATUSES,
};

export function isOpenFilter(statuses: readonly WorkflowStatus[]): boolean {
  return (
    statuses.length === OPEN_WORKFLOW_STATUSES.length &&
    OPEN_WORKFLOW_STATUSES.every((status) => statuses.includes(status))
  );
}
