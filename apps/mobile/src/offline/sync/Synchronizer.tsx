import { useEffect, type ReactNode } from 'react';
import { useStore } from 'react-redux';
import { useAppSelector, useStoreDependencies } from '../../store/hooks';
import type { AppStore } from '../../store/store';
import { cacheApi } from '../cacheEndpoints';
import { useMediaPrefetch } from '../media/useMediaPrefetch';
import { startQueueWorker } from '../queue/startQueueWorker';
import { startLiveUpdates } from './startLiveUpdates';

function SessionSynchronizer({ token }: { token: string }): null {
  const store = useStore() as AppStore;
  const { serverUrl } = useStoreDependencies();
  // These stay subscribed whichever screen is open, so that they are available offline.
  cacheApi.useLoadUserQuery();
  cacheApi.useLoadLocationsQuery();
  cacheApi.useLoadCamerasQuery();
  useMediaPrefetch();
  useEffect(() => startLiveUpdates(store, serverUrl, token), [store, serverUrl, token]);
  useEffect(() => startQueueWorker(store), [store]);
  return null;
}

/** Keeps the cache and the server in agreement while a user is signed in. */
export function Synchronizer(): ReactNode {
  const token = useAppSelector((state) => state.session.current?.token);
  return token ? <SessionSynchronizer key={token} token={token} /> : null;
}
