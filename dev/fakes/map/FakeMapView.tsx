import {
  clampZoom,
  createProjection,
  fitCamera,
  getViewport,
  subtractPadding,
  type MapCamera,
  type MapPadding,
  type MapSize,
  type MapViewport,
  type PlanePoint,
  type Position,
  type Projection,
} from '@standbook/domain';
import {
  useServices,
  type MapMarker,
  type MapViewProps,
} from '@standbook/frontend/src/platform';
import { fromByteArray } from 'base64-js';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FakeMapGround } from './FakeMapGround';
import { FakeMapScene } from './FakeMapScene';
import { MAP_ICONS } from './mapIcons.generated';
import { useMapGestures } from './useMapGestures';

export interface MountedMap {
  props: MapViewProps;
  projection: Projection;
  viewport: MapViewport;
  tapPosition(position: Position): void;
  setCamera(camera: MapCamera): void;
}

export interface MapRegistry {
  mountedMaps: RefObject<MountedMap | null>[];
  isConnected: boolean;
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden', userSelect: 'none' },
});

/** The offset from the middle of the view to the middle of its padded area. */
function getPaddingOffset(padding: MapPadding): PlanePoint {
  return [
    (padding.left - padding.right) / 2,
    (padding.top - padding.bottom) / 2,
  ];
}

function offsetCamera(camera: MapCamera, offset: PlanePoint): MapCamera {
  const projection = createProjection(camera, { width: 0, height: 0 });
  return { center: projection.unproject(offset), zoom: camera.zoom };
}

function toViewCamera(camera: MapCamera, padding: MapPadding): MapCamera {
  const [x, y] = getPaddingOffset(padding);
  return offsetCamera({ ...camera, zoom: clampZoom(camera.zoom) }, [-x, -y]);
}

function findMarkerAt(
  markers: readonly MapMarker[],
  [x, y]: PlanePoint,
  projection: Projection,
): MapMarker | undefined {
  return markers
    .filter((marker) => {
      const [markerX, markerY] = projection.project(marker.position);
      const radius = MAP_ICONS[marker.icon].size / 2;
      return Math.hypot(markerX - x, markerY - y) <= radius;
    })
    .sort((first, second) => first.zIndex - second.zIndex)
    .at(-1);
}

export function FakeMapView({
  registry,
  ref,
  ...props
}: MapViewProps & { registry: MapRegistry }): ReactElement {
  const { padding, baseMap, markers = [] } = props;
  const { viewCapture } = useServices();
  const viewRef = useRef<View>(null);
  const mountedRef = useRef<MountedMap>(null);
  const [size, setSize] = useState<MapSize>(useWindowDimensions());
  // The camera of the whole view, so that a change of padding moves nothing.
  const [view, setView] = useState({
    camera: toViewCamera(props.initialCamera, padding),
    isMoving: false,
  });
  const paddedSize = subtractPadding(size, padding);
  const projection = createProjection(view.camera, size);

  function getPaddedViewport(camera: MapCamera): MapViewport {
    const paddedCamera = offsetCamera(camera, getPaddingOffset(padding));
    return getViewport(paddedCamera, paddedSize);
  }
  const viewport = getPaddedViewport(view.camera);

  function jumpTo(paddedCamera: MapCamera, isGesture: boolean): void {
    const camera = toViewCamera(paddedCamera, padding);
    setView({ camera, isMoving: false });
    props.onViewportChange?.(getPaddedViewport(camera), isGesture);
  }

  function tapPosition(position: Position): void {
    const point = projection.project(position);
    const marker = findMarkerAt(markers, point, projection);
    props.onPress?.(marker?.position ?? position, marker?.id);
  }

  const gestureHandlers = useMapGestures({
    camera: view.camera,
    size,
    onCameraMove(camera) {
      setView({ camera, isMoving: true });
      props.onViewportChange?.(getPaddedViewport(camera), true);
    },
    onCameraStop: () => setView(({ camera }) => ({ camera, isMoving: false })),
    onTap: (point) => tapPosition(projection.unproject(point)),
    findDragHandler: (point) =>
      findMarkerAt(markers, point, projection)?.onDragEnd,
  });

  useImperativeHandle(ref, () => ({
    animateTo: (center, zoom = view.camera.zoom) =>
      jumpTo({ center, zoom }, false),
    fitBounds: (bounds) => jumpTo(fitCamera(bounds, paddedSize), false),
    async takeSnapshot() {
      if (!viewRef.current) throw new Error('The map view is not mounted.');
      const bytes = await viewCapture.capturePng(viewRef.current);
      return `data:image/png;base64,${fromByteArray(bytes)}`;
    },
  }));

  useImperativeHandle(mountedRef, () => ({
    props,
    projection,
    viewport,
    tapPosition,
    setCamera: (camera) => jumpTo(camera, true),
  }));

  useEffect(() => {
    registry.mountedMaps.push(mountedRef);
    return () => {
      registry.mountedMaps.splice(registry.mountedMaps.indexOf(mountedRef), 1);
    };
  }, [registry]);

  const reportSettle = useEffectEvent(() => props.onViewportSettle?.(viewport));
  useEffect(() => {
    if (!view.isMoving) reportSettle();
  }, [view, paddedSize.width, paddedSize.height]);

  const reportBaseMapLoad = useEffectEvent(() => props.onBaseMapLoad?.());
  useEffect(() => {
    if (registry.isConnected && baseMap !== 'plain') reportBaseMapLoad();
  }, [registry, baseMap]);

  return (
    <View
      ref={viewRef}
      testID="map"
      role="img"
      aria-label={props.accessibilityLabel}
      style={[styles.map, { backgroundColor: props.backgroundColor }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that the navigator hides reports a size of zero.
        if (layout.width > 0) setSize(layout);
      }}
    >
      <FakeMapGround {...props} camera={view.camera} size={size} />
      <FakeMapScene
        {...props}
        projection={projection}
        size={size}
        metersPerPoint={viewport.metersPerPoint}
      />
      <View style={StyleSheet.absoluteFill} {...gestureHandlers} />
    </View>
  );
}
