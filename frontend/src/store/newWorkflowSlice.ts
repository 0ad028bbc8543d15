import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface NewWorkflowState {
  /** Null stands for the current region. */
  regionId: string | null;
  /** Too many for a route parameter. */
  targetIds: string[];
}

const initialState: NewWorkflowState = { regionId: null, targetIds: [] };

export const newWorkflowSlice = createSlice({
  name: 'newWorkflow',
  initialState,
  reducers: {
    workflowStarted: (_state, { payload }: PayloadAction<NewWorkflowState>) =>
      payload,
  },
  selectors: { selectNewWorkflow: (state) => state },
});

export const { workflowStarted } = newWorkflowSlice.actions;
export const { selectNewWorkflow } = newWorkflowSlice.selectors;
