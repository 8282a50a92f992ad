import type { PushDevice } from '@trail-camera/contract/push';
import type { PushMessage } from '../../adapters/push/pushSender';
import type { Dependencies } from '../../dependencies';
import { deletePushDevice, listPushDevices } from './pushDevices';

export type PushDependencies = Dependencies<'database' | 'clock' | 'pushSender' | 'logger'>;

async function sendPushToDevice(
  { database, pushSender, logger }: PushDependencies,
  device: PushDevice,
  message: PushMessage,
): Promise<void> {
  try {
    if ((await pushSender.sendPush(device, message)) === 'tokenInvalid') {
      await deletePushDevice(database, device.token);
    }
  } catch (error) {
    // Only the message is logged: a provider's error object can hold the request with its tokens.
    logger.warn(
      { platform: device.platform, deepLink: message.deepLink, reason: String(error) },
      'push failed',
    );
  }
}

/** Makes one attempt per device. A provider's failure is logged and does not reject. */
export async function sendPushToDevices(
  dependencies: PushDependencies,
  devices: PushDevice[],
  message: PushMessage,
): Promise<void> {
  await Promise.all(devices.map((device) => sendPushToDevice(dependencies, device, message)));
}

/** Like `sendPushToDevices`, to every phone on which the user is signed in. */
export async function sendPushToUser(
  dependencies: PushDependencies,
  userId: string,
  message: PushMessage,
): Promise<void> {
  const devices = await listPushDevices(dependencies.database, userId, dependencies.clock.now());
  await sendPushToDevices(dependencies, devices, message);
}
