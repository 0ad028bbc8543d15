import type { Region } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Icon,
  LayersButton,
  MapButton,
  UnfinishedDrawingBanner,
  useRunAction,
  type LocationState,
} from '../../../components';
import { useStyles } from '../../../theme';
import { useLocateAction } from '../hooks/useLocateAction';
import type { MapCameraControls } from '../hooks/useMapCamera';
import type { MapSelection } from '../hooks/useMapSelection';
import { AddButton } from './AddButton';
import { DownloadBanner } from './DownloadBanner';
import { EmptyRegionPrompt } from './EmptyRegionPrompt';
import { FilterButton } from './FilterButton';
import { MapBanner } from './MapBanner';
import { createStyles } from './MapControls.styles';
import { MapTopBar } from './MapTopBar';
import { SearchSheet } from './SearchSheet';

interface MapControlsProps {
  region: Region;
  camera: MapCameraControls;
  location: LocationState;
  selection: MapSelection;
  /** The height that the selection panel or the home indicator covers. */
  bottomInset: number;
  onScreenshot: () => unknown;
}

/** Everything that floats over the map. A selection leaves only what it needs. */
export function MapControls({
  region,
  camera,
  location,
  selection,
  bottomInset,
  onScreenshot,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const runAction = useRunAction();
  const locate = useLocateAction(location, camera);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isIdle = !selection.isPanelOpen;
  const { bbox } = region;

  return (
    <View
      style={[
        styles.overlay,
        {
          top: insets.top,
          right: insets.right,
          bottom: bottomInset,
          left: insets.left,
        },
      ]}
    >
      <MapTopBar
        regionName={region.name}
        onSearch={() => setIsSearchOpen(true)}
      />
      <View style={styles.body}>
        <View style={styles.messages}>
          <DownloadBanner region={region} />
          {isIdle && <UnfinishedDrawingBanner />}
          {isIdle && locate.isDeniedBannerVisible && (
            <MapBanner
              leading={
                <Icon name="mci:crosshairs-off" size={20} color="warning" />
              }
              title={t('location.deniedTitle')}
              message={t('location.deniedMessage')}
              action={{
                label: t('location.openSettings'),
                onPress: () => runAction(location.openSettings),
              }}
              onDismiss={locate.dismissDeniedBanner}
            />
          )}
          <View style={styles.prompt}>
            {isIdle && <EmptyRegionPrompt region={region} />}
          </View>
        </View>
        <View style={styles.buttons}>
          {isIdle && <LayersButton />}
          {(isIdle || selection.isMultiple) && <FilterButton />}
          {isIdle && (
            <>
              <MapButton
                icon="mci:selection-drag"
                label={t('selection.start')}
                onPress={selection.startMultiple}
              />
              <MapButton
                icon="download-outline"
                label={t('screenshot.title')}
                onPress={onScreenshot}
              />
            </>
          )}
          <View style={styles.spacer} />
          {(isIdle || location.permission !== 'denied') && (
            <MapButton
              icon={
                camera.isFollowing ? 'mci:crosshairs-gps' : 'mci:crosshairs'
              }
              label={t(
                camera.isFollowing ? 'location.following' : 'location.locate',
              )}
              isActive={camera.isFollowing}
              onPress={locate.toggleFollowing}
            />
          )}
          {isIdle && <AddButton />}
        </View>
      </View>
      {isSearchOpen && (
        <SearchSheet
          onClose={() => setIsSearchOpen(false)}
          onChooseObject={selection.focusObject}
          onChooseRegion={bbox ? () => camera.fitBounds(bbox) : undefined}
        />
      )}
    </View>
  );
}
