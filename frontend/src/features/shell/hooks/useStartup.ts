import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useServices } from '../../../platform';
import { restoreState, useAppDispatch } from '../../../store';
import { fontAssets } from '../../../theme';

/** Returns true once fonts and saved state are loaded. Throws if the state cannot be. */
export function useStartup(): boolean {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const [isReady, setIsReady] = useState(false);
  const [failure, setFailure] = useState<{ cause: unknown } | null>(null);

  useEffect(() => {
    Promise.all([
      // The system font is an acceptable fallback.
      loadFonts(fontAssets).catch(crashReporter.reportError),
      dispatch(restoreState()),
    ]).then(
      () => setIsReady(true),
      (cause: unknown) => setFailure({ cause }),
    );
  }, [crashReporter, dispatch]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (failure) {
    throw failure.cause;
  }
  return isReady;
}
