import type { DeviceGateway } from '@trail-camera/server/adapters/deviceGateway/deviceGateway';
import type { DeviceCommand } from '@trail-camera/server/adapters/deviceGateway/deviceProtocol';

export type FakeDeviceGateway = DeviceGateway & { sentCommands: DeviceCommand[] };

/** Records commands and serves no files. For cameras that answer, see `dev/deviceBackend`. */
export function createFakeDeviceGateway(): FakeDeviceGateway {
  const sentCommands: DeviceCommand[] = [];
  return {
    sentCommands,
    async sendCommand(command) {
      sentCommands.push(command);
    },
    isFileUrl: () => false,
    openFile: (url) => Promise.reject(new Error(`the fake device gateway has no file at ${url}`)),
  };
}
