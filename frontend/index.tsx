import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { App } from './src/App';
import { createNativeServices } from './src/platform/native/createNativeServices';

const services = createNativeServices();

function PhoneApp(): ReactElement {
  return <App services={services} />;
}

preventAutoHideAsync().catch(services.crashReporter.reportError);
registerRootComponent(PhoneApp);
