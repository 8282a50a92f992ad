import { type SettingsValues, settingsValuesSchema } from '@trail-camera/contract/devices';
import { z } from 'zod';

/** The interval is typed as text. */
export const settingsFormSchema = settingsValuesSchema.extend({
  intervalSec: z
    .string()
    .transform((text) => Number(text.replace(/\s/g, '')))
    .pipe(settingsValuesSchema.shape.intervalSec),
});

export type SettingsFormInput = z.input<typeof settingsFormSchema>;

/** What the form proposes for a camera whose settings were never saved. */
export const SUGGESTED_SETTINGS: SettingsValues = {
  mode: 'photo',
  sensitivity: 'medium',
  imageSizeMp: 8,
  intervalSec: 60,
};

export function toFormInput({
  mode,
  sensitivity,
  imageSizeMp,
  intervalSec,
}: SettingsValues): SettingsFormInput {
  return { mode, sensitivity, imageSizeMp, intervalSec: String(intervalSec) };
}
