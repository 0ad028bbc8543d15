import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../platform';
import {
  requestSync,
  selectIsSessionExpired,
  startSync,
  stopSync,
  useAppDispatch,
  useAppSelector,
} from '../../../store';

function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Syncs while the session is valid and the app is in the foreground, and at once after a network change. */
export function useSyncLifecycle(): void {
  const dispatch = useAppDispatch();
  const { connectivity } = useServices();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);

  useEffect(() => {
    if (isSessionExpired) return;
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
  }, [connectivity, dispatch, isSessionExpired]);
}
