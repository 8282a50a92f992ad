export type DeviceGateway = {
  unpairDevice(deviceId: string): Promise<void>;
};
