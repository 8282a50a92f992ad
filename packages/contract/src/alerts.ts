import { z } from 'zod';
import { idSchema } from './fields';
import { speciesCodeSchema } from './species';

const MAX_LIST_LENGTH = 500;

export const ALERT_CHANNELS = ['push', 'email'] as const;
export type AlertChannel = (typeof ALERT_CHANNELS)[number];

const speciesCodesSchema = z.array(speciesCodeSchema).max(MAX_LIST_LENGTH);

export const alertRuleSchema = z.object({
  enabled: z.boolean(),
  /** An empty list matches every species except `empty`. */
  speciesCodes: speciesCodesSchema,
  /** An empty list matches every location. */
  locationIds: z.array(idSchema).max(MAX_LIST_LENGTH),
  isFirstOfSeriesOnly: z.boolean(),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;

/** `HH:mm` in the user's time zone. */
const timeOfDaySchema = z.iso.time({ precision: -1 });

export const alertPrefsSchema = z
  .object({
    hasQuietHours: z.boolean(),
    quietStart: timeOfDaySchema,
    quietEnd: timeOfDaySchema,
    alwaysAlertSpeciesCodes: speciesCodesSchema,
    lowBatteryPct: z.int().min(1).max(99),
  })
  .refine((prefs) => prefs.quietStart !== prefs.quietEnd, {
    path: ['quietEnd'],
    message: 'must differ from quietStart',
  });
export type AlertPrefs = z.infer<typeof alertPrefsSchema>;

export const alertSettingsSchema = z.object({
  push: alertRuleSchema,
  email: alertRuleSchema,
  prefs: alertPrefsSchema,
  /** True from a bounce, which disabled the e-mail rule, until the user enables it again. */
  hasEmailBounced: z.boolean(),
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

export const alertChannelParamsSchema = z.object({ channel: z.enum(ALERT_CHANNELS) });

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  push: { enabled: true, speciesCodes: [], locationIds: [], isFirstOfSeriesOnly: false },
  email: { enabled: false, speciesCodes: [], locationIds: [], isFirstOfSeriesOnly: false },
  prefs: {
    hasQuietHours: false,
    quietStart: '22:00',
    quietEnd: '05:00',
    alwaysAlertSpeciesCodes: [],
    lowBatteryPct: 20,
  },
  hasEmailBounced: false,
};
