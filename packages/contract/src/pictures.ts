import { z } from 'zod';
import { analysisStateSchema, detectionSchema } from './detections';
import { idSchema, timestampSchema } from './fields';
import { speciesCodeSchema } from './species';

export const fileVariantSchema = z.enum(['thumbnail', 'preview', 'hd', 'video']);
export type FileVariant = z.infer<typeof fileVariantSchema>;

export const mediaFileSchema = z.object({
  /** Signed; works without a Bearer header until `expiresAt`. */
  url: z.string(),
  expiresAt: timestampSchema,
  /** Stable across URL renewals; changes when the file's bytes do. Safe as a file name. */
  cacheKey: z.string(),
});
export type MediaFile = z.infer<typeof mediaFileSchema>;

export const pictureSourceSchema = z.enum(['mail', 'device', 'import']);
export type PictureSource = z.infer<typeof pictureSourceSchema>;

export const hdStateSchema = z.enum(['none', 'requested', 'available', 'failed']);
export type HdState = z.infer<typeof hdStateSchema>;

export const videoStateSchema = z.enum(['none', 'requested', 'uploading', 'available', 'failed', 'expired']);
export type VideoState = z.infer<typeof videoStateSchema>;

export const pictureSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  cameraId: idSchema,
  /** Null after the camera was removed. */
  cameraName: z.string().nullable(),
  source: pictureSourceSchema,
  capturedAt: timestampSchema,
  receivedAt: timestampSchema,
  /** Orders the gallery. Differs from `capturedAt` if the camera's clock looks wrong. */
  effectiveCapturedAt: timestampSchema,
  /** Size in pixels of the upright image as it was received. */
  width: z.int(),
  height: z.int(),
  /** Null until the preview exists. */
  isNight: z.boolean().nullable(),
  temperatureC: z.number().nullable(),
  analysisState: analysisStateSchema,
  detections: z.array(detectionSchema),
  hdState: hdStateSchema,
  videoState: videoStateSchema,
  isFavourite: z.boolean(),
  /** Set if a partner shared the picture with the requesting user. */
  share: z.object({ senderName: z.string(), note: z.string().nullable() }).nullable(),
  /** A variant is null while its file does not exist. */
  files: z.record(fileVariantSchema, mediaFileSchema.nullable()),
});
export type Picture = z.infer<typeof pictureSchema>;

export const pictureParamsSchema = z.object({ pictureId: idSchema });

/** Without `detectionId` it applies to every detection, or labels a picture that has none. Idempotent. */
export const correctionSchema = z.object({
  speciesCode: speciesCodeSchema,
  detectionId: idSchema.optional(),
});
export type Correction = z.infer<typeof correctionSchema>;
