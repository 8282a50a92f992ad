import type { DeviceMessage } from '../../adapters/deviceGateway/deviceProtocol';
import type { Job } from '../../jobs/job';
import type { CommandType } from './commandQueries';

export type CommandQueue = { cameraId: string; type: CommandType };

export type ImageDownload = Pick<DeviceMessage, 'capturedAt' | 'temperatureC'> & {
  cameraId: string;
  imageUrl: string;
  receivedAt: string;
  /** The HD request that the image may answer. */
  commandId: string | undefined;
  /** False if the message did not say that it is a reply, so that the image's size decides. */
  isDeclaredHd: boolean;
};

export type VideoDownload = { commandId: string; videoUrl: string };

export const sendNextCommandJob: Job<CommandQueue> = {
  name: 'sendNextDeviceCommand',
  pool: 'download',
  maxAttempts: 10,
};

/** The retries span about four days. */
export const downloadImageJob: Job<ImageDownload> = {
  name: 'downloadDeviceImage',
  pool: 'download',
  maxAttempts: 25,
};

export const downloadVideoJob: Job<VideoDownload> = {
  name: 'downloadDeviceVideo',
  pool: 'background',
  maxAttempts: 10,
};
