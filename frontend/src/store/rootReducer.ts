import {
  combineSlices,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { drawingSlice } from './drawingSlice';
import { filtersSlice } from './filtersSlice';
import { localApi } from './localApi';
import { mapSlice } from './mapSlice';
import { newWorkflowSlice } from './newWorkflowSlice';
import { preferencesSlice } from './preferencesSlice';
import { selectionSlice } from './selectionSlice';
import { sessionEnded, sessionSlice } from './sessionSlice';
import { supportSlice } from './supportSlice';
import { syncSlice } from './syncSlice';
import { workspaceSlice } from './workspaceSlice';

const reduceSlices = combineSlices(
  drawingSlice,
  filtersSlice,
  localApi,
  mapSlice,
  newWorkflowSlice,
  preferencesSlice,
  selectionSlice,
  sessionSlice,
  supportSlice,
  syncSlice,
  workspaceSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;
export type SliceName = keyof RootState;

export const slicesRestored = createAction<Partial<Record<SliceName, unknown>>>(
  'store/slicesRestored',
);

/** Fields that were added after the state was saved keep their initial values. */
function mergeSavedSlices(
  state: RootState,
  savedSlices: Partial<Record<SliceName, unknown>>,
): RootState {
  const entries = Object.entries(state).map(([name, slice]) => {
    const savedSlice = savedSlices[name as SliceName];
    return [name, savedSlice ? { ...slice, ...savedSlice } : slice];
  });
  return Object.fromEntries(entries) as RootState;
}

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (sessionEnded.match(action)) {
    return reduceSlices({ preferences: state?.preferences }, action);
  }
  const nextState = reduceSlices(state, action);
  return slicesRestored.match(action)
    ? mergeSavedSlices(nextState, action.payload)
    : nextState;
}
