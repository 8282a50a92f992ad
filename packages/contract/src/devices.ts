import { z } from 'zod';
import { cameraSchema, simTypeSchema } from './cameras';
import { idSchema, nameSchema, timestampSchema } from './fields';

export const PAIRING_TIMEOUT_MS = 30_000;
export const MIN_INTERVAL_SEC = 5;
export const MAX_INTERVAL_SEC = 3600;

// Whitespace, the ASCII hyphen, and the typographic dashes that keyboards substitute for it.
const SEPARATOR_PATTERN = /[\s\u2010-\u2015\u2212-]/g;

/** Accepts any case, spaces and dashes; yields 12 upper-case letters and digits. */
export const deviceIdSchema = z
  .string()
  .overwrite((text) => text.replace(SEPARATOR_PATTERN, ''))
  .regex(/^[a-z0-9]{12}$/i, 'must be 12 letters and digits')
  .toUpperCase();

/** Returns `deviceId` in groups of four, as on the camera's label. */
export function formatDeviceId(deviceId: string): string {
  return deviceId.replace(/(.{4})(?=.)/g, '$1-');
}

export const pairingInputSchema = z.object({
  name: nameSchema,
  deviceId: deviceIdSchema,
  simType: simTypeSchema,
});
export type PairingInput = z.infer<typeof pairingInputSchema>;

export const pairingSchema = z.object({
  id: idSchema,
  state: z.enum(['pending', 'paired', 'timedOut']),
  /** Set in the state `paired`. */
  camera: cameraSchema.nullable(),
});
export type Pairing = z.infer<typeof pairingSchema>;

export const pairingParamsSchema = z.object({ pairingId: idSchema });

const INTERVAL_MESSAGE = `must be an integer from ${MIN_INTERVAL_SEC} to ${MAX_INTERVAL_SEC}`;

export const settingsValuesSchema = z.object({
  mode: z.enum(['photo', 'video', 'both']),
  sensitivity: z.enum(['low', 'medium', 'high']),
  imageSizeMp: z.literal([5, 8, 12]),
  intervalSec: z
    .int(INTERVAL_MESSAGE)
    .min(MIN_INTERVAL_SEC, INTERVAL_MESSAGE)
    .max(MAX_INTERVAL_SEC, INTERVAL_MESSAGE),
});
export type SettingsValues = z.infer<typeof settingsValuesSchema>;

export const settingsStateSchema = z.enum(['pending', 'applied', 'failed']);
export type SettingsState = z.infer<typeof settingsStateSchema>;

export const cameraSettingsSchema = settingsValuesSchema.extend({
  state: settingsStateSchema,
  requestedAt: timestampSchema,
});
export type CameraSettings = z.infer<typeof cameraSettingsSchema>;
