import { UnknownDeviceError } from '../../adapters/deviceGateway/deviceGateway';
import type { DeviceCommand } from '../../adapters/deviceGateway/deviceProtocol';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';

/** Resolves to the refusal for the user, or to undefined if the device backend accepted `command`. */
export async function trySendCommand(
  { deviceGateway, logger }: Dependencies<'deviceGateway' | 'logger'>,
  command: DeviceCommand,
): Promise<ApiError | undefined> {
  try {
    await deviceGateway.sendCommand(command);
    return undefined;
  } catch (error) {
    if (error instanceof UnknownDeviceError) {
      return new ApiError('device_unknown', error.message);
    }
    logger.error({ err: error, type: command.type }, 'device backend did not accept a command');
    return new ApiError('device_backend_unavailable', `device backend did not accept "${command.type}"`);
  }
}
