import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { registerRefusalToast } from '../features/pendingChanges/refusalToast';
import { Cache } from '../offline/cache/Cache';
import { MediaStore } from '../offline/media/MediaStore';
import { Synchronizer } from '../offline/sync/Synchronizer';
import type { PlatformServices } from '../platform/services';
import { networkStateChanged } from './connectionSlice';
import type { StoreDependencies } from './dependencies';
import { StoreDependenciesContext } from './hooks';
import { registerPersistenceListeners } from './persistence';
import { sessionStarted } from './sessionSlice';
import { loadSession } from './sessionStorage';
import { createStore } from './store';

type Props = {
  services: PlatformServices;
  /** The server's origin, without `/api`. */
  serverUrl: string;
  children: ReactNode;
};

/** Renders `children` once the stored session is read. It never waits for the network. */
export function DataProvider({ services, serverUrl, children }: Props): ReactNode {
  const { secureStorage, mediaCache, connectivity } = services;
  const [dependencies] = useState((): StoreDependencies => ({
    serverUrl,
    secureStorage,
    cache: new Cache(services),
    mediaStore: new MediaStore(mediaCache),
  }));
  const [store] = useState(() =>
    createStore(dependencies, [registerPersistenceListeners, registerRefusalToast]),
  );
  const [isSessionRestored, setIsSessionRestored] = useState(false);

  useEffect(() => {
    void loadSession(secureStorage).then((session) => {
      if (session) {
        store.dispatch(sessionStarted(session));
      }
      setIsSessionRestored(true);
    });
  }, [secureStorage, store]);

  useEffect(
    () => connectivity.subscribe((isConnected) => store.dispatch(networkStateChanged(isConnected))),
    [connectivity, store],
  );

  return (
    <Provider store={store}>
      <StoreDependenciesContext value={dependencies}>
        <Synchronizer />
        {isSessionRestored && children}
      </StoreDependenciesContext>
    </Provider>
  );
}
