import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { DeviceGateway } from '@trail-camera/server/adapters/deviceGateway/deviceGateway';
import {
  DEVICE_WEBHOOK_PATH,
  type DeviceCommand,
} from '@trail-camera/server/adapters/deviceGateway/deviceProtocol';
import { createHttpDeviceGateway } from '@trail-camera/server/adapters/deviceGateway/httpDeviceGateway';
import { BACKEND_TOKEN, createBackendApi } from './backendApi';
import { createReplies, type MessageContent } from './createReplies';
import { createDevice, type Device, type DeviceStatus, type NewDevice } from './device';
import { createDeviceFiles, type DeviceFiles } from './deviceFiles';

type DeviceBackendOptions = {
  /** On loopback. The default picks a free port. */
  port?: number;
  /** Called for each message, because the API usually starts after its gateway exists. */
  getWebhook: () => { apiUrl: string; secret: string };
  answerDelayMs?: number;
};

type DevicePicture = { fileName: string; bytes: Buffer; capturedAt?: Date; temperatureC?: number };

export type DeviceBackend = {
  url: string;
  /** The production gateway, pointed at this backend. */
  gateway: DeviceGateway;
  files: DeviceFiles;
  receivedCommands: DeviceCommand[];
  listDevices(): Device[];
  addDevice(device: NewDevice): void;
  setAnswering(deviceId: string, isAnswering: boolean): void;
  /** Sends the camera's replies to `command` now, whether or not it is answering. */
  answerCommand(command: DeviceCommand): Promise<void>;
  sendStatus(deviceId: string, status?: DeviceStatus): Promise<void>;
  /** Sends a preview, and keeps `bytes` as the original for an HD request. */
  sendPicture(deviceId: string, picture: DevicePicture): Promise<void>;
  stop(): Promise<void>;
};

/** Stands in for the maker's device backend, as docs/device-protocol.md describes it. State is in memory. */
export async function startDeviceBackend({
  port = 0,
  getWebhook,
  answerDelayMs = 2000,
}: DeviceBackendOptions): Promise<DeviceBackend> {
  const deviceById = new Map<string, Device>();
  const receivedCommands: DeviceCommand[] = [];
  const stopController = new AbortController();
  const files = createDeviceFiles(() => url);

  function getDevice(deviceId: string): Device {
    const device = deviceById.get(deviceId);
    if (!device) {
      throw new Error(`deviceId "${deviceId}" was not added to the device backend`);
    }
    return device;
  }

  async function sendMessage(deviceId: string, content: MessageContent): Promise<void> {
    const { apiUrl, secret } = getWebhook();
    const response = await fetch(apiUrl + DEVICE_WEBHOOK_PATH, {
      method: 'POST',
      headers: { authorization: `Bearer ${secret}`, 'content-type': 'application/json' },
      body: JSON.stringify({ deviceId, messageId: randomUUID(), ...getDevice(deviceId).status, ...content }),
    });
    const responseText = await response.text();
    if (!response.ok) {
      throw new Error(`webhook answered ${response.status}: ${responseText}`);
    }
  }

  async function answerCommand(command: DeviceCommand, delayMs = 0): Promise<void> {
    for (const reply of await createReplies(command, files)) {
      await setTimeout(delayMs, undefined, { signal: stopController.signal });
      await sendMessage(command.deviceId, reply);
    }
  }

  function acceptCommand(command: DeviceCommand): boolean {
    const device = deviceById.get(command.deviceId);
    if (!device) {
      return false;
    }
    receivedCommands.push(command);
    if (device.isAnswering) {
      device.isPaired = command.type !== 'unpair';
      answerCommand(command, answerDelayMs).catch((error: unknown) => {
        if (!stopController.signal.aborted) {
          console.warn(`device ${device.deviceId} could not answer "${command.type}": ${String(error)}`);
        }
      });
    }
    return true;
  }

  const api = createBackendApi({ acceptCommand, findFile: (filePath) => files.findFile(url + filePath) });
  const url = await api.listen({ host: '127.0.0.1', port });

  return {
    url,
    gateway: createHttpDeviceGateway({ url, token: BACKEND_TOKEN }),
    files,
    receivedCommands,
    answerCommand,
    listDevices: () => [...deviceById.values()],
    addDevice(device) {
      deviceById.set(device.deviceId, createDevice(device));
    },
    setAnswering(deviceId, isAnswering) {
      getDevice(deviceId).isAnswering = isAnswering;
    },
    async sendStatus(deviceId, status) {
      const device = getDevice(deviceId);
      device.status = { ...device.status, ...status };
      await sendMessage(deviceId, { type: 'status' });
    },
    async sendPicture(deviceId, { fileName, bytes, capturedAt, temperatureC }) {
      await sendMessage(deviceId, {
        type: 'picture',
        imageVariant: 'preview',
        imageUrl: await files.publishPreview(fileName, bytes),
        capturedAt: capturedAt?.toISOString(),
        temperatureC,
      });
    },
    async stop() {
      stopController.abort();
      await api.close();
    },
  };
}
