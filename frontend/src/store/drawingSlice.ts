import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { GeometryKind, ObjectType, Position } from '@standbook/domain';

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

export interface DrawingDraft {
  /** `null` while measuring. */
  objectType: ObjectType | null;
  /** Set while editing the geometry of a saved object. */
  objectId: string | null;
  /** `null` until the user replaces the suggested name. */
  name: string | null;
  sketch: Sketch;
}

interface DrawingState {
  draftsByRegionId: Partial<Record<string, DrawingDraft>>;
  isSnappingEnabled: boolean;
}

const initialState: DrawingState = {
  draftsByRegionId: {},
  isSnappingEnabled: true,
};

export const drawingSlice = createSlice({
  name: 'drawing',
  initialState,
  reducers: {
    drawingDraftChanged(
      state,
      { payload }: PayloadAction<{ regionId: string; draft: DrawingDraft }>,
    ) {
      state.draftsByRegionId[payload.regionId] = payload.draft;
    },
    drawingDraftCleared(state, { payload: regionId }: PayloadAction<string>) {
      delete state.draftsByRegionId[regionId];
    },
    snappingToggled(state) {
      state.isSnappingEnabled = !state.isSnappingEnabled;
    },
  },
  selectors: {
    selectDrawingDraft: (state, regionId: string) =>
      state.draftsByRegionId[regionId],
    selectIsSnappingEnabled: (state) => state.isSnappingEnabled,
  },
});

export const { drawingDraftChanged, drawingDraftCleared, snappingToggled } =
  drawingSlice.actions;
export const { selectDrawingDraft, selectIsSnappingEnabled } =
  drawingSlice.selectors;

/** Whether discarding `draft` would lose work. */
export function hasUnsavedDrawing(draft: DrawingDraft): boolean {
  return draft.objectType !== null && draft.sketch.undoSteps.length > 0;
}
