import type { DeviceGateway } from '@trail-camera/server/adapters/deviceGateway/deviceGateway';

export function createFakeDeviceGateway(): DeviceGateway {
  return { unpairDevice: () => Promise.resolve() };
}
