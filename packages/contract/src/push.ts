import { z } from 'zod';

export const pushDeviceSchema = z.object({
  platform: z.enum(['ios', 'android']),
  /** The native APNs or FCM token. It becomes part of a request path, so its characters are limited. */
  token: z.string().regex(/^[\w:-]{1,1024}$/),
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;

/** Each kind is an Android notification channel of the same id. `repeat` is the only one without sound. */
export const PUSH_KINDS = ['picture', 'repeat', 'warning', 'share', 'export'] as const;
export type PushKind = (typeof PUSH_KINDS)[number];

/** What the app reads from a push on both platforms. */
export const pushDataSchema = z.object({ deepLink: z.string(), kind: z.enum(PUSH_KINDS) });
export type PushData = z.infer<typeof pushDataSchema>;
