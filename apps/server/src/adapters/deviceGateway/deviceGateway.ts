import type { Readable } from 'node:stream';
import type { DeviceCommand } from './deviceProtocol';

export class UnknownDeviceError extends Error {}

export class FileTooLargeError extends Error {}

export type DownloadLimits = { maxBytes: number; timeoutMs: number };

/** The maker's device backend. Any error other than the two above may be temporary. */
export type DeviceGateway = {
  /** Resolves when the backend has accepted `command`. The camera's answer arrives at the webhook. */
  sendCommand(command: DeviceCommand): Promise<void>;
  /** Returns true if `url` is on the backend's origin, the only one that `openFile` contacts. */
  isFileUrl(url: string): boolean;
  /** Past `maxBytes`, the promise or the stream fails with `FileTooLargeError`. */
  openFile(url: string, limits: DownloadLimits): Promise<Readable>;
};
