import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import {
  focusApplied,
  selectIsFocusPending,
  useAppDispatch,
  useAppSelector,
} from '../../../store';
import type { MapCameraControls } from './useMapCamera';
import type { MapSelection } from './useMapSelection';

/** Frames the objects that a search or another screen asked for, above the measured panel. */
export function usePendingFocus(
  { totals, isCurrent }: MapSelection,
  camera: MapCameraControls,
  isPanelMeasured: boolean,
): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isPending = useAppSelector(selectIsFocusPending);
  const isReady =
    isPending && isFocused && isCurrent && (totals === null || isPanelMeasured);

  const applyFocus = useEffectEvent(() => {
    if (totals) camera.fitBounds(totals.bounds);
    dispatch(focusApplied());
  });
  useEffect(() => {
    if (isReady) applyFocus();
  }, [isReady]);
}
