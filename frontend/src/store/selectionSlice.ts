import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { workspaceSelected } from './workspaceSlice';

interface SelectionState {
  ids: string[];
  /** True when a tap adds or removes an object instead of replacing the selection. */
  isMultiple: boolean;
  /** True until the map has moved its camera to the selection. */
  isFocusPending: boolean;
}

const initialState: SelectionState = {
  ids: [],
  isMultiple: false,
  isFocusPending: false,
};

export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    objectsSelected: (_state, { payload: ids }: PayloadAction<string[]>) => ({
      ids,
      isMultiple: ids.length > 1,
      isFocusPending: false,
    }),
    objectsFocused: (_state, { payload: ids }: PayloadAction<string[]>) => ({
      ids,
      isMultiple: ids.length > 1,
      isFocusPending: true,
    }),
    focusApplied(state) {
      state.isFocusPending = false;
    },
    selectionExtended(state, { payload: ids }: PayloadAction<string[]>) {
      state.ids = [...new Set([...state.ids, ...ids])];
      state.isMultiple = true;
    },
    selectionToggled(state, { payload: id }: PayloadAction<string>) {
      const { ids } = state;
      state.ids = ids.includes(id)
        ? ids.filter((other) => other !== id)
        : [...ids, id];
      state.isMultiple = true;
    },
    selectionCleared: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(workspaceSelected, () => initialState);
  },
  selectors: {
    selectSelectedIds: (state) => state.ids,
    selectIsMultipleSelection: (state) => state.isMultiple,
    selectIsFocusPending: (state) => state.isFocusPending,
  },
});

export const {
  focusApplied,
  objectsFocused,
  objectsSelected,
  selectionCleared,
  selectionExtended,
  selectionToggled,
} = selectionSlice.actions;
export const {
  selectIsFocusPending,
  selectIsMultipleSelection,
  selectSelectedIds,
} = selectionSlice.selectors;
