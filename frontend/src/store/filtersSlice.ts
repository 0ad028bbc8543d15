import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { ObjectType, WorkflowStatus } from '@standbook/domain';

import type { ObjectStatus } from '../database';
import { workspaceSelected } from './workspaceSlice';

/** Shared by the map and the table. An empty list filters nothing out. */
export interface ObjectFilters {
  types: ObjectType[];
  /** User ids. */
  createdBy: string[];
  status: ObjectStatus;
  workflowStatuses: WorkflowStatus[];
}

export const NO_FILTERS: ObjectFilters = {
  types: [],
  createdBy: [],
  status: 'active',
  workflowStatuses: [],
};

export const filtersSlice = createSlice({
  name: 'filters',
  initialState: NO_FILTERS,
  reducers: {
    filtersChanged: (
      state,
      { payload }: PayloadAction<Partial<ObjectFilters>>,
    ) => ({
      ...state,
      ...payload,
    }),
    filtersCleared: () => NO_FILTERS,
  },
  extraReducers: (builder) => {
    // Another company has other members.
    builder.addCase(workspaceSelected, (state) => {
      if (state.createdBy.length > 0) state.createdBy = [];
    });
  },
  selectors: { selectObjectFilters: (state) => state },
});

export const { filtersChanged, filtersCleared } = filtersSlice.actions;
export const { selectObjectFilters } = filtersSlice.selectors;

/** Only the table lists deleted objects; meanwhile the map shows the active ones. */
export const selectMapFilters = createSelector(
  [selectObjectFilters],
  (filters): ObjectFilters =>
    filters.status === 'deleted'
      ? { ...filters, status: 'active' }
      : { ...filters },
);

export function countActiveFilters(filters: ObjectFilters): number {
  return [
    filters.types.length > 0,
    filters.createdBy.length > 0,
    filters.status !== 'active' || filters.workflowStatuses.length > 0,
  ].filter(Boolean).length;
}
