import type { Connectivity } from '@trail-camera/mobile/src/platform/connectivity';

export type FakeConnectivity = Connectivity & { setConnected(isConnected: boolean): void };

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  let currentState = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentState);
      return () => listeners.delete(listener);
    },
    setConnected(isConnected) {
      currentState = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}
