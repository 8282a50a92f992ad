import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from './fields';
import { pictureSchema } from './pictures';

/** `own`: the maker's 4G camera. `foreign`: any brand that sends mail. `manual`: no modem, imports only. */
export const cameraKindSchema = z.enum(['own', 'foreign', 'manual']);
export type CameraKind = z.infer<typeof cameraKindSchema>;

export const cameraStatusSchema = z.enum(['waiting', 'online', 'silent']);
export type CameraStatus = z.infer<typeof cameraStatusSchema>;

export const simTypeSchema = z.enum(['own', 'other']);
export type SimType = z.infer<typeof simTypeSchema>;

/** Null means that the value was not reported. */
export const statusValuesSchema = z.object({
  batteryPct: z.int().min(0).max(100).nullable(),
  signalBars: z.int().min(0).max(5).nullable(),
  sdUsedMb: z.int32().min(0).nullable(),
  sdTotalMb: z.int32().min(0).nullable(),
});
export type StatusValues = z.infer<typeof statusValuesSchema>;

export const cameraSchema = statusValuesSchema.extend({
  id: idSchema,
  locationId: idSchema,
  name: z.string(),
  kind: cameraKindSchema,
  deviceId: z.string().nullable(),
  simType: simTypeSchema.nullable(),
  /** Null for a `manual` camera, which never reports. */
  status: cameraStatusSchema.nullable(),
  lastReportAt: timestampSchema.nullable(),
  latestPicture: pictureSchema.nullable(),
});
export type Camera = z.infer<typeof cameraSchema>;

/** Own cameras are added by pairing. */
export const cameraInputSchema = z.object({ name: nameSchema, kind: cameraKindSchema.exclude(['own']) });
export type CameraInput = z.infer<typeof cameraInputSchema>;

export const cameraParamsSchema = z.object({ cameraId: idSchema });

/** A different `locationId` moves the camera, which only the owner of both locations may do. */
export const cameraChangesSchema = z.object({ name: nameSchema, locationId: idSchema }).partial();
export type CameraChanges = z.infer<typeof cameraChangesSchema>;

export const statusReportSchema = statusValuesSchema.extend({ reportedAt: timestampSchema });
export type StatusReport = z.infer<typeof statusReportSchema>;
