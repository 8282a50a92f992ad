import { z } from 'zod';
import { createTextSchema, idSchema, nameSchema, timestampSchema, timezoneSchema } from './fields';
import { roleSchema } from './permissions';
import { pictureSchema } from './pictures';

export const MAX_LOCATION_NOTE_LENGTH = 1000;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const locationInputSchema = coordinatesSchema.extend({
  name: nameSchema,
  note: createTextSchema(0, MAX_LOCATION_NOTE_LENGTH).default(''),
  // `Intl` also accepts an offset such as +01:00, whose sign PostgreSQL would read inverted.
  timezone: timezoneSchema.regex(/^[a-z]/i, 'must be a name, not an offset').default('Europe/Berlin'),
});
export type LocationInput = z.infer<typeof locationInputSchema>;

export const locationSchema = z.object({
  id: idSchema,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  note: z.string(),
  timezone: z.string(),
  /** The requesting user's role. */
  role: roleSchema,
  /** The newest picture that is not empty. */
  latestPicture: pictureSchema.nullable(),
});
export type Location = z.infer<typeof locationSchema>;

export const locationParamsSchema = z.object({ locationId: idSchema });

/** The roles that an owner can give to a partner. */
export const partnerRoleSchema = roleSchema.exclude(['owner']);
export type PartnerRole = z.infer<typeof partnerRoleSchema>;

export const partnerRoleInputSchema = z.object({ role: partnerRoleSchema });

export const memberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  role: roleSchema,
  joinedAt: timestampSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const memberParamsSchema = locationParamsSchema.extend({ userId: idSchema });
