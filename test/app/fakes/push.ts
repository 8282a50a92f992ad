import type { PushDevice } from '@trail-camera/contract/push';
import type { PushPermission } from '@trail-camera/mobile/src/platform/push';

export function createFakePush() {
  const linkListeners = new Set<(deepLink: string) => void>();
  const push = {
    permission: 'granted' as PushPermission,
    /** What the user answers in the system's dialog. */
    dialogResult: 'granted' as PushPermission,
    device: { platform: 'ios', token: 'fake-token' } as PushDevice,
    /** The link of the push that started the app. */
    launchLink: undefined as string | undefined,
    /** Call it inside `act`. */
    tapPush: (deepLink: string) => linkListeners.forEach((listener) => listener(deepLink)),

    getPermission: async () => push.permission,
    requestPermission: jest.fn(async () => (push.permission = push.dialogResult)),
    configurePresentation: jest.fn(async () => undefined),
    subscribeToDevice(listener: (device: PushDevice) => void) {
      listener(push.device);
      return () => undefined;
    },
    subscribeToOpenedLinks(listener: (deepLink: string) => void) {
      linkListeners.add(listener);
      if (push.launchLink) {
        listener(push.launchLink);
        push.launchLink = undefined;
      }
      return () => void linkListeners.delete(listener);
    },
    unregister: jest.fn(async () => undefined),
  };
  return push;
}
