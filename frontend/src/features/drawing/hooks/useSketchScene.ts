import type { Position } from '@standbook/domain';
import { useMemo } from 'react';

import type { MapScene } from '../../../platform';
import { useTheme } from '../../../theme';
import {
  buildCrossingMarkers,
  buildFillPolygons,
  buildGuideFills,
  buildGuideLines,
  buildHandleMarkers,
  buildOutlines,
  getDrawingGuide,
  getMoveGuide,
} from '../lib/sketchScene';
import type { SketchEditor } from './useSketchEditor';

/** The shapes are memoised, because the guide lines change on every frame of a pan. */
export function useSketchScene(
  { sketch, handles, selectedAddress, moveVertexTo }: SketchEditor,
  aimedPosition: Position | null,
  crossing: Position | null,
): MapScene {
  const { map: colors } = useTheme();
  const polygons = useMemo(
    () => buildFillPolygons(sketch, colors),
    [sketch, colors],
  );
  const outlines = useMemo(
    () => buildOutlines(sketch, colors),
    [sketch, colors],
  );
  const guide =
    selectedAddress && aimedPosition
      ? getMoveGuide(sketch, selectedAddress, aimedPosition)
      : getDrawingGuide(sketch, aimedPosition);

  return {
    polygons:
      sketch.kind === 'area'
        ? [...polygons, ...buildGuideFills(guide, colors)]
        : polygons,
    polylines: [...outlines, ...buildGuideLines(guide, colors.label)],
    markers: [
      ...buildHandleMarkers(handles, moveVertexTo),
      ...buildCrossingMarkers(crossing),
    ],
  };
}
