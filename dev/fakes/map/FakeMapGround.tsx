import {
  getWorldSize,
  toWorldPoint,
  type MapCamera,
  type MapSize,
} from '@standbook/domain';
import type { MapViewProps } from '@standbook/frontend/src/platform';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { fillTileUrl, listTiles } from './tiles';

const PATTERN_SIZE = 180;
const FOREST_FLOOR_COLOR = '#1b2a1c';
const CROWN_COLORS = ['#22361f', '#2b4026', '#16241a', '#33482b', '#1e3324'];

// Multiples of two irrational numbers spread points evenly without a grid.
const CROWNS = Array.from({ length: 900 }, (_, index) => (
  <Circle
    key={index}
    cx={((index * Math.SQRT2 + (index % 7) / 40) % 1) * PATTERN_SIZE}
    cy={((index * index * Math.LN2) % 1) * PATTERN_SIZE}
    r={2.5 + (index % 4)}
    fill={CROWN_COLORS[index % CROWN_COLORS.length]}
  />
));

interface GroundProps {
  camera: MapCamera;
  size: MapSize;
}

function SatelliteGround({ camera, size }: GroundProps): ReactElement {
  const [x, y] = toWorldPoint(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  return (
    <Svg width={size.width} height={size.height}>
      <Defs>
        <Pattern
          id="canopy"
          patternUnits="userSpaceOnUse"
          x={-((x * worldSize) % PATTERN_SIZE)}
          y={-((y * worldSize) % PATTERN_SIZE)}
          width={PATTERN_SIZE}
          height={PATTERN_SIZE}
        >
          {CROWNS}
        </Pattern>
      </Defs>
      <Rect width={size.width} height={size.height} fill={FOREST_FLOOR_COLOR} />
      <Rect width={size.width} height={size.height} fill="url(#canopy)" />
    </Svg>
  );
}

/** A drawn canopy in place of Google's imagery, under real WMS tiles. */
export function FakeMapGround({
  baseMap,
  tileLayers = [],
  camera,
  size,
}: GroundProps & Pick<MapViewProps, 'baseMap' | 'tileLayers'>): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {baseMap === 'satellite' && (
        <SatelliteGround camera={camera} size={size} />
      )}
      {tileLayers.map(({ urlTemplate, opacity }) => (
        <View key={urlTemplate} style={[StyleSheet.absoluteFill, { opacity }]}>
          {listTiles(camera, size).map((tile) => {
            const uri = fillTileUrl(urlTemplate, tile);
            return (
              <Image
                key={uri}
                source={{ uri }}
                style={{ position: 'absolute', ...tile.frame }}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}
