import '@expo/metro-runtime';

import { App } from '@standbook/frontend/src/App';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { createPreviewServices } from './preview/createPreviewServices';

// BottomSheetTextInput calls this function, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

window.openPath = (path) => router.navigate(path);

const services = createPreviewServices(window.previewConfig ?? {});

function PreviewApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(PreviewApp);
