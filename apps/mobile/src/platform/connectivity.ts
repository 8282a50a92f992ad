import NetInfo from '@react-native-community/netinfo';

export type Connectivity = {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
};

// NetInfo would otherwise probe a Google server. The requests of the app show whether its server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeConnectivity: Connectivity = {
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
