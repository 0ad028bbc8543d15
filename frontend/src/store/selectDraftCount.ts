import { hasUnsavedDrawing } from './drawingSlice';
import type { RootState } from './rootReducer';
import { selectHasSupportDraft } from './supportSlice';

/** Counts the unfinished work in `USER_SLICES`, which a sign-out must not erase. */
export function selectDraftCount(state: RootState): number {
  const supportDraftCount = selectHasSupportDraft(state) ? 1 : 0;
  return (
    state.drawing.drafts.filter(hasUnsavedDrawing).length + supportDraftCount
  );
}
