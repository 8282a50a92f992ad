import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PushPermission } from '../../../platform/push';
import { useServices } from '../../../platform/services';

type PushPermissionHandle = {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  requestPermission: () => Promise<void>;
};

/** Reads the permission again when the app returns, because the user may have changed it in the settings. */
export function usePushPermission(): PushPermissionHandle {
  const { push } = useServices();
  const [permission, setPermission] = useState<PushPermission>();

  useEffect(() => {
    const readPermission = (): void => void push.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [push]);

  return { permission, requestPermission: () => push.requestPermission().then(setPermission) };
}
