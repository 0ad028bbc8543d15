import { addNetworkStateListener } from 'expo-network';

import type { Connectivity } from '../connectivity';

export const nativeConnectivity: Connectivity = {
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => {
      listener(state.isConnected === true);
    });
    return () => subscription.remove();
  },
};
