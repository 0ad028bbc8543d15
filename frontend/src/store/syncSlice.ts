import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_SYNC_STATUS, type SyncStatus } from '../sync';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_SYNC_STATUS,
  reducers: {
    syncStatusChanged: (_state, { payload }: PayloadAction<SyncStatus>) =>
      payload,
  },
  selectors: {
    selectSyncStatus: (state) => state,
    selectIsOffline: ({ kind }) => kind === 'offline',
  },
});

export const { syncStatusChanged } = syncSlice.actions;
export const { selectIsOffline, selectSyncStatus } = syncSlice.selectors;
