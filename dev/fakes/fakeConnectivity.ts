import type { Connectivity } from '@standbook/frontend/src/platform';

export interface FakeConnectivity extends Connectivity {
  setConnected(isConnected: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConnected(isConnected) {
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}
