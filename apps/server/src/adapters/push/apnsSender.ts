import { Notification, Provider } from '@parse/node-apn';
import {
  type ClosablePushSender,
  PUSH_LIFETIME_SECONDS,
  PUSH_TIMEOUT_MS,
  type PushMessage,
} from './pushSender';

export type ApnsOptions = {
  /** `https://api.push.apple.com`, or `https://api.sandbox.push.apple.com` for development builds. */
  url: string;
  /** The content of the `.p8` file. */
  key: string;
  keyId: string;
  teamId: string;
  bundleId: string;
  /** Replaces the trusted certificate authorities, for a server with a private certificate. */
  ca?: string[];
};

const TOKEN_GONE_STATUS = 410;

function createNotification(bundleId: string, message: PushMessage): Notification {
  const { kind, title, body, deepLink, imageUrl, collapseKey } = message;
  return new Notification({
    topic: bundleId,
    pushType: 'alert',
    collapseId: collapseKey,
    expiry: Math.floor(Date.now() / 1000) + PUSH_LIFETIME_SECONDS,
    alert: { title, body },
    // "passive" updates the notification list without lighting up the screen.
    ...(kind === 'repeat' ? { interruptionLevel: 'passive' } : { sound: 'default' }),
    // Starts the app's notification service extension, which attaches the image.
    mutableContent: imageUrl !== undefined,
    // expo-notifications passes only the top-level `body` object to the app.
    payload: { body: { deepLink, kind }, imageUrl },
  });
}

export function createApnsSender({ url, key, keyId, teamId, bundleId, ca }: ApnsOptions): ClosablePushSender {
  const { hostname, port } = new URL(url);
  const provider = new Provider({
    token: { key, keyId, teamId },
    address: hostname,
    port: Number(port || 443),
    ca,
    connectionRetryLimit: 0,
    requestTimeout: PUSH_TIMEOUT_MS,
  });
  return {
    async sendPush({ token }, message) {
      const { failed } = await provider.send(createNotification(bundleId, message), token);
      const [failure] = failed;
      if (!failure) {
        return 'sent';
      }
      if (failure.status === TOKEN_GONE_STATUS) {
        return 'tokenInvalid';
      }
      const reason = failure.response?.reason ?? failure.error?.message;
      throw new Error(`APNs request failed with status ${failure.status ?? 'none'}: ${reason}`);
    },
    close: () => provider.shutdown(),
  };
}
