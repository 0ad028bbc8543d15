import { ExpoRoot } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { PreferencesProvider } from './features/shell/components/PreferencesProvider/PreferencesProvider';
import { type Services, ServicesContext } from './platform';
import { routeContext } from './routeContext';
import { closeStore, createAppStore } from './store';

interface AppProps {
  services: Services;
}

/** `ExpoRoot` adds the safe area, and the layouts the sheets and toasts. */
export function App({ services }: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(services));

  // Android can unmount the app and keep its process.
  useEffect(
    () => () => {
      store.dispatch(closeStore()).catch(services.crashReporter.reportError);
    },
    [services, store],
  );

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PreferencesProvider>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <ExpoRoot context={routeContext} />
            </KeyboardProvider>
          </GestureHandlerRootView>
        </PreferencesProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
