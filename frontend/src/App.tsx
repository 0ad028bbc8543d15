import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { type Services, ServicesContext } from './platform';
import { routeContext } from './routeContext';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ExpoRoot context={routeContext} />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
