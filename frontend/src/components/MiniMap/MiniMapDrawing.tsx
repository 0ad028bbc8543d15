import {
  isAreaGeometry,
  toSvgPath,
  type Geometry,
  type GeoObject,
  type MapSize,
  type Projection,
} from '@standbook/domain';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { getObjectIcon, useStyles, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { getShapeStyle, type MapStyleContext } from '../mapStyle';
import { createStyles } from './MiniMap.styles';

const DASH_PATTERN = [6, 4];

interface MiniMapDrawingProps {
  objects: GeoObject[];
  previousGeometry?: Geometry;
  neighbours: GeoObject[];
  projection: Projection;
  size: MapSize;
}

interface OutlineProps {
  geometry: Geometry;
  projection: Projection;
  color: string;
  fill?: string;
  fillOpacity?: number;
  isDashed?: boolean;
}

function CasedOutline({
  geometry,
  projection,
  color,
  fill,
  fillOpacity = 0.75,
  isDashed,
}: OutlineProps): ReactElement {
  const { casing } = useTheme().map;
  if (geometry.type === 'Point') {
    const [x, y] = projection.project(geometry.coordinates);
    return (
      <Circle
        cx={x}
        cy={y}
        r={9}
        fill={casing}
        stroke={color}
        strokeWidth={2.5}
        strokeDasharray={[4, 3]}
      />
    );
  }
  const path = toSvgPath(geometry, projection);
  return (
    <G fill="none" strokeLinejoin="round">
      <Path
        d={path}
        fill={fill && isAreaGeometry(geometry) ? fill : 'none'}
        fillOpacity={fillOpacity}
        fillRule="evenodd"
        stroke={casing}
        strokeWidth={5}
      />
      <Path
        d={path}
        stroke={color}
        strokeWidth={2}
        strokeDasharray={isDashed ? DASH_PATTERN : undefined}
      />
    </G>
  );
}

function PointIcon({
  object,
  projection,
}: {
  object: GeoObject;
  projection: Projection;
}): ReactElement | null {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  if (object.geometry.type !== 'Point') return null;

  const kind = 'kind' in object.attrs ? object.attrs.kind : null;
  const [left, top] = projection.project(object.geometry.coordinates);
  return (
    <View
      style={[
        styles.marker,
        { left, top, backgroundColor: theme.objectColors[object.type] },
      ]}
    >
      <Icon
        name={getObjectIcon(object.type, kind)}
        size={19}
        tint={theme.map.onMarker}
      />
    </View>
  );
}

export function MiniMapDrawing({
  objects,
  previousGeometry,
  neighbours,
  projection,
  size,
}: MiniMapDrawingProps): ReactElement {
  const theme = useTheme();
  const context: MapStyleContext = {
    theme,
    isSatellite: false,
    fillOpacity: 0.55,
    standColoring: 'type',
    currentYear: dayjs().year(),
  };
  const selectionStyle = {
    color: theme.map.selectionOutline,
    fill: theme.map.selection,
  };
  // Translucent, so that the stands within a parcel stay visible.
  const parcelStyle = {
    color: theme.objectColors.parcel,
    fill: theme.objectColors.parcel,
    fillOpacity: 0.22,
  };
  const shapes = neighbours
    .filter((neighbour) => neighbour.geometry.type !== 'Point')
    .map((neighbour) => ({ neighbour, ...getShapeStyle(neighbour, context) }))
    .sort((first, second) => first.zIndex - second.zIndex);

  return (
    <>
      <Svg width={size.width} height={size.height}>
        {shapes.map(
          ({ neighbour, fillColor, strokeColor, strokeWidth, isDashed }) => (
            <Path
              key={neighbour.id}
              d={toSvgPath(neighbour.geometry, projection)}
              fill={isAreaGeometry(neighbour.geometry) ? fillColor : 'none'}
              fillRule="evenodd"
              stroke={strokeColor}
              strokeOpacity={0.7}
              strokeWidth={strokeWidth * 0.8}
              strokeLinejoin="round"
              strokeDasharray={isDashed ? DASH_PATTERN : undefined}
            />
          ),
        )}
        {objects.map(
          ({ id, type, geometry }) =>
            geometry.type !== 'Point' && (
              <CasedOutline
                key={id}
                geometry={geometry}
                projection={projection}
                {...(type === 'parcel' ? parcelStyle : selectionStyle)}
              />
            ),
        )}
        {previousGeometry && (
          <CasedOutline
            geometry={previousGeometry}
            projection={projection}
            color={theme.map.invalid}
            isDashed
          />
        )}
      </Svg>
      {objects.map((object) => (
        <PointIcon key={object.id} object={object} projection={projection} />
      ))}
    </>
  );
}
