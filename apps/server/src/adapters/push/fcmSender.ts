import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { PUSH_LIFETIME_SECONDS, PUSH_TIMEOUT_MS, type PushMessage, type PushSender } from './pushSender';

export type FcmOptions = {
  /** `https://fcm.googleapis.com` */
  url: string;
  /** These four are `token_uri`, `project_id`, `client_email` and `private_key` of the service account's key file. */
  tokenUrl: string;
  projectId: string;
  clientEmail: string;
  privateKey: string;
};

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const errorBodySchema = z.object({
  error: z.object({
    message: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

function createFcmMessage(token: string, message: PushMessage): object {
  const { kind, title, body, deepLink, imageUrl, collapseKey } = message;
  return {
    token,
    notification: { title, body },
    // While the app is open, expo-notifications shows the push and replaces by `data.tag`.
    data: { deepLink, kind, tag: collapseKey },
    android: {
      priority: 'high',
      ttl: `${PUSH_LIFETIME_SECONDS}s`,
      // The channel decides about the sound from Android 8 on, and `default_sound` before.
      notification: { channel_id: kind, tag: collapseKey, image: imageUrl, default_sound: kind !== 'repeat' },
    },
  };
}

export function createFcmSender({
  url,
  tokenUrl,
  projectId,
  clientEmail,
  privateKey,
}: FcmOptions): PushSender {
  const credentials = new JWT({
    email: clientEmail,
    key: privateKey,
    scopes: [MESSAGING_SCOPE],
    // The library has no option for the token URL. This client makes no other request.
    transporterOptions: {
      timeout: PUSH_TIMEOUT_MS,
      fetchImplementation: (_url, init) => fetch(tokenUrl, init),
    },
  });
  return {
    async sendPush({ token }, message) {
      const { token: accessToken } = await credentials.getAccessToken();
      const response = await fetch(new URL(`/v1/projects/${projectId}/messages:send`, url), {
        method: 'POST',
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message: createFcmMessage(token, message) }),
        signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
      });
      const responseBody: unknown = await response.json().catch(() => null);
      if (response.ok) {
        return 'sent';
      }
      const error = errorBodySchema.safeParse(responseBody).data?.error;
      if (error?.details.some(({ errorCode }) => errorCode === 'UNREGISTERED')) {
        return 'tokenInvalid';
      }
      throw new Error(
        `FCM request failed with status ${response.status}: ${error?.message ?? response.statusText}`,
      );
    },
  };
}
