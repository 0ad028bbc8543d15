import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import {
  useServices,
  type LocationFix,
  type LocationPermission,
  type LocationWatchOptions,
} from '../../platform';

export interface LocationState {
  /** Null until the system has answered. */
  permission: LocationPermission | null;
  fix: LocationFix | null;
  /** Set while no fixes can be delivered, such as with GPS turned off. */
  error: Error | null;
  requestPermission: () => Promise<LocationPermission>;
  openSettings: () => Promise<void>;
}

export function isLocationGranted(
  permission: LocationPermission | null,
): boolean {
  return permission === 'precise' || permission === 'coarse';
}

/** Watches the position while the screen is in front. It never prompts by itself. */
export function useLocation(mode: LocationWatchOptions['mode']): LocationState {
  const { location, crashReporter } = useServices();
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState<LocationPermission | null>(null);
  const [reading, setReading] = useState<LocationFix | Error | null>(null);
  // The user may change the permission or turn GPS on in the system settings.
  const [foregroundCount, setForegroundCount] = useState(0);
  const isGranted = isLocationGranted(permission);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setForegroundCount((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isFocused)
      location.getPermission().then(setPermission, crashReporter.reportError);
  }, [isFocused, foregroundCount, location, crashReporter]);

  useEffect(() => {
    if (!isGranted || !isFocused) return;
    return location.watchPosition({
      mode,
      onFix: setReading,
      onError: setReading,
    });
  }, [isGranted, isFocused, foregroundCount, location, mode]);

  return {
    permission,
    fix: isGranted && !(reading instanceof Error) ? reading : null,
    error: reading instanceof Error ? reading : null,
    async requestPermission() {
      const answer = await location.requestPermission();
      setPermission(answer);
      return answer;
    },
    openSettings: () => location.openSettings(),
  };
}
