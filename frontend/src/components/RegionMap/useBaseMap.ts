import { useEffect, useState } from 'react';

import type { BaseMap } from '../../platform';

const LOAD_TIMEOUT_MS = 5000;

interface BaseMapState {
  baseMap: BaseMap;
  handleBaseMapLoad: () => void;
}

/** Falls back to the plain background while offline if `preferred` does not load in time. */
export function useBaseMap(
  preferred: BaseMap,
  isOffline: boolean,
): BaseMapState {
  // Android reports only the first load, so this never returns to false.
  const [hasLoaded, setHasLoaded] = useState(false);
  const [timedOutBaseMap, setTimedOutBaseMap] = useState<BaseMap | null>(null);
  const isFallback = isOffline && !hasLoaded && timedOutBaseMap === preferred;

  useEffect(() => {
    if (hasLoaded) return;
    const timer = setTimeout(
      () => setTimedOutBaseMap(preferred),
      LOAD_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [hasLoaded, preferred]);

  const baseMap = isFallback ? 'plain' : preferred;
  return {
    baseMap,
    handleBaseMapLoad() {
      if (baseMap !== 'plain') setHasLoaded(true);
    },
  };
}
