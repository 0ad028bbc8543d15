import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../platform';
import { useSyncClient } from '../../../store';

/** Syncs while the app is in the foreground, and at once after a network change. */
export function useSyncLifecycle(): void {
  const syncClient = useSyncClient();
  const { connectivity, crashReporter } = useServices();

  useEffect(() => {
    let isRunning = false;

    function startSync(): void {
      isRunning = true;
      syncClient.start();
    }

    function stopSync(): void {
      isRunning = false;
      syncClient.stop().catch(crashReporter.reportError);
    }

    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => {
        if (state === 'active' && !isRunning) {
          startSync();
        } else if (state === 'background') {
          stopSync();
        }
      },
    );
    // After a disconnect, the failing request is what turns the status offline.
    const unsubscribeFromConnectivity = connectivity.subscribe(() => {
      if (isRunning) {
        void syncClient.syncNow();
      }
    });
    if (AppState.currentState !== 'background') {
      startSync();
    }

    return () => {
      appStateSubscription.remove();
      unsubscribeFromConnectivity();
      stopSync();
    };
  }, [connectivity, crashReporter, syncClient]);
}
