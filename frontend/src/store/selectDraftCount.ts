import { hasUnsavedDrawing } from './drawingSlice';
import type { RootState } from './rootReducer';

/** Counts the unfinished work in `USER_SLICES`, which a sign-out must not erase. */
export function selectDraftCount(state: RootState): number {
  return state.drawing.drafts.filter(hasUnsavedDrawing).length;
}
