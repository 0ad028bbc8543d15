import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The ids are null until the company's documents are on the device. */
export interface WorkspaceIds {
  companyId: string | null;
  operationId: string | null;
  regionId: string | null;
}

const initialState: WorkspaceIds = {
  companyId: null,
  operationId: null,
  regionId: null,
};

export const workspaceSlice = createSlice({
  name: 'workspace',
  initialState,
  reducers: {
    workspaceSelected: (_state, { payload }: PayloadAction<WorkspaceIds>) =>
      payload,
  },
  selectors: {
    selectCompanyId: (state) => state.companyId,
    selectOperationId: (state) => state.operationId,
    selectRegionId: (state) => state.regionId,
  },
});

export const { workspaceSelected } = workspaceSlice.actions;
export const { selectCompanyId, selectOperationId, selectRegionId } =
  workspaceSlice.selectors;
