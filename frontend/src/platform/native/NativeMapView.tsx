import {
  fitCamera,
  getMetersPerPoint,
  getViewportOfBounds,
  MAX_ZOOM,
  MIN_ZOOM,
  subtractPadding,
  type Bounds,
  type MapSize,
  type Position,
} from '@standbook/domain';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, {
  PROVIDER_GOOGLE,
  type Camera,
  type MapType,
} from 'react-native-maps';

import type { BaseMap, MapViewProps } from '../mapView';
import { useServices } from '../ServicesContext';
import { getRegionBounds, toLatLng, toPosition } from './mapCoordinates';
import { NativeMapElements } from './NativeMapElements';

const MAP_TYPES: Record<BaseMap, MapType> = {
  road: 'standard',
  satellite: 'satellite',
  plain: 'none',
};
const ANIMATION_DURATION_MS = 350;

type CameraTarget = { center: Position; zoom?: number } | { bounds: Bounds };

function toNativeCamera(target: CameraTarget, size: MapSize): Camera {
  const { center, zoom } =
    'bounds' in target ? fitCamera(target.bounds, size) : target;
  return {
    center: toLatLng(center),
    heading: 0,
    pitch: 0,
    ...(zoom === undefined ? {} : { zoom }),
  };
}

export function NativeMapView({
  ref,
  accessibilityLabel,
  baseMap,
  colorScheme,
  backgroundColor,
  initialCamera,
  padding,
  onPress,
  onViewportChange,
  onViewportSettle,
  onBaseMapLoad,
  ...scene
}: MapViewProps): ReactElement {
  const { crashReporter } = useServices();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [size, setSize] = useState<MapSize>(useWindowDimensions());
  const [metersPerPoint, setMetersPerPoint] = useState(() =>
    getMetersPerPoint(initialCamera.center[1], initialCamera.zoom),
  );
  // The initial camera is applied again once the padding is, to centre it there.
  const pendingTargetRef = useRef<CameraTarget | null>(initialCamera);
  const paddedSize = subtractPadding(size, padding);

  function moveCamera(target: CameraTarget): void {
    if (!isReady) {
      pendingTargetRef.current = target;
      return;
    }
    mapRef.current?.animateCamera(toNativeCamera(target, paddedSize), {
      duration: ANIMATION_DURATION_MS,
    });
  }

  function reportSettledBounds(bounds: Bounds): void {
    const viewport = getViewportOfBounds(bounds, paddedSize.width);
    setMetersPerPoint(viewport.metersPerPoint);
    onViewportSettle?.(viewport);
  }

  const synchronizeCamera = useEffectEvent(async () => {
    const map = mapRef.current;
    if (!map) return;
    if (pendingTargetRef.current) {
      map.setCamera(toNativeCamera(pendingTargetRef.current, paddedSize));
      pendingTargetRef.current = null;
    }
    const { southWest, northEast } = await map.getMapBoundaries();
    reportSettledBounds([...toPosition(southWest), ...toPosition(northEast)]);
  });

  useEffect(() => {
    if (!isReady) return;
    synchronizeCamera().catch(crashReporter.reportError);
  }, [isReady, paddedSize.width, paddedSize.height, crashReporter]);

  useImperativeHandle(ref, () => ({
    animateTo: (center, zoom) => moveCamera({ center, zoom }),
    fitBounds: (bounds) => moveCamera({ bounds }),
    async takeSnapshot() {
      if (!isReady || !mapRef.current) {
        throw new Error('takeSnapshot was called before onMapReady.');
      }
      const base64 = await mapRef.current.takeSnapshot({
        format: 'png',
        result: 'base64',
      });
      return `data:image/png;base64,${base64}`;
    },
  }));

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      mapType={MAP_TYPES[baseMap]}
      userInterfaceStyle={colorScheme}
      loadingBackgroundColor={backgroundColor}
      initialCamera={toNativeCamera(initialCamera, paddedSize)}
      mapPadding={isReady ? padding : undefined}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onBaseMapLoad}
      onPress={({ nativeEvent }) => {
        // A marker's press event also bubbles up to the map.
        if (nativeEvent.action === 'marker-press') return;
        onPress?.(toPosition(nativeEvent.coordinate));
      }}
      onMarkerPress={({ nativeEvent }) =>
        onPress?.(
          toPosition(nativeEvent.coordinate),
          scene.markers?.find(({ id }) => id === nativeEvent.id)?.id,
        )
      }
      onPoiClick={({ nativeEvent }) =>
        onPress?.(toPosition(nativeEvent.coordinate))
      }
      onRegionChange={(region, { isGesture = false }) =>
        onViewportChange?.(
          getViewportOfBounds(getRegionBounds(region), paddedSize.width),
          isGesture,
        )
      }
      onRegionChangeComplete={(region) =>
        reportSettledBounds(getRegionBounds(region))
      }
    >
      {isReady && (
        <NativeMapElements {...scene} metersPerPoint={metersPerPoint} />
      )}
    </MapView>
  );
}
