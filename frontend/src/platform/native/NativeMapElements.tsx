import { arePositionsEqual, TILE_SIZE, type Position } from '@standbook/domain';
import { memo, useRef, type ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import {
  Circle,
  Marker,
  Polygon,
  Polyline,
  WMSTile,
  type MapMarker as MarkerInstance,
} from 'react-native-maps';

import { MapLabelText } from '../MapLabelText';
import type {
  MapElement,
  MapLabel,
  MapMarker,
  MapPolygon,
  MapPolyline,
  MapScene,
} from '../mapView';
import { toLatLng, toPosition } from './mapCoordinates';
import { MAP_ICONS } from './mapIcons.generated';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const DASH_PATTERN = [8, 6];

function countRingVertices(ring: Position[]): number {
  const [first] = ring;
  const last = ring.at(-1);
  const isClosed = first && last && arePositionsEqual(first, last);
  return isClosed ? ring.length - 1 : ring.length;
}

const NativePolygon = memo(function NativePolygon({
  rings,
  fillColor,
  strokeColor,
  strokeWidth,
  zIndex,
}: MapPolygon): ReactElement {
  const [shell = [], ...holes] = rings;
  const sharedProps = { strokeColor, strokeWidth, zIndex, tappable: false };

  // A polygon under 3 vertices can crash iOS.
  if (countRingVertices(shell) < 3) {
    return <Polyline {...sharedProps} coordinates={shell.map(toLatLng)} />;
  }
  return (
    <Polygon
      {...sharedProps}
      coordinates={shell.map(toLatLng)}
      holes={holes
        .filter((hole) => countRingVertices(hole) >= 3)
        .map((hole) => hole.map(toLatLng))}
      fillColor={fillColor}
    />
  );
});

const NativePolyline = memo(function NativePolyline({
  dashScale,
  ...polyline
}: MapPolyline & { dashScale: number | null }): ReactElement {
  return (
    <Polyline
      coordinates={polyline.path.map(toLatLng)}
      strokeColor={polyline.strokeColor}
      strokeWidth={polyline.strokeWidth}
      lineJoin="round"
      // Android turns dashes into dots when the cap is round.
      lineCap="butt"
      lineDashPattern={
        dashScale === null
          ? undefined
          : DASH_PATTERN.map((length) => length * dashScale)
      }
      zIndex={polyline.zIndex}
      tappable={false}
    />
  );
});

const NativeMarker = memo(function NativeMarker(
  marker: MapMarker,
): ReactElement {
  const { source } = MAP_ICONS[marker.icon];
  // Android's marker has no `icon` prop, and on iOS `image` creates a view.
  const imageProps =
    Platform.OS === 'ios' ? { icon: source } : { image: source };
  return (
    <Marker
      {...imageProps}
      identifier={marker.id}
      coordinate={toLatLng(marker.position)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex + 1}
      tracksViewChanges={false}
      draggable={marker.onDragEnd !== undefined}
      onDragEnd={(event) =>
        marker.onDragEnd?.(toPosition(event.nativeEvent.coordinate))
      }
    />
  );
});

const NativeLabel = memo(function NativeLabel(label: MapLabel): ReactElement {
  const markerRef = useRef<MarkerInstance>(null);
  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(label.position)}
      anchor={CENTER_ANCHOR}
      zIndex={0}
      tracksViewChanges={false}
    >
      <View collapsable={false} onLayout={() => markerRef.current?.redraw()}>
        <MapLabelText label={label} />
      </View>
    </Marker>
  );
});

/** iOS drops a shape that React moves, so the order depends on nothing that changes. */
function sortElements<Element extends MapElement>(
  elements: readonly Element[] = [],
): Element[] {
  return [...elements].sort(
    (first, second) =>
      first.zIndex - second.zIndex || (first.id < second.id ? -1 : 1),
  );
}

/** iOS drops a shape whose `zIndex` changes, so such a shape is created anew. */
function getElementKey({ id, zIndex }: MapElement): string {
  return `${id}:${zIndex}`;
}

interface NativeMapElementsProps extends MapScene {
  metersPerPoint: number;
}

export function NativeMapElements({
  tileLayers = [],
  polygons,
  polylines,
  circles,
  markers,
  labels = [],
  metersPerPoint,
}: NativeMapElementsProps): ReactElement {
  // Google's iOS SDK measures dashes in metres, and its Android SDK in pixels.
  const dashScale = Platform.OS === 'ios' ? metersPerPoint : PixelRatio.get();

  return (
    <>
      {tileLayers.map(({ urlTemplate, opacity }, index) => (
        <WMSTile
          key={urlTemplate}
          urlTemplate={urlTemplate}
          opacity={opacity}
          tileSize={TILE_SIZE}
          zIndex={index - tileLayers.length}
        />
      ))}
      {sortElements(polygons).map((polygon) => (
        // iOS compares holes by their count only.
        <NativePolygon
          key={`${getElementKey(polygon)}:${polygon.revision ?? ''}`}
          {...polygon}
        />
      ))}
      {sortElements(polylines).map((polyline) => (
        <NativePolyline
          key={getElementKey(polyline)}
          {...polyline}
          dashScale={polyline.isDashed ? dashScale : null}
        />
      ))}
      {sortElements(circles).map((circle) => (
        <Circle
          key={getElementKey(circle)}
          center={toLatLng(circle.center)}
          radius={circle.radiusM}
          fillColor={circle.fillColor}
          strokeColor={circle.fillColor}
          zIndex={circle.zIndex}
        />
      ))}
      {[...labels]
        .sort((first, second) => (first.id < second.id ? -1 : 1))
        .map((label) => (
          // A marker that tracks no view changes keeps its first rendering.
          <NativeLabel
            key={`${label.id}:${label.text}:${label.color}`}
            {...label}
          />
        ))}
      {sortElements(markers).map((marker) => (
        <NativeMarker key={getElementKey(marker)} {...marker} />
      ))}
    </>
  );
}
