import { GEOMETRY_KINDS_BY_TYPE, type GeoObject } from '@standbook/domain';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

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
  /** `update` receives the latest draft, so it is safe in asynchronous callbacks. */
  updateDraft: (update: (draft: DrawingDraft) => Partial<DrawingDraft>) => void;
  updateSketch: (update: (sketch: Sketch) => Sketch) => void;
  clearDraft: () => void;
}

function createDraft(
  target: DrawingTarget,
  savedObject: GeoObject | null,
): DrawingDraft {
  const fields = { ...target, details: null, photos: [] };
  if (savedObject) {
    const sketch = createSketchFromGeometry(savedObject.geometry);
    return { ...fields, name: savedObject.name, sketch };
  }
  const kind =
    target.objectType && GEOMETRY_KINDS_BY_TYPE[target.objectType][0];
  return { ...fields, name: null, sketch: createSketch(kind ?? 'area') };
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

  function updateDraft(
    update: (draft: DrawingDraft) => Partial<DrawingDraft>,
  ): void {
    dispatch((_dispatch, getState) => {
      const draft = selectDrawingDraft(getState(), target) ?? initialDraft;
      const changed = { ...draft, ...update(draft) };
      if (!shallowEqual(changed, draft)) {
        dispatch(drawingDraftChanged(changed));
      }
    });
  }

  return {
    draft: storedDraft ?? initialDraft,
    updateDraft,
    updateSketch: (update) =>
      updateDraft(({ sketch }) => ({ sketch: update(sketch) })),
    clearDraft: () => dispatch(drawingDraftCleared(target)),
  };
}
