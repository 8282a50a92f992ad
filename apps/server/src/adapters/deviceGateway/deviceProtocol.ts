import { simTypeSchema } from '@trail-camera/contract/cameras';
import { deviceIdSchema, settingsValuesSchema } from '@trail-camera/contract/devices';
import { createTextSchema, idSchema, timestampSchema } from '@trail-camera/contract/fields';
import { z } from 'zod';

// The messages of docs/device-protocol.md.

export const DEVICE_WEBHOOK_PATH = '/api/device-messages';
export const DEVICE_COMMAND_PATH = '/commands';

const MAX_SD_CARD_MB = 2 ** 31 - 1;

const fileUrlSchema = createTextSchema(1, 2000).check(z.url());

export const deviceMessageSchema = z
  .object({
    deviceId: deviceIdSchema,
    type: z.enum(['status', 'picture', 'settingsAck', 'video']),
    battery: z.number().min(0).max(100).nullish(),
    signal: z.number().min(0).max(5).nullish(),
    sdUsed: z.number().min(0).max(MAX_SD_CARD_MB).nullish(),
    sdTotal: z.number().min(0).max(MAX_SD_CARD_MB).nullish(),
    imageUrl: fileUrlSchema.nullish(),
    messageId: createTextSchema(1, 200).nullish(),
    capturedAt: timestampSchema.nullish(),
    requestId: idSchema.nullish(),
    imageVariant: z.enum(['preview', 'hd']).nullish(),
    temperatureC: z.number().min(-90).max(90).nullish(),
  })
  .refine(({ type, imageUrl }) => type !== 'picture' || Boolean(imageUrl), {
    path: ['imageUrl'],
    message: 'is required for type "picture"',
  });
export type DeviceMessage = z.infer<typeof deviceMessageSchema>;

/** Identifies a picture on the SD card by what the camera stated when it sent the preview. */
const pictureReferenceSchema = z.object({
  imageUrl: z.string().nullable(),
  fileName: z.string(),
  capturedAt: timestampSchema.nullable(),
});

const cameraRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('applySettings'), settings: settingsValuesSchema }),
  z.object({ type: z.enum(['requestHd', 'requestVideo']), picture: pictureReferenceSchema }),
]);
/** The part of a command that a paired camera answers with a message of its own. */
export type CameraRequest = z.infer<typeof cameraRequestSchema>;

export const deviceCommandSchema = z.intersection(
  z.object({ deviceId: deviceIdSchema, requestId: idSchema }),
  z.discriminatedUnion('type', [
    z.object({ type: z.literal('pair'), simType: simTypeSchema }),
    z.object({ type: z.literal('unpair') }),
    cameraRequestSchema,
  ]),
);
export type DeviceCommand = z.infer<typeof deviceCommandSchema>;
