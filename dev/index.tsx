import '@expo/metro-runtime';

import { App } from '@standbook/frontend/src/App';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { createPreviewServices } from './preview/createPreviewServices';

// BottomSheetTextInput calls this function, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

const services = createPreviewServices(window.previewConfig ?? {});

function PreviewApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(PreviewApp);
