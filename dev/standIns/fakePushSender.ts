import type { PushDevice, PushMessage, PushSender } from '@trail-camera/server/adapters/push/pushSender';

export type FakePushSender = PushSender & { sentMessages: (PushMessage & { device: PushDevice })[] };

export function createFakePushSender(): FakePushSender {
  const sentMessages: FakePushSender['sentMessages'] = [];
  return {
    sentMessages,
    async sendPush(device, message) {
      sentMessages.push({ ...message, device });
      return 'sent';
    },
  };
}
