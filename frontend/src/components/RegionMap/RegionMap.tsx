import type { MapViewport, Position, Region } from '@standbook/domain';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useServices,
  type LocationFix,
  type MapHandle,
  type MapScene,
  type MapViewProps,
} from '../../platform';
import {
  filtersCleared,
  selectLayerSettings,
  selectIsOffline,
  useAppDispatch,
  useAppSelector,
  useVisibleWmsLayers,
  useWorkspace,
} from '../../store';
import { useStyles, useTheme } from '../../theme';
import { MapLegend } from '../MapLegend';
import {
  buildLocationScene,
  CLUSTER_ID_PREFIX,
  mergeScenes,
  type LegendEntry,
} from '../mapStyle';
import { ScaleBar } from '../ScaleBar';
import { useWmsScene, WmsMapNotices } from '../Wms';
import { updateLoadedArea, type LoadedArea } from './loadedArea';
import { MapChip } from './MapChip';
import { createStyles } from './RegionMap.styles';
import { useBaseMap } from './useBaseMap';
import { useRegionCamera } from './useRegionCamera';
import { useRegionScene, type RegionSceneOptions } from './useRegionScene';

const CLUSTER_ZOOM_STEP = 2;
/** From here on, the members of a cluster are within the tap tolerance of each other. */
const MAX_CLUSTER_ZOOM = 19;

type ForwardedProps = Pick<
  MapViewProps,
  'ref' | 'padding' | 'onPress' | 'onViewportChange' | 'onViewportSettle'
>;

interface RegionMapProps extends RegionSceneOptions, ForwardedProps {
  /** Drawn with the region's objects, which use a `zIndex` below 1000. */
  overlay?: MapScene;
  location?: LocationFix | null;
  onLegendChange?: (legend: LegendEntry[]) => void;
  /** Chips to stack above the scale bar. */
  children?: ReactNode;
}

function LoadedRegionMap({
  ref,
  region,
  padding,
  overlay,
  location,
  onPress,
  onViewportChange,
  onViewportSettle,
  onLegendChange,
  children,
  ...sceneOptions
}: RegionMapProps & { region: Region }): ReactElement {
  const { t } = useTranslation('map');
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const { MapView } = useServices();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [area, setArea] = useState<LoadedArea | null>(null);
  const layers = useAppSelector(selectLayerSettings);
  const isOffline = useAppSelector(selectIsOffline);
  const { baseMap, handleBaseMapLoad } = useBaseMap(layers.baseMap, isOffline);
  const camera = useRegionCamera({
    region,
    mapRef,
    padding,
    position: location?.position,
    isFocused,
  });
  const content = useRegionScene(
    isFocused ? area : null,
    baseMap,
    sceneOptions,
  );
  const wmsLayers = useVisibleWmsLayers();
  const wmsScene = useWmsScene(wmsLayers);
  const scene = useMemo(
    () =>
      mergeScenes([
        wmsScene,
        content.scene,
        location ? buildLocationScene(location, theme) : {},
        overlay ?? {},
      ]),
    [wmsScene, content.scene, location, theme, overlay],
  );

  useEffect(() => {
    onLegendChange?.(content.legend);
  }, [content.legend, onLegendChange]);

  useImperativeHandle(ref, () => ({
    animateTo(center, zoom) {
      camera.markCameraChosen();
      mapRef.current?.animateTo(center, zoom);
    },
    fitBounds(bounds) {
      camera.markCameraChosen();
      mapRef.current?.fitBounds(bounds);
    },
    takeSnapshot: () =>
      mapRef.current?.takeSnapshot() ??
      Promise.reject(new Error('The map is not mounted.')),
  }));

  function handlePress(position: Position, markerId?: string): void {
    if (
      markerId?.startsWith(CLUSTER_ID_PREFIX) &&
      viewport &&
      viewport.zoom < MAX_CLUSTER_ZOOM
    ) {
      mapRef.current?.animateTo(position, viewport.zoom + CLUSTER_ZOOM_STEP);
    } else {
      onPress?.(position, markerId);
    }
  }

  function handleViewportSettle(nextViewport: MapViewport): void {
    setViewport(nextViewport);
    setArea((current) => updateLoadedArea(current, nextViewport, padding));
    camera.saveCamera(nextViewport);
    onViewportSettle?.(nextViewport);
  }

  const standLegend = content.legend.filter(({ kind }) => kind !== 'type');
  const hasLegend =
    standLegend.length > 0 &&
    !sceneOptions.isDimmed &&
    !sceneOptions.selectedIds?.length;

  return (
    <View style={StyleSheet.absoluteFill}>
      {isFocused && baseMap === 'satellite' && <StatusBar style="light" />}
      <MapView
        ref={mapRef}
        {...scene}
        accessibilityLabel={t('mapLabel', { region: region.name })}
        baseMap={baseMap}
        colorScheme={theme.scheme}
        backgroundColor={theme.map.background}
        initialCamera={camera.initialCamera}
        padding={padding}
        onPress={handlePress}
        onViewportChange={(nextViewport, isGesture) => {
          if (isGesture) camera.markCameraChosen();
          onViewportChange?.(nextViewport, isGesture);
        }}
        onViewportSettle={handleViewportSettle}
        onBaseMapLoad={handleBaseMapLoad}
      />
      <View style={[styles.corner, { bottom: padding.bottom }]}>
        {hasLegend && (
          <View style={styles.legend}>
            <MapLegend entries={standLegend} layout="column" />
          </View>
        )}
        {content.isError && (
          <MapChip
            icon="refresh"
            label={t('notice.loadFailed')}
            onPress={content.refetch}
          />
        )}
        {content.isFilteredOut && (
          <MapChip
            icon="funnel-outline"
            label={t('notice.filteredOut')}
            onPress={() => dispatch(filtersCleared())}
          />
        )}
        {content.isDetailHidden && (
          <MapChip
            icon="mci:magnify-plus-outline"
            label={t('notice.detailHidden')}
          />
        )}
        {baseMap !== layers.baseMap && !sceneOptions.isDimmed && (
          <MapChip
            icon="cloud-offline-outline"
            label={t('notice.plainFallback')}
          />
        )}
        {children}
        {viewport && <WmsMapNotices layers={wmsLayers} zoom={viewport.zoom} />}
        {viewport && <ScaleBar metersPerPoint={viewport.metersPerPoint} />}
      </View>
    </View>
  );
}

/** The current region's objects with the user's layer settings and camera. It fills its parent. */
export function RegionMap(props: RegionMapProps): ReactElement | null {
  const { region } = useWorkspace();
  return region ? (
    <LoadedRegionMap key={region.id} region={region} {...props} />
  ) : null;
}
