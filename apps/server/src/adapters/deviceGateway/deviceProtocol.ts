import { simTypeSchema } from '@trail-camera/contract/cameras';
import { deviceIdSchema, settingsValuesSchema } from '@trail-camera/contract/devices';
import { createTextSchema, idSchema, timestampSchema } from '@trail-camera/contract/fields';
import { z } from 'zod';

// The messages of docs/device-protocol.md.

export const DEVICE_WEBHOOK_PATH = '/api/device-messages';
export const DEVICE_COMMAND_PATH = '/commands';

const MAX_SD_CARD_MB = 2 ** 31 - 1;

const fileUrlSchema = createTextSchema(1, 2000).check(z.url());

// A camera whose clock is unset can report the year 0000, which has no valid timestamp in UTC.
const captureTimeSchema = timestampSchema.regex(/^(19|20)/);
const batterySchema = z.number().min(0).max(100).nullish();
const signalSchema = z.number().min(0).max(5).nullish();
const megabytesSchema = z.number().min(0).max(MAX_SD_CARD_MB).nullish();

const statusMessageSchema = z.object({
  deviceId: deviceIdSchema,
  type: z.literal('status'),
  battery: batterySchema,
  signal: signalSchema,
  sdUsed: megabytesSchema,
  sdTotal: megabytesSchema,
  imageUrl: fileUrlSchema.nullish(),
  messageId: createTextSchema(1, 200).nullish(),
  capturedAt: captureTimeSchema.nullish().catch(null),
  requestId: idSchema.nullish(),
  imageVariant: z.enum(['preview', 'hd']).nullish(),
  temperatureC: z.number().min(-90).max(90).nullish().catch(null),
});

/** Sensors report "unknown" as 99 or -1. Such a value is dropped here, so that it costs no picture or reply. */
const replyMessageSchema = statusMessageSchema.extend({
  type: z.enum(['settingsAck', 'video']),
  battery: batterySchema.catch(null),
  signal: signalSchema.catch(null),
  sdUsed: megabytesSchema.catch(null),
  sdTotal: megabytesSchema.catch(null),
});

export const deviceMessageSchema = z.discriminatedUnion('type', [
  statusMessageSchema,
  replyMessageSchema,
  replyMessageSchema.extend({ type: z.literal('picture'), imageUrl: fileUrlSchema }),
]);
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
