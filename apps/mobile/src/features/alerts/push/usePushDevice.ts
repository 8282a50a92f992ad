import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useIsOnline } from '../../../offline/useIsOnline';
import { useServices } from '../../../platform/services';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/store';
import { alertsApi } from '../alertsApi';

/** Registers the phone's token with the current session, at each start and whenever the connection returns. */
export function usePushDevice(): void {
  const { push } = useServices();
  const store = useStore<RootState>();
  const sessionToken = useAppSelector((state) => state.session.current?.token);
  const isOnline = useIsOnline();
  const [savePushDevice] = alertsApi.useSavePushDeviceMutation();

  useEffect(() => {
    if (sessionToken && isOnline) {
      return push.subscribeToDevice((device) => void savePushDevice(device));
    }
  }, [push, sessionToken, isOnline, savePushDevice]);

  // The server deletes the token with its session, but does not learn of a sign-out without a connection.
  useEffect(
    () => () => {
      if (!store.getState().session.current) {
        push.unregister().catch((error: unknown) => console.warn('push token removal failed', error));
      }
    },
    [push, store],
  );
}
