import {
  getPaths,
  getPolygons,
  isAreaGeometry,
  type Geometry,
} from '@standbook/domain';
import type { MapScene } from '../../../platform';
import type { Theme } from '../../../theme';
import { applyOpacity } from '../../../theme/colors';

const MAX_MARKER_COUNT = 300;
const FILL_OPACITY = 0.45;

export function buildPreviewScene(
  geometries: Geometry[],
  { map }: Theme,
): MapScene {
  const positions = geometries.flatMap((geometry) =>
    geometry.type === 'Point' ? [geometry.coordinates] : [],
  );
  const markerStride = Math.ceil(positions.length / MAX_MARKER_COUNT);
  const lines = geometries.filter(
    ({ type }) => type === 'LineString' || type === 'MultiLineString',
  );
  const stroke = { strokeColor: map.standOutline, zIndex: 1 };
  return {
    polygons: geometries
      .filter(isAreaGeometry)
      .flatMap(getPolygons)
      .map((rings, index) => ({
        ...stroke,
        id: String(index),
        rings,
        strokeWidth: 1,
        fillColor: applyOpacity(map.selection, FILL_OPACITY),
      })),
    polylines: lines.flatMap(getPaths).map((path, index) => ({
      ...stroke,
      id: String(index),
      path,
      strokeWidth: 2,
    })),
    markers: positions
      .filter((_position, index) => index % markerStride === 0)
      .map((position, index) => ({
        id: String(index),
        position,
        icon: 'vertex',
        zIndex: 1,
      })),
  };
}
