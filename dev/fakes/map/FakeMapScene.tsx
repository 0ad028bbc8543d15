import {
  toSvgPath,
  type MapSize,
  type Position,
  type Projection,
} from '@standbook/domain';
import type { MapScene } from '@standbook/frontend/src/platform';
import { MapLabelText } from '@standbook/frontend/src/platform/MapLabelText';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { MAP_ICONS } from './mapIcons.generated';

const LABEL_BOX_SIZE = 200;

interface FakeMapSceneProps extends MapScene {
  projection: Projection;
  size: MapSize;
  metersPerPoint: number;
}

const styles = StyleSheet.create({
  centered: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

function compareZIndex(
  first: { zIndex: number },
  second: { zIndex: number },
): number {
  return first.zIndex - second.zIndex;
}

export function FakeMapScene({
  polygons = [],
  polylines = [],
  circles = [],
  markers = [],
  labels = [],
  projection,
  size,
  metersPerPoint,
}: FakeMapSceneProps): ReactElement {
  const polygonShapes = polygons.map((polygon) => ({
    zIndex: polygon.zIndex,
    element: (
      <Path
        key={`polygon:${polygon.id}`}
        d={toSvgPath(
          { type: 'Polygon', coordinates: polygon.rings },
          projection,
        )}
        fill={polygon.fillColor}
        fillRule="evenodd"
        stroke={polygon.strokeColor}
        strokeWidth={polygon.strokeWidth}
        strokeLinejoin="round"
      />
    ),
  }));
  const lineShapes = polylines.map((polyline) => ({
    zIndex: polyline.zIndex,
    element: (
      <Path
        key={`polyline:${polyline.id}`}
        d={toSvgPath(
          { type: 'LineString', coordinates: polyline.path },
          projection,
        )}
        fill="none"
        stroke={polyline.strokeColor}
        strokeWidth={polyline.strokeWidth}
        strokeLinejoin="round"
        strokeDasharray={polyline.isDashed ? [8, 6] : undefined}
      />
    ),
  }));
  const circleShapes = circles.map(
    ({ id, zIndex, center, radiusM, fillColor }) => {
      const [x, y] = projection.project(center);
      return {
        zIndex,
        element: (
          <Circle
            key={`circle:${id}`}
            cx={x}
            cy={y}
            r={radiusM / metersPerPoint}
            fill={fillColor}
          />
        ),
      };
    },
  );

  function getBoxStyle(position: Position, boxSize: number): ViewStyle {
    const [x, y] = projection.project(position);
    return {
      left: x - boxSize / 2,
      top: y - boxSize / 2,
      width: boxSize,
      height: boxSize,
    };
  }

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={size.width} height={size.height}>
        {[...polygonShapes, ...lineShapes, ...circleShapes]
          .sort(compareZIndex)
          .map((shape) => shape.element)}
      </Svg>
      {labels.map((label) => (
        <View
          key={label.id}
          style={[styles.centered, getBoxStyle(label.position, LABEL_BOX_SIZE)]}
        >
          <MapLabelText label={label} />
        </View>
      ))}
      {[...markers].sort(compareZIndex).map(({ id, icon, position }) => {
        const { source, size: iconSize } = MAP_ICONS[icon];
        return (
          <View
            key={id}
            style={[styles.centered, getBoxStyle(position, iconSize)]}
          >
            <Image
              source={source}
              style={{ width: iconSize, height: iconSize }}
            />
          </View>
        );
      })}
    </View>
  );
}
