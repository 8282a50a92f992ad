import type {
  DeviceCommand,
  DeviceMessage,
} from '@trail-camera/server/adapters/deviceGateway/deviceProtocol';
import { DEMO_VIDEO_FILE_NAME, readDemoFile } from '../demoPictures';
import type { DeviceFiles } from './deviceFiles';

/** A message without the fields that the backend adds to each one. */
export type MessageContent = Omit<DeviceMessage, 'deviceId'>;

/** Returns the messages, in order, with which a camera answers `command`. */
export async function createReplies(command: DeviceCommand, files: DeviceFiles): Promise<MessageContent[]> {
  const { requestId } = command;
  switch (command.type) {
    case 'pair':
      return [{ type: 'status', requestId }];
    case 'unpair':
      return [];
    case 'applySettings':
      return [{ type: 'settingsAck', requestId }];
    case 'requestHd': {
      const { imageUrl, fileName } = command.picture;
      const original = await files.findOriginal(imageUrl, fileName);
      return original
        ? [
            {
              type: 'picture',
              requestId,
              imageVariant: 'hd',
              imageUrl: files.publishFile(fileName, original),
            },
          ]
        : [];
    }
    case 'requestVideo': {
      const imageUrl = files.publishFile(DEMO_VIDEO_FILE_NAME, await readDemoFile(DEMO_VIDEO_FILE_NAME));
      return [
        { type: 'video', requestId },
        { type: 'video', requestId, imageUrl },
      ];
    }
  }
}
