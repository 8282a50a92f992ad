import type { DeviceMessage } from '@trail-camera/server/adapters/deviceGateway/deviceProtocol';

export type DeviceStatus = Pick<DeviceMessage, 'battery' | 'signal' | 'sdUsed' | 'sdTotal'>;

export type Device = {
  deviceId: string;
  isPaired: boolean;
  /** If false, the backend accepts commands but the camera never answers them. */
  isAnswering: boolean;
  /** Sent with every message. */
  status: DeviceStatus;
};

export type NewDevice = Partial<Device> & { deviceId: string };

export function createDevice(device: NewDevice): Device {
  return {
    isPaired: false,
    isAnswering: true,
    status: { battery: 96, signal: 4, sdUsed: 180, sdTotal: 32_768 },
    ...device,
  };
}
