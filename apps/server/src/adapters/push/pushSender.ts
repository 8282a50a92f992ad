import type { PushDevice, PushKind } from '@trail-camera/contract/push';

export type PushMessage = {
  kind: PushKind;
  title: string;
  body: string;
  /** A path inside the app, such as `picture/{id}`. */
  deepLink: string;
  /** Must work without a Bearer header. */
  imageUrl?: string;
  /** A push replaces a shown one with the same key. At most 64 bytes. */
  collapseKey?: string;
};

export type PushResult = 'sent' | 'tokenInvalid';

export type PushSender = {
  /** Makes one attempt. Rejects on any failure other than a token that the provider no longer knows. */
  sendPush(device: PushDevice, message: PushMessage): Promise<PushResult>;
};

export type ClosablePushSender = PushSender & { close(): Promise<void> };

/** A job slot waits for the provider, so the timeout is short. */
export const PUSH_TIMEOUT_MS = 5000;

/** A provider keeps a push for an offline phone this long. */
export const PUSH_LIFETIME_SECONDS = 24 * 60 * 60;
