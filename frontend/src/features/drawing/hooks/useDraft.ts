import { GEOMETRY_KINDS_BY_TYPE, type GeoObject } from '@standbook/domain';
import { useEffect, useMemo } from 'react';

import {
  drawingDraftChanged,
  drawingDraftCleared,
  emptyDrawingDraftsCleared,
  selectDrawingDraft,
  useAppDispatch,
  useAppSelector,
  type DrawingDraft,
  type DrawingTarget,
  type Sketch,
} from '../../../store';
import { createSketch, createSketchFromGeometry } from '../lib/sketchGeometry';

export interface DraftControls {
  draft: DrawingDraft;
  /** `update` receives the latest sketch, so it is safe in asynchronous callbacks. */
  updateSketch: (update: (sketch: Sketch) => Sketch) => void;
  setName: (name: string) => void;
  clearDraft: () => void;
}

function createDraft(
  target: DrawingTarget,
  savedObject: GeoObject | null,
): DrawingDraft {
  if (savedObject) {
    const sketch = createSketchFromGeometry(savedObject.geometry);
    return { ...target, name: savedObject.name, sketch };
  }
  const kind =
    target.objectType && GEOMETRY_KINDS_BY_TYPE[target.objectType][0];
  return { ...target, name: null, sketch: createSketch(kind ?? 'area') };
}

/** Resumes the stored draft of `target`. A new draft is stored with its first change. */
export function useDraft(
  target: DrawingTarget,
  savedObject: GeoObject | null,
): DraftControls {
  const dispatch = useAppDispatch();
  const storedDraft = useAppSelector((state) =>
    selectDrawingDraft(state, target),
  );
  const initialDraft = useMemo(
    () => createDraft(target, savedObject),
    [target, savedObject],
  );

  useEffect(() => {
    dispatch(emptyDrawingDraftsCleared());
  }, [dispatch]);

  function updateDraft(update: (draft: DrawingDraft) => DrawingDraft): void {
    dispatch((_dispatch, getState) => {
      const draft = selectDrawingDraft(getState(), target) ?? initialDraft;
      const changed = update(draft);
      if (changed.sketch !== draft.sketch || changed.name !== draft.name) {
        dispatch(drawingDraftChanged(changed));
      }
    });
  }

  return {
    draft: storedDraft ?? initialDraft,
    updateSketch: (update) =>
      updateDraft((draft) => ({ ...draft, sketch: update(draft.sketch) })),
    setName: (name) => updateDraft((draft) => ({ ...draft, name })),
    clearDraft: () => dispatch(drawingDraftCleared(target)),
  };
}
