import {
  measureDistanceM,
  type MapPadding,
  type Position,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { GpsChip, RegionMap } from '../../../components';
import { useFormat } from '../../../locales';
import type { Drawing } from '../hooks/useDrawing';
import { useSketchScene } from '../hooks/useSketchScene';
import { getActivePath } from '../lib/sketchEdits';
import { getVertex } from '../lib/sketchSearch';
import { Crosshair } from './Crosshair';

interface DrawingMapProps {
  drawing: Drawing;
  padding: MapPadding;
}

export function DrawingMap({
  drawing,
  padding,
}: DrawingMapProps): ReactElement {
  const format = useFormat();
  const { mapRef, controls, crosshair, editor, location, gps, saveCheck } =
    drawing;
  const { sketch, selectedAddress } = editor;
  const isPoint = sketch.kind === 'point';
  const crossing = saveCheck.problem?.crossing ?? null;

  const aimedPosition =
    crosshair.position && crosshair.isAiming && !isPoint
      ? editor.snapping.resolvePosition(crosshair.position)
      : null;
  const scene = useSketchScene(editor, aimedPosition, crossing);
  const anchor = selectedAddress
    ? getVertex(sketch, selectedAddress)
    : getActivePath(sketch)?.vertices.at(-1);
  const distanceText =
    aimedPosition && anchor
      ? format.metres(measureDistanceM(anchor, aimedPosition))
      : null;
  const isPointPlaced = isPoint && editor.handles.length > 0;
  // The map may be centred on the crossing, which the crosshair would cover.
  const isShowingCrossing =
    crossing !== null && !selectedAddress && !crosshair.isAiming;
  const hasCrosshair = !gps.isWalking && !isPointPlaced && !isShowingCrossing;

  function handlePress(position: Position): void {
    if (gps.isLocating) gps.stopTask();
    crosshair.stopAiming();
    editor.handleMapPress(position);
  }

  return (
    <>
      <RegionMap
        ref={mapRef}
        padding={padding}
        overlay={scene}
        isDimmed
        hasClusters={isPoint}
        hiddenObjectId={controls.draft.objectId ?? undefined}
        location={location.fix}
        onPress={handlePress}
        onViewportChange={crosshair.handleViewportChange}
        onViewportSettle={crosshair.handleViewportSettle}
      >
        <GpsChip location={location} />
      </RegionMap>
      {hasCrosshair && (
        <Crosshair padding={padding} distanceText={distanceText} />
      )}
    </>
  );
}
