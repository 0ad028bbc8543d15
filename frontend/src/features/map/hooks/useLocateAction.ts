import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isLocationGranted,
  showToast,
  useRunAction,
  type LocationState,
} from '../../../components';
import type { MapCameraControls } from './useMapCamera';

interface LocateAction {
  isDeniedBannerVisible: boolean;
  dismissDeniedBanner: () => void;
  toggleFollowing: () => Promise<unknown>;
}

export function useLocateAction(
  location: LocationState,
  camera: MapCameraControls,
): LocateAction {
  const { t } = useTranslation('map');
  const runAction = useRunAction();
  const [isBannerDismissed, setIsBannerDismissed] = useState(false);

  async function toggleFollowing(): Promise<void> {
    if (camera.isFollowing) {
      camera.setIsFollowing(false);
      return;
    }
    const isGranted =
      isLocationGranted(location.permission) ||
      isLocationGranted(await location.requestPermission());
    setIsBannerDismissed(false);
    camera.setIsFollowing(isGranted);
    if (isGranted && location.error) {
      showToast({ message: t('location.noSignalMessage'), tone: 'info' });
    }
  }

  return {
    isDeniedBannerVisible:
      location.permission === 'denied' && !isBannerDismissed,
    dismissDeniedBanner: () => setIsBannerDismissed(true),
    toggleFollowing: () => runAction(toggleFollowing),
  };
}
