import type { SimType } from '@trail-camera/contract/cameras';
import type { SettingsState, SettingsValues } from '@trail-camera/contract/devices';
import type { Generated } from 'kysely';
import type { CameraRequest } from '../../adapters/deviceGateway/deviceProtocol';

export type DevicesTables = {
  pairings: {
    deviceId: string;
    /** Becomes the camera's id. */
    id: string;
    locationId: string;
    userId: string;
    name: string;
    simType: SimType;
    expiresAt: Date;
  };
  deviceCommands: {
    /** The `requestId` of the device protocol. */
    id: Generated<string>;
    sequenceNumber: Generated<string>;
    cameraId: string | null;
    pictureId: string | null;
    /** Set with `pictureId`. An image with more pixels answers a `requestHd`. */
    previewPixelCount: number | null;
    type: CameraRequest['type'];
    parameters: CameraRequest;
    /** `failed`: the device backend refused the command, or its reply was unusable. */
    state: 'queued' | 'sent' | 'answered' | 'timedOut' | 'failed';
    /** The file that answered the command. */
    replyUrl: string | null;
    expiresAt: Date;
  };
  cameraSettings: SettingsValues & {
    cameraId: string;
    /** The command that carries these values. Only its outcome changes `state`. */
    commandId: string;
    state: SettingsState;
    requestedAt: Date;
  };
  /** Keys of accepted webhook messages, to recognize replays. */
  deviceMessages: { cameraId: string; messageKey: string; receivedAt: Date };
};
