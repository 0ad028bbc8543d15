import {
  getGeometryKind,
  getPaths,
  getPolygons,
  isAreaGeometry,
  type GeoObject,
} from '@standbook/domain';

import {
  fitShapes,
  MAP_BUDGET,
  type MapContent,
  type MapShape,
  type PointGroup,
} from '../../database';
import type { LocationFix, MapMarker, MapScene } from '../../platform';
import { CLUSTER_STEPS } from '../../platform/clusterSteps';
import { applyOpacity } from '../../theme/colors';
import type { Theme } from '../../theme/themes';
import {
  getGroundTheme,
  getObjectPointIcon,
  getPointIcon,
  getShapeStyle,
  type MapStyleContext,
  type ShapeStyle,
} from './objectStyle';

export const CLUSTER_ID_PREFIX = 'cluster:';

/** Overlays start at 1000. */
const Z_INDEX = {
  ring: 1,
  point: 2,
  accuracy: 800,
  location: 810,
  highlight: 900,
};
const MIN_SELECTION_OPACITY = 0.5;

export interface ContentSceneOptions {
  selectedIds: ReadonlySet<string>;
  hiddenObjectId?: string;
  hasLabels: boolean;
  hasClusters: boolean;
}

export function mergeScenes(scenes: readonly MapScene[]): Required<MapScene> {
  return {
    tileLayers: scenes.flatMap((scene) => scene.tileLayers ?? []),
    polygons: scenes.flatMap((scene) => scene.polygons ?? []),
    polylines: scenes.flatMap((scene) => scene.polylines ?? []),
    circles: scenes.flatMap((scene) => scene.circles ?? []),
    markers: scenes.flatMap((scene) => scene.markers ?? []),
    labels: scenes.flatMap((scene) => scene.labels ?? []),
  };
}

/** The first part has the id `id`; further parts append their index. */
function buildShapeScene(
  id: string,
  { object, geometry, toleranceDeg }: MapShape,
  { fillColor, isDashed, ...stroke }: ShapeStyle,
): MapScene {
  const getPartId = (index: number): string =>
    index === 0 ? id : `${id}:${index}`;
  if (!isAreaGeometry(geometry)) {
    return {
      polylines: getPaths(geometry).map((path, index) => ({
        ...stroke,
        id: getPartId(index),
        path,
        isDashed,
      })),
    };
  }
  return {
    polygons: getPolygons(geometry).map((rings, index) => ({
      ...stroke,
      id: getPartId(index),
      revision: rings.length > 1 ? `${object.rev}:${toleranceDeg}` : undefined,
      rings,
      fillColor,
    })),
  };
}

function getSelectedStyle(
  { object, geometry }: MapShape,
  context: MapStyleContext,
): ShapeStyle {
  const colors = context.theme.map;
  const style = getShapeStyle(object, context);
  if (!isAreaGeometry(geometry)) {
    return { ...style, strokeColor: colors.selection, strokeWidth: 4 };
  }
  const opacity = Math.max(context.fillOpacity, MIN_SELECTION_OPACITY);
  return {
    ...style,
    fillColor: applyOpacity(colors.selection, opacity),
    strokeWidth: 2,
  };
}

function buildGroupMarker({ points, position }: PointGroup): MapMarker {
  const [point] = points;
  const step = CLUSTER_STEPS.filter((count) => count <= points.length).at(-1);
  return step === undefined
    ? {
        id: point.id,
        icon: getPointIcon(point.type, point.kind),
        position,
        zIndex: Z_INDEX.point,
      }
    : {
        id: CLUSTER_ID_PREFIX + point.id,
        icon: `cluster-${step}`,
        position,
        zIndex: Z_INDEX.point,
      };
}

function buildPointMarkers(
  groups: readonly PointGroup[],
  { selectedIds, hiddenObjectId, hasClusters }: ContentSceneOptions,
): MapMarker[] {
  return groups
    .filter(({ points }) =>
      points.length > 1 ? hasClusters : points[0].id !== hiddenObjectId,
    )
    .flatMap((group) => {
      const marker = buildGroupMarker(group);
      const ring: MapMarker = {
        ...marker,
        id: `${marker.id}:ring`,
        icon: 'selectionRing',
        zIndex: Z_INDEX.ring,
      };
      return group.points.some(({ id }) => selectedIds.has(id))
        ? [ring, marker]
        : [marker];
    });
}

export function buildContentScene(
  content: MapContent,
  context: MapStyleContext,
  options: ContentSceneOptions,
): MapScene {
  const groundTheme = getGroundTheme(context);
  const shapeScenes = content.shapes
    .filter(({ object }) => object.id !== options.hiddenObjectId)
    .map((shape) =>
      buildShapeScene(
        shape.object.id,
        shape,
        options.selectedIds.has(shape.object.id)
          ? getSelectedStyle(shape, context)
          : getShapeStyle(shape.object, context),
      ),
    );
  const labels = (options.hasLabels ? content.labels : []).map(
    ({ objectId, text, position }) => ({
      id: objectId,
      text,
      position,
      color: groundTheme.map.label,
      haloColor: groundTheme.map.labelHalo,
      fontFamily: groundTheme.fonts.bold,
    }),
  );
  return mergeScenes([
    ...shapeScenes,
    { labels, markers: buildPointMarkers(content.pointGroups, options) },
  ]);
}

/** Marks one object above all others, even when it is clustered or filtered out. */
export function buildHighlightScene(
  object: GeoObject,
  zoom: number,
  theme: Theme,
): MapScene {
  const { geometry } = object;
  const zIndex = Z_INDEX.highlight;
  if (geometry.type === 'Point') {
    const position = geometry.coordinates;
    return {
      markers: [
        { id: 'highlight:ring', icon: 'selectionRing', position, zIndex },
        {
          id: 'highlight',
          icon: getObjectPointIcon(object),
          position,
          zIndex: zIndex + 1,
        },
      ],
    };
  }
  const [shape] = fitShapes([object], zoom, {
    shapeCount: MAP_BUDGET.selectionShapeCount / 2,
    vertexCount: MAP_BUDGET.selectionVertexCount / 2,
  });
  if (!shape) return {};
  const { casing, selection, selectionOutline } = theme.map;
  const isLine = getGeometryKind(geometry) === 'line';
  const style = { fillColor: applyOpacity(selection, 0), isDashed: false };
  return mergeScenes([
    buildShapeScene('highlight:casing', shape, {
      ...style,
      strokeColor: isLine ? selectionOutline : casing,
      strokeWidth: 7,
      zIndex,
    }),
    buildShapeScene('highlight', shape, {
      ...style,
      strokeColor: isLine ? selection : selectionOutline,
      strokeWidth: isLine ? 4 : 2.5,
      zIndex: zIndex + 1,
    }),
  ]);
}

export function buildLocationScene(
  { position, accuracyM }: LocationFix,
  theme: Theme,
): MapScene {
  const fillColor = applyOpacity(theme.map.location, 0.2);
  return {
    circles:
      accuracyM === null
        ? []
        : [
            {
              id: 'accuracy',
              center: position,
              radiusM: accuracyM,
              fillColor,
              zIndex: Z_INDEX.accuracy,
            },
          ],
    markers: [
      { id: 'location', icon: 'location', position, zIndex: Z_INDEX.location },
    ],
  };
}
