export type DevicesTables = Record<never, never>;
