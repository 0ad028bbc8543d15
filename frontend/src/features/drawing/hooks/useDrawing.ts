import { getBounds, type GeoObject, type Position } from '@standbook/domain';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import { useLocation, type LocationState } from '../../../components';
import type { MapHandle } from '../../../platform';
import type { DrawingTarget } from '../../../store';
import { addVertex } from '../lib/sketchEdits';
import { buildGeometry } from '../lib/sketchGeometry';
import { isInViewport } from '../lib/sketchHandles';
import { useCrosshair, type CrosshairState } from './useCrosshair';
import { useDraft, type DraftControls } from './useDraft';
import { useGpsInput, type GpsInput } from './useGpsInput';
import { useSaveCheck, type SaveCheck } from './useSaveCheck';
import { useSketchEditor, type SketchEditor } from './useSketchEditor';

/** Close enough to tell the vertices around a position apart. */
const MIN_CENTERING_ZOOM = 16;

export interface Drawing {
  mapRef: RefObject<MapHandle | null>;
  controls: DraftControls;
  crosshair: CrosshairState;
  editor: SketchEditor;
  location: LocationState;
  gps: GpsInput;
  saveCheck: SaveCheck;
  startSave: () => void;
  startSaveAtGpsPosition: () => Promise<void>;
  centerOnGpsPosition: () => Promise<void>;
}

/** Connects the draft with the map's camera, the GPS and the save check. */
export function useDrawing(
  target: DrawingTarget,
  savedObject: GeoObject | null,
): Drawing {
  const mapRef = useRef<MapHandle>(null);
  const controls = useDraft(target, savedObject);
  const { sketch } = controls.draft;
  const crosshair = useCrosshair();
  const editor = useSketchEditor(controls, crosshair.settledViewport);
  const location = useLocation('map');
  const gps = useGpsInput(location, controls.updateSketch, centerMap);
  const saveCheck = useSaveCheck(sketch);
  // Finishing or undoing a hole leaves no path for the walk to extend.
  if (gps.isWalking && sketch.activePathIndex === null) gps.stopTask();

  const showSketch = useEffectEvent(() => {
    const geometry = buildGeometry(sketch);
    if (geometry) mapRef.current?.fitBounds(getBounds(geometry));
  });
  useEffect(() => showSketch(), []);

  function centerMap(position: Position): void {
    crosshair.stopAiming();
    mapRef.current?.animateTo(
      position,
      Math.max(crosshair.settledViewport?.zoom ?? 0, MIN_CENTERING_ZOOM),
    );
  }

  function startSaveAt(position: Position): void {
    const placedSketch = addVertex(sketch, position);
    controls.updateSketch(() => placedSketch);
    saveCheck.checkSketch(placedSketch);
  }

  function startSave(): void {
    gps.stopTask();
    if (
      sketch.kind === 'point' &&
      crosshair.position &&
      !buildGeometry(sketch)
    ) {
      startSaveAt(crosshair.position);
      return;
    }
    const crossing = saveCheck.checkSketch(sketch)?.crossing;
    if (crossing && !isInViewport(crossing, crosshair.settledViewport))
      centerMap(crossing);
  }

  return {
    mapRef,
    controls,
    crosshair,
    editor,
    location,
    gps,
    saveCheck,
    startSave,
    startSaveAtGpsPosition: () =>
      gps.requestPosition((position) => {
        centerMap(position);
        startSaveAt(position);
      }),
    centerOnGpsPosition: async () => {
      if (location.fix) centerMap(location.fix.position);
      else await gps.requestPosition(centerMap);
    },
  };
}
