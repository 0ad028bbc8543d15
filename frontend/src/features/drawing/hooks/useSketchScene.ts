import type { Position } from '@standbook/domain';
import { useMemo } from 'react';

import type { MapScene } from '../../../platform';
import { useTheme } from '../../../theme';
import {
  buildCrossingMarkers,
  buildFillPolygons,
  buildGuideLines,
  buildHandleMarkers,
  buildOutlines,
} from '../lib/sketchScene';
import type { SketchEditor } from './useSketchEditor';

/** The shapes are memoised, because the guide lines change on every frame of a pan. */
export function useSketchScene(
  { sketch, handles, moveVertexTo }: SketchEditor,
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

  return {
    polygons,
    polylines: [
      ...outlines,
      ...buildGuideLines(sketch, aimedPosition, colors.label),
    ],
    markers: [
      ...buildHandleMarkers(
        handles,
        (address, position) => void moveVertexTo(address, position),
      ),
      ...buildCrossingMarkers(crossing),
    ],
  };
}
