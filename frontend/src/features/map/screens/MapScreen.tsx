import type { Region } from '@standbook/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {
  GpsChip,
  RegionMap,
  useLocation,
  useRunAction,
  type LegendEntry,
} from '../../../components';
import { useWorkspace } from '../../../store';
import { useStyles } from '../../../theme';
import { MapControls } from '../components/MapControls';
import { TOP_BAR_HEIGHT } from '../components/MapTopBar.styles';
import type { MapSnapshot } from '../components/Screenshot/ScreenshotCard';
import { ScreenshotPreview } from '../components/Screenshot/ScreenshotPreview';
import { SelectionPanel } from '../components/Selection/SelectionPanel';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMapSelection } from '../hooks/useMapSelection';
import { usePendingFocus } from '../hooks/usePendingFocus';
import { createStyles } from './MapScreen.styles';

function RegionMapScreen({ region }: { region: Region }): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const size = useSafeAreaFrame();
  const runAction = useRunAction();
  const location = useLocation('map');
  const camera = useMapCamera(location.fix);
  const selection = useMapSelection(camera);
  const [panelHeight, setPanelHeight] = useState(0);
  const [legend, setLegend] = useState<LegendEntry[]>([]);
  const [snapshot, setSnapshot] = useState<MapSnapshot | null>(null);
  usePendingFocus(selection, camera, panelHeight > 0);

  const padding = useMemo(
    () => ({
      top: insets.top + TOP_BAR_HEIGHT,
      right: insets.right,
      bottom: Math.max(panelHeight, insets.bottom),
      left: insets.left,
    }),
    [insets, panelHeight],
  );

  async function takeSnapshot(): Promise<void> {
    const viewport = camera.getViewport();
    if (!viewport || !camera.mapRef.current) return;
    const uri = await camera.mapRef.current.takeSnapshot();
    const { metersPerPoint } = viewport;
    setSnapshot({
      uri,
      size,
      padding,
      metersPerPoint,
      legend,
      regionName: region.name,
      takenAt: Date.now(),
    });
  }

  return (
    <View style={styles.screen}>
      <View aria-hidden={snapshot !== null} style={styles.screen}>
        <RegionMap
          ref={camera.mapRef}
          padding={padding}
          location={location.fix}
          selectedIds={selection.totals ? selection.ids : undefined}
          highlightedObject={selection.object}
          onPress={selection.selectAtPosition}
          onViewportChange={camera.handleViewportChange}
          onViewportSettle={camera.handleViewportSettle}
          onLegendChange={setLegend}
        >
          <GpsChip location={location} />
        </RegionMap>
      </View>
      {snapshot ? (
        <ScreenshotPreview
          snapshot={snapshot}
          onClose={() => setSnapshot(null)}
        />
      ) : (
        <MapControls
          region={region}
          camera={camera}
          location={location}
          selection={selection}
          bottomInset={padding.bottom}
          onScreenshot={() => runAction(takeSnapshot)}
        />
      )}
      {selection.isPanelOpen && (
        <SelectionPanel
          selection={selection}
          gpsPosition={location.fix?.position}
          onHeightChange={setPanelHeight}
        />
      )}
    </View>
  );
}

export function MapScreen(): ReactElement | null {
  const { region } = useWorkspace();
  return region ? <RegionMapScreen key={region.id} region={region} /> : null;
}
