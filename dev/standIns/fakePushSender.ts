import type { PushDevice } from '@trail-camera/contract/push';
import type { PushMessage, PushSender } from '@trail-camera/server/adapters/push/pushSender';

export type FakePushSender = PushSender & {
  sentMessages: (PushMessage & { device: PushDevice })[];
  /** Tokens that the provider no longer knows. */
  invalidTokens: Set<string>;
  isReachable: boolean;
};

export function createFakePushSender(): FakePushSender {
  const sender: FakePushSender = {
    sentMessages: [],
    invalidTokens: new Set(),
    isReachable: true,
    async sendPush(device, message) {
      if (!sender.isReachable) {
        throw new Error('the push provider is unreachable');
      }
      if (sender.invalidTokens.has(device.token)) {
        return 'tokenInvalid';
      }
      sender.sentMessages.push({ ...message, device });
      return 'sent';
    },
  };
  return sender;
}
