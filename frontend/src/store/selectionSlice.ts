import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { workspaceSelected } from './workspaceSlice';

interface SelectionState {
  ids: string[];
  /** True until the map has moved its camera to the selection. */
  isFocusPending: boolean;
}

const initialState: SelectionState = { ids: [], isFocusPending: false };

export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    objectsSelected: (_state, { payload }: PayloadAction<string[]>) => ({
      ids: payload,
      isFocusPending: false,
    }),
    objectsFocused: (_state, { payload }: PayloadAction<string[]>) => ({
      ids: payload,
      isFocusPending: true,
    }),
    focusApplied(state) {
      state.isFocusPending = false;
    },
    selectionToggled: ({ ids }, { payload: id }: PayloadAction<string>) => ({
      ids: ids.includes(id)
        ? ids.filter((other) => other !== id)
        : [...ids, id],
      isFocusPending: false,
    }),
    selectionCleared: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(workspaceSelected, () => initialState);
  },
  selectors: {
    selectSelectedIds: (state) => state.ids,
    selectIsFocusPending: (state) => state.isFocusPending,
  },
});

export const {
  focusApplied,
  objectsFocused,
  objectsSelected,
  selectionCleared,
  selectionToggled,
} = selectionSlice.actions;
export const { selectIsFocusPending, selectSelectedIds } =
  selectionSlice.selectors;
