import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../platform';
import {
  requestSync,
  startSync,
  stopSync,
  useAppDispatch,
} from '../../../store';

function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Syncs while the app is in the foreground, and at once after a network change. */
export function useSyncLifecycle(): void {
  const dispatch = useAppDispatch();
  const { connectivity } = useServices();

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => {
        dispatch(state === 'background' ? stopSync() : startSync());
      },
    );
    // After a disconnect, the failing request is what turns the status offline.
    const unsubscribeFromConnectivity = connectivity.subscribe(() => {
      if (isInForeground()) {
        dispatch(requestSync());
      }
    });
    if (isInForeground()) {
      dispatch(startSync());
    }

    return () => {
      appStateSubscription.remove();
      unsubscribeFromConnectivity();
      dispatch(stopSync());
    };
  }, [connectivity, dispatch]);
}
