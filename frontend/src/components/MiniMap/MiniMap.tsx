import {
  createProjection,
  fitCamera,
  getBounds,
  getViewport,
  mergeBounds,
  type Geometry,
  type GeoObject,
} from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import {
  NO_FILTERS,
  useListObjectsInBoundsQuery,
  useObjectScope,
} from '../../store';
import { useStyles } from '../../theme';
import { Touchable } from '../Touchable';
import { createStyles } from './MiniMap.styles';
import { MiniMapDrawing } from './MiniMapDrawing';

const MAX_NEIGHBOUR_COUNT = 150;
const POINT_ZOOM = 15.5;
const SHAPE_ZOOM = 19;

interface MiniMapProps {
  object: GeoObject;
  /** Drawn dashed, to compare two versions of the object. */
  previousGeometry?: Geometry;
  /** Further objects to highlight and keep in view. */
  companions?: GeoObject[];
  height?: number;
  onPress?: () => unknown;
}

/** An object among its neighbours. It needs no tiles, so it works offline. */
export function MiniMap({
  object,
  previousGeometry,
  companions = [],
  height = 160,
  onPress,
}: MiniMapProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const size = { width, height };
  const objects = [object, ...companions];
  const bounds = objects
    .map(({ geometry }) => getBounds(geometry))
    .reduce(mergeBounds, getBounds(previousGeometry ?? object.geometry));
  const isSinglePoint =
    object.geometry.type === 'Point' &&
    !previousGeometry &&
    companions.length === 0;
  const camera = fitCamera(
    bounds,
    size,
    isSinglePoint ? POINT_ZOOM : SHAPE_ZOOM,
  );
  const scope = useObjectScope(NO_FILTERS);
  const { data: nearbyObjects = [] } = useListObjectsInBoundsQuery({
    scope: { ...scope, regionId: object.regionId },
    bounds: getViewport(camera, size).bounds,
    limit: MAX_NEIGHBOUR_COUNT,
  });

  const frameProps = {
    'aria-label': t('miniMapLabel', { name: object.name }),
    style: [styles.frame, { height }],
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (layout.width > 0) setWidth(layout.width);
    },
    children: (
      <MiniMapDrawing
        objects={objects}
        previousGeometry={previousGeometry}
        neighbours={nearbyObjects.filter(
          ({ id }) => !objects.some((other) => other.id === id),
        )}
        projection={createProjection(camera, size)}
        size={size}
      />
    ),
  };
  return onPress ? (
    <Touchable {...frameProps} onPress={() => onPress()} />
  ) : (
    <View {...frameProps} accessible role="img" />
  );
}
