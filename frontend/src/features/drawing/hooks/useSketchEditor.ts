import type { MapViewport, Position } from '@standbook/domain';
import { useMemo, useState } from 'react';

import { useServices } from '../../../platform';
import type { Sketch } from '../../../store';
import { addVertex, insertVertex, moveVertex } from '../lib/sketchEdits';
import {
  findTappedHandle,
  listHandles,
  type SketchHandle,
} from '../lib/sketchHandles';
import { getVertex, type VertexAddress } from '../lib/sketchSearch';
import type { DraftControls } from './useDraft';
import { useSnapping, type Snapping } from './useSnapping';

export interface SketchEditor {
  sketch: Sketch;
  handles: SketchHandle[];
  selectedAddress: VertexAddress | null;
  snapping: Snapping;
  /** Applies `edit` and clears the selection, whose address it may invalidate. */
  editSketch: (edit: (sketch: Sketch) => Sketch) => void;
  handleMapPress: (position: Position) => void;
  addVertexAt: (position: Position) => void;
  moveVertexTo: (address: VertexAddress, position: Position) => void;
  clearSelection: () => void;
}

const POINT_ADDRESS: VertexAddress = { pathIndex: 0, vertexIndex: 0 };

/** Turns taps, drags and crosshair presses into edits of the sketch. */
export function useSketchEditor(
  { draft, updateSketch }: DraftControls,
  viewport: MapViewport | null,
): SketchEditor {
  const { sketch } = draft;
  const { haptics } = useServices();
  // A point object keeps its position; only outlines and lines snap to neighbours.
  const snapping = useSnapping(
    sketch.kind === 'point' ? null : viewport,
    draft.objectId,
  );
  const [selection, setSelection] = useState<VertexAddress | null>(null);
  const selectedAddress =
    selection && getVertex(sketch, selection) ? selection : null;
  const metersPerPoint = viewport?.metersPerPoint ?? 0;

  const handles = useMemo(() => {
    // A point is shown as selected, which makes it draggable.
    const address = sketch.kind === 'point' ? POINT_ADDRESS : selectedAddress;
    return viewport ? listHandles(sketch, viewport, address) : [];
  }, [sketch, viewport, selectedAddress]);

  function editSketch(edit: (sketch: Sketch) => Sketch): void {
    setSelection(null);
    updateSketch(edit);
  }

  function placeVertex(
    position: Position,
    edit: (sketch: Sketch, position: Position) => Sketch,
  ): void {
    haptics.playFeedback('tap');
    const target = snapping.resolvePosition(position);
    editSketch((current) => edit(current, target));
  }

  function handleMapPress(position: Position): void {
    const handle =
      sketch.kind === 'point'
        ? undefined
        : findTappedHandle(handles, position, metersPerPoint);
    if (handle) {
      pressHandle(handle);
    } else if (selectedAddress && sketch.activePathIndex === null) {
      moveVertexTo(selectedAddress, position);
    } else {
      // A selection does not interrupt drawing, as a vertex is easily touched by accident.
      placeVertex(position, addVertex);
    }
  }

  function pressHandle({ kind, address, position }: SketchHandle): void {
    if (kind === 'midpoint') {
      updateSketch((current) => insertVertex(current, address, position));
    }
    setSelection(kind === 'selectedVertex' ? null : address);
  }

  function moveVertexTo(address: VertexAddress, position: Position): void {
    placeVertex(position, (current, target) =>
      moveVertex(current, address, target),
    );
  }

  return {
    sketch,
    handles,
    selectedAddress,
    snapping,
    editSketch,
    handleMapPress,
    addVertexAt: (position) => placeVertex(position, addVertex),
    moveVertexTo,
    clearSelection: () => setSelection(null),
  };
}
