import {
  PUSH_KINDS,
  type PushDevice,
  pushDataSchema,
  pushDeviceSchema,
  type PushKind,
} from '@trail-camera/contract/push';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** `requestable`: the system would still show its dialog. `denied`: only the system settings can change it. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

type Unsubscribe = () => void;

export type Push = {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Makes the phone show pushes, also while the app is open. Android lists `channelNames` in its settings. */
  configurePresentation: (channelNames: Record<PushKind, string>) => Promise<void>;
  /** Reports the current token, which needs a network but no permission, and every later one. */
  subscribeToDevice: (listener: (device: PushDevice) => void) => Unsubscribe;
  /** Reports the link of each tapped push once, including the one that started the app. */
  subscribeToOpenedLinks: (listener: (deepLink: string) => void) => Unsubscribe;
  /** Removes the shown pushes and gives up the token. */
  unregister: () => Promise<void>;
};

const IMPORTANCE_BY_KIND: Record<PushKind, Notifications.AndroidImportance> = {
  picture: Notifications.AndroidImportance.HIGH,
  repeat: Notifications.AndroidImportance.LOW,
  warning: Notifications.AndroidImportance.DEFAULT,
  share: Notifications.AndroidImportance.DEFAULT,
  export: Notifications.AndroidImportance.DEFAULT,
};

/**
 * Android 13 reports the status "denied" before the first request, and `granted` while the user has switched
 * notifications off, so neither field suffices alone.
 */
function toPushPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.PermissionResponse): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) {
    return 'granted';
  }
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

async function getForegroundBehavior({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const isRepeat = request.content.data?.kind === 'repeat';
  return {
    shouldShowList: true,
    shouldShowBanner: !isRepeat,
    shouldPlaySound: !isRepeat,
    shouldSetBadge: false,
  };
}

export const nativePush: Push = {
  getPermission: () => Notifications.getPermissionsAsync().then(toPushPermission),
  requestPermission: () => Notifications.requestPermissionsAsync().then(toPushPermission),

  async configurePresentation(channelNames) {
    Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
    if (Platform.OS === 'android') {
      await Promise.all(
        PUSH_KINDS.map((kind) =>
          Notifications.setNotificationChannelAsync(kind, {
            name: channelNames[kind],
            importance: IMPORTANCE_BY_KIND[kind],
          }),
        ),
      );
    }
  },

  subscribeToDevice(listener) {
    const subscription = Notifications.addPushTokenListener(({ type, data }) =>
      listener(pushDeviceSchema.parse({ platform: type, token: data as unknown })),
    );
    // The listener receives the result. A phone without Google Play services or a network has no token.
    Notifications.getDevicePushTokenAsync().catch((error: unknown) =>
      console.warn('push token request failed', error),
    );
    return () => subscription.remove();
  },

  subscribeToOpenedLinks(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const pushData = pushDataSchema.safeParse(response?.notification.request.content.data).data;
      if (pushData) {
        Notifications.clearLastNotificationResponse();
        listener(pushData.deepLink);
      }
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
};
