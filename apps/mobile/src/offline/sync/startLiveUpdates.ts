import { AppState } from 'react-native';
import { sessionExpired } from '../../store/sessionSlice';
import type { AppStore, AppThunk } from '../../store/store';
import { cacheApi } from '../cacheEndpoints';
import { LiveSocket } from './LiveSocket';
import { applyLiveEvent, reloadAll } from './applyLiveEvent';

const PROBE_INTERVAL_MS = 5000;

/** Finds out over HTTP whether the server answers: a network may block only the WebSocket. */
function probeServer(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const wasReachable = getState().connection.isServerReachable;
    await dispatch(cacheApi.endpoints.loadUser.initiate(undefined, { subscribe: false, forceRefetch: true }));
    if (!wasReachable && getState().connection.isServerReachable) {
      dispatch(reloadAll());
    }
  };
}

/** Applies the server's events, and catches up after each interruption. Returns the stop function. */
export function startLiveUpdates(store: AppStore, serverUrl: string, token: string): () => void {
  const socket = new LiveSocket({
    serverUrl,
    token,
    onEvent: (event) => store.dispatch(applyLiveEvent(event)),
    onDisconnect: () => void store.dispatch(probeServer()),
    onUnauthenticated: () => store.dispatch(sessionExpired()),
  });
  socket.connect();

  // The system suspends sockets in the background without closing them.
  let wasInBackground = false;
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      wasInBackground = true;
    } else if (appState === 'active' && wasInBackground) {
      wasInBackground = false;
      socket.connect();
      // The user is waiting for the night's pictures; the socket's handshake takes several round trips.
      store.dispatch(reloadAll());
    }
  });

  let wasNetworkConnected = store.getState().connection.isNetworkConnected;
  const unsubscribe = store.subscribe(() => {
    const { isNetworkConnected } = store.getState().connection;
    const hasNetworkReturned = isNetworkConnected && !wasNetworkConnected;
    wasNetworkConnected = isNetworkConnected;
    if (hasNetworkReturned) {
      socket.connect();
    }
  });

  const probeTimer = setInterval(() => {
    const { isNetworkConnected, isServerReachable } = store.getState().connection;
    if (isNetworkConnected && !isServerReachable) {
      void store.dispatch(probeServer());
    }
  }, PROBE_INTERVAL_MS);

  return () => {
    socket.close();
    appStateSubscription.remove();
    unsubscribe();
    clearInterval(probeTimer);
  };
}
