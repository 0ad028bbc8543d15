import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type {
  GeometryKind,
  NewPhoto,
  ObjectType,
  Position,
} from '@standbook/domain';

/** A ring without its closing position, a line, or a single point. */
export interface SketchPath {
  /** A hole belongs to the nearest preceding path that is not a hole. */
  isHole: boolean;
  vertices: Position[];
  /** Running totals over the edges, without the closing edge. */
  lengthM: number;
  signedAreaM2: number;
}

/** Replaces `removed` by `inserted` at `index`; swapping the two reverts it. */
export type SketchEdit = { index: number } & (
  | {
      target: 'vertices';
      pathIndex: number;
      removed: Position[];
      inserted: Position[];
    }
  | { target: 'paths'; removed: SketchPath[]; inserted: SketchPath[] }
);

export interface SketchStep {
  edit: SketchEdit;
  /** The `activePathIndex` to restore when `edit` is applied. */
  activePathIndex: number | null;
}

/** The geometry being drawn, with its undo history. */
export interface Sketch {
  kind: GeometryKind;
  paths: SketchPath[];
  /** The path that new vertices extend; with `null` they split the nearest edge. */
  activePathIndex: number | null;
  undoSteps: SketchStep[];
  redoSteps: SketchStep[];
  /** Vertices whose incoming edge bridges an interruption of a GPS walk. */
  gapEnds: Position[];
}

/** What a drawing is for. There is at most one draft per target. */
export interface DrawingTarget {
  regionId: string;
  /** `null` while measuring. */
  objectType: ObjectType | null;
  /** Set while editing the geometry of a saved object. */
  objectId: string | null;
}

/** What the user has entered in the save sheet, apart from the name. */
export interface ObjectDetails {
  type: ObjectType;
  activeForest: boolean;
  attrs: Record<string, unknown>;
}

export interface DrawingDraft extends DrawingTarget {
  /** `null` until the user replaces the suggested name. */
  name: string | null;
  details: ObjectDetails | null;
  photos: NewPhoto[];
  sketch: Sketch;
}

interface DrawingState {
  /** The most recently changed draft comes first. */
  drafts: DrawingDraft[];
  isSnappingEnabled: boolean;
}

const initialState: DrawingState = { drafts: [], isSnappingEnabled: true };

function isSameTarget(first: DrawingTarget, second: DrawingTarget): boolean {
  return (
    first.regionId === second.regionId &&
    first.objectType === second.objectType &&
    first.objectId === second.objectId
  );
}

/** Whether discarding `draft` would lose work. A measurement is never kept. */
export function hasUnsavedDrawing(draft: DrawingDraft): boolean {
  return (
    draft.objectType !== null &&
    (draft.sketch.undoSteps.length > 0 || draft.photos.length > 0)
  );
}

export const drawingSlice = createSlice({
  name: 'drawing',
  initialState,
  reducers: {
    drawingDraftChanged(state, { payload }: PayloadAction<DrawingDraft>) {
      const others = state.drafts.filter(
        (draft) => !isSameTarget(draft, payload),
      );
      // Immer walks every vertex of a new value unless it is frozen.
      state.drafts = [freeze(payload), ...others];
    },
    drawingDraftCleared(state, { payload }: PayloadAction<DrawingTarget>) {
      state.drafts = state.drafts.filter(
        (draft) => !isSameTarget(draft, payload),
      );
    },
    emptyDrawingDraftsCleared(state) {
      state.drafts = state.drafts.filter(hasUnsavedDrawing);
    },
    snappingToggled(state) {
      state.isSnappingEnabled = !state.isSnappingEnabled;
    },
  },
  selectors: {
    selectDrawingDraft: (state, target: DrawingTarget) =>
      state.drafts.find((draft) => isSameTarget(draft, target)),
    selectLatestUnsavedDrawing: (state, regionId: string | null) =>
      state.drafts.find(
        (draft) => draft.regionId === regionId && hasUnsavedDrawing(draft),
      ),
    selectIsSnappingEnabled: (state) => state.isSnappingEnabled,
  },
});

export const {
  drawingDraftChanged,
  drawingDraftCleared,
  emptyDrawingDraftsCleared,
  snappingToggled,
} = drawingSlice.actions;
export const {
  selectDrawingDraft,
  selectLatestUnsavedDrawing,
  selectIsSnappingEnabled,
} = drawingSlice.selectors;
