import { type ApnsOptions, createApnsSender } from './apnsSender';
import { createFcmSender, type FcmOptions } from './fcmSender';
import type { ClosablePushSender } from './pushSender';

export type PushOptions = { apns?: ApnsOptions; fcm?: FcmOptions };

/** Sends each push through its platform's provider. A push for a platform without options fails. */
export function createPushSender({ apns, fcm }: PushOptions): ClosablePushSender {
  const senderByPlatform = { ios: apns && createApnsSender(apns), android: fcm && createFcmSender(fcm) };
  return {
    async sendPush(device, message) {
      const sender = senderByPlatform[device.platform];
      if (!sender) {
        throw new Error(`no push provider is configured for platform "${device.platform}"`);
      }
      return sender.sendPush(device, message);
    },
    async close() {
      await senderByPlatform.ios?.close();
    },
  };
}
